// What the store should answer, worked out the slow and obvious way: every
// batch is spread over its 10 s slots and kept in a map.

const SLOT_MS = 10_000
const GAUGES = {
  client: { rssiDbm: Math.max },
  device: { clients: (a, b) => a + b, poeW: (a, b) => a + b },
  site: { clients: (a, b) => a + b, latencyMs: Math.max, lossPct: Math.max }
}

const sum = (values) => values.reduce((total, value) => total + value, 0)

export class Model {
  delivered = new Set()
  /** "kind key" -> slot time -> reading */
  subjects = new Map()

  append(batch) {
    const identity = `${batch.sourceId} ${batch.to}`
    if (this.delivered.has(identity)) return
    this.delivered.add(identity)
    this.spread(batch, 'site', batch.siteId, batch.site)
    this.spread(batch, 'device', batch.sourceId, batch.device)
    for (const { mac, ...reading } of batch.clients) {
      this.spread(batch, 'client', mac, reading)
    }
  }

  spread({ from, to }, kind, key, reading) {
    const known = Object.entries(reading).filter(([, value]) => value !== null)
    if (known.length === 0) return
    const slots = this.slotsOf({ kind, key })
    const count = (to - from) / SLOT_MS
    for (let index = 0; index < count; index++) {
      const at = from + index * SLOT_MS
      const slot = slots.get(at) ?? { resolutionS: 0 }
      slots.set(at, slot)
      slot.resolutionS = Math.max(slot.resolutionS, count * 10)
      for (const [name, value] of known) {
        const combine = GAUGES[kind][name]
        if (combine) {
          slot[name] = name in slot ? combine(slot[name], value) : value
        } else {
          const share = Math.floor(value / count) + (index < value % count)
          slot[name] = (slot[name] ?? 0) + share
        }
      }
    }
  }

  slotsOf({ kind, key }) {
    const name = `${kind} ${key}`
    if (!this.subjects.has(name)) this.subjects.set(name, new Map())
    return this.subjects.get(name)
  }

  /** The figures of one bucket, or null if it has no samples. */
  summarize(subject, from, to) {
    const slots = [...this.slotsOf(subject)]
      .filter(([at]) => at >= from && at < to)
      .map(([, slot]) => slot)
    if (slots.length === 0) return null
    const known = (name) => slots.flatMap((slot) => slot[name] ?? [])
    const unlessEmpty = (values, reduce) =>
      values.length > 0 ? reduce(values) : null
    const peak = (bytes) => Math.round((Math.max(...bytes) * 8) / 10)
    const mean = (values) =>
      Math.round((sum(values) * 10) / values.length) / 10 + 0
    const [rx, tx] = [known('rxBytes'), known('txBytes')]
    const figures = {
      coveredS: Math.max(rx.length, tx.length) * 10,
      rxBytes: unlessEmpty(rx, sum),
      txBytes: unlessEmpty(tx, sum),
      rxPeakBps: unlessEmpty(rx, peak),
      txPeakBps: unlessEmpty(tx, peak),
      resolutionS: Math.max(...known('resolutionS'))
    }
    for (const name of Object.keys(GAUGES[subject.kind])) {
      figures[name] = unlessEmpty(known(name), mean)
    }
    return figures
  }

  /** The points of a chart whose buckets sit on multiples of `stepS`. */
  points(subject, from, to, stepS) {
    const stepMs = stepS * 1000
    const inRange = [...this.slotsOf(subject).keys()].filter(
      (at) => at >= from && at < to
    )
    const starts = new Set(inRange.map((at) => at - (at % stepMs)))
    return [...starts]
      .sort((a, b) => a - b)
      .map((start) => {
        const at = Math.max(start, from)
        const end = Math.min(start + stepMs, to)
        const { resolutionS, ...figures } = this.summarize(subject, at, end)
        return {
          at: new Date(at).toISOString(),
          ...figures,
          ...(resolutionS > stepS && { resolutionS })
        }
      })
  }

  usage(macs, from, to) {
    const usage = new Map()
    for (const key of macs) {
      const figures = this.summarize({ kind: 'client', key }, from, to)
      if (!figures) continue
      const { rxBytes, txBytes } = figures
      usage.set(key, { rxBytes: rxBytes ?? 0, txBytes: txBytes ?? 0 })
    }
    return usage
  }
}
