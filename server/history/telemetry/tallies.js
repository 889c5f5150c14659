import { entryOf } from '#server/platform/collections.js'
import { numberToMac } from './kinds.js'
import { bytesBetween } from './samples.js'

/** One client's bytes so far. */
class Tally {
  hasSamples = false
  rxBytes = 0
  txBytes = 0
  /** Once the inbox has named it: its MAC as a number, and whose sample came next. */
  mac = NaN
  follower = this

  add(rxBytes, txBytes) {
    this.hasSamples = true
    this.rxBytes += rxBytes
    this.txBytes += txBytes
  }

  /** Adds the part of a sample that lies in a range, if any does. */
  addSample(start, slots, rxBytes, txBytes, { from, to }) {
    if (start >= to || start + slots <= from) return
    const first = Math.max(from - start, 0)
    const last = Math.min(to - start, slots)
    this.add(
      bytesBetween(rxBytes || 0, slots, first, last),
      bytesBetween(txBytes || 0, slots, first, last)
    )
  }
}

/** The tallies of a site's clients. Chunks name them by key, the inbox by MAC. */
export class Tallies {
  byKey = []
  /** By MAC as a number: clients that were never folded, and so have no key. */
  keyless = new Map()
  latest = new Tally()

  ofKey(key) {
    while (this.byKey.length <= key) this.byKey.push(new Tally())
    return this.byKey[key]
  }

  /** A device lists its clients in much the same order each time, which spares most look-ups. */
  ofMac({ keys }, mac) {
    let tally = this.latest.follower
    if (tally.mac !== mac) {
      const key = keys.get(mac)
      tally =
        key === undefined
          ? entryOf(this.keyless, mac, () => new Tally())
          : this.ofKey(key)
      tally.mac = mac
      this.latest.follower = tally
    }
    this.latest = tally
    return tally
  }

  /** The `{ rxBytes, txBytes }` of each client that had samples, or only of those `wanted`. */
  byMac({ macs }, wanted) {
    const usage = new Map()
    function add(mac, { hasSamples, rxBytes, txBytes }) {
      if (!hasSamples || (wanted && !wanted.has(mac))) return
      // A fold between two slices of the range may have given it a key.
      const earlier = usage.get(mac)
      usage.set(mac, {
        rxBytes: rxBytes + (earlier?.rxBytes ?? 0),
        txBytes: txBytes + (earlier?.txBytes ?? 0)
      })
    }
    this.byKey.forEach((tally, key) => add(macs[key], tally))
    this.keyless.forEach((tally, mac) => add(numberToMac(mac), tally))
    return usage
  }
}
