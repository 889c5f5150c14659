// Readers trust stored rows, so a row from another server is decoded in full first.
import { eachEntry } from '../format/chunk.js'
import { readPart, renameSources } from '../format/inbox.js'
import { decodeTable } from '../format/table.js'
import { RECEIPT_LAYOUT, layoutOf } from '../layouts.js'
import { SLOTS, START } from '../samples.js'
import { RAW, RECEIPTS, TIERS, shardOf } from '../tiers.js'

export function insist(isSound, what) {
  if (!isSound) throw new RangeError(`Copied telemetry is damaged: ${what}`)
}

function checkSpan(tier, windowStart, start, slots) {
  const end = start + slots
  insist(
    slots >= 1 && start >= windowStart && end <= windowStart + tier.window,
    'a sample lies outside its window'
  )
}

function checkTable(tier, start, kind, bytes) {
  const layout = tier === RECEIPTS ? RECEIPT_LAYOUT : layoutOf(tier, kind)
  const table = decodeTable(bytes, 0, layout, { start, step: tier.step })
  if (tier === RECEIPTS) return
  let freeFrom = start
  for (let row = 0; row < table.length; row += layout.length) {
    const slots = tier === RAW ? table[row + SLOTS] : tier.step
    checkSpan(tier, start, table[row + START], slots)
    insist(table[row + START] >= freeFrom, 'samples overlap')
    freeFrom = table[row + START] + slots
  }
}

/** `kindOf(key)` is the kind of one of the site's members. */
export function checkChunk({ level, start, shard, data }, kindOf) {
  const tier = level === RECEIPTS.level ? RECEIPTS : TIERS[level]
  insist(tier && start % tier.window === 0, 'a chunk is off its grid')
  const keys = new Set()
  eachEntry(data, (key, from, to) => {
    const belongs = kindOf(key) && shardOf(tier, key) === shard
    insist(belongs && !keys.has(key), 'a chunk holds a stranger')
    insist(to <= data.length, 'a chunk ends too early')
    keys.add(key)
    checkTable(tier, start, kindOf(key), data.subarray(from, to))
  })
}

/** One part of an inbox row, checked, with each device's id passed through `rename`. */
export function checkedInboxPart(part, start, data, rename) {
  insist(start % RAW.window === 0, 'a batch is off its grid')
  const renamed = renameSources(data, rename)
  readPart(part, renamed, {
    isNew: () => true,
    visit: (kind, identity, sample) =>
      checkSpan(RAW, start, sample[START], sample[SLOTS])
  })
  return renamed
}
