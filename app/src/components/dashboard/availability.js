import { greatest, range } from 'd3-array'
import { stretchesIn } from 'components/charts/stretches'
import { NOTHING } from 'components/ui'

const SEVERITY = ['unobserved', 'up', 'degraded', 'down']

/** The server's now, where its spans end. */
export const endOf = ({ spans }) =>
  spans.length > 0 ? Date.parse(spans.at(-1).to) : Date.now()

/** Equal parts of `window`, each in the worst state that it saw, so no outage is averaged away. */
export function segmentsOf(spans, window, count) {
  const length = (window.to - window.from) / count
  return range(count).map((index) => {
    const from = window.from + index * length
    const segment = { from, to: from + length }
    const states = stretchesIn(spans, segment).map((span) => span.state)
    const worst = greatest(states, (state) => SEVERITY.indexOf(state))
    return { ...segment, state: worst ?? 'unobserved' }
  })
}

/** Rounded down, so that a day with an outage never reads 100%. */
export const availabilityText = (percent) =>
  percent == null ? NOTHING : `${Math.floor(percent * 100 + 1e-6) / 100}%`
