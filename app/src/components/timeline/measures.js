import { formatRate } from 'components/ui'

const withUnit = (unit, digits) => (value) =>
  `${Number(value.toFixed(digits))}${unit}`.replace('-', '−')

export const formatSignal = withUnit(' dBm', 0)
export const formatLatency = withUnit(' ms', 0)
export const formatPercent = withUnit('%', 1)

const plain = withUnit('', 1)
const shortRate = (bitsPerS) =>
  formatRate(bitsPerS).replace(/ (\w?)bit\/s$/, '$1')

/*
 * One lane each. A lane's scale always holds `least`, so that noise is not
 * blown up into drama. A series' `color` is its place in the theme's list.
 */
const usage = {
  name: 'usage',
  alwaysShown: true,
  least: [0, 10_000],
  format: formatRate,
  formatTick: shortRate,
  series: [
    {
      name: 'down',
      key: 'rxBps',
      peakKey: 'rxPeakBps',
      color: 0,
      filled: true
    },
    { name: 'up', key: 'txBps', peakKey: 'txPeakBps', color: 1 }
  ],
  height: 116,
  tickCount: 3
}

const single = (name, series, look) => ({
  name,
  series: [series],
  format: plain,
  formatTick: plain,
  height: 48,
  tickCount: 1.5,
  ...look
})

const signal = single(
  'signal',
  { key: 'rssiDbm', color: 7 },
  {
    least: [-80, -50],
    format: formatSignal,
    height: 80,
    tickCount: 4,
    weakBelow: -80
  }
)
const clients = single(
  'clients',
  { key: 'clients', color: 3, filled: true },
  { least: [0, 2] }
)
const poe = single(
  'poe',
  { key: 'poeW', color: 2, filled: true },
  { least: [0, 10], format: withUnit(' W', 1) }
)
const latency = single(
  'latency',
  { key: 'latencyMs', color: 5 },
  { least: [0, 20], format: formatLatency }
)
const loss = single(
  'loss',
  { key: 'lossPct', color: 4, filled: true },
  { least: [0, 10], format: formatPercent, height: 32, tickCount: 1 }
)

const MEASURES = {
  client: [signal, usage],
  device: [usage, { ...clients, hiddenAtZero: true }, poe],
  site: [{ ...usage, name: 'throughput', height: 148 }, clients, latency, loss]
}

function hasValues({ series: [{ key }], hiddenAtZero }, samples) {
  return samples.some((sample) =>
    hiddenAtZero ? sample[key] > 0 : sample[key] != null
  )
}

/** The lanes worth drawing: a wired client has no signal, and a switch no Wi-Fi clients. */
export const measuresOf = (kind, samples) =>
  MEASURES[kind].filter(
    (measure) => measure.alwaysShown || hasValues(measure, samples)
  )
