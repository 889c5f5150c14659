// The first step of a fold: inbox rows, which are by batch, become tables by subject.
import { CLIENTS, EQUIPMENT, firstCopies, readPart } from './format/inbox.js'
import { emptyTable } from './format/table.js'
import { KINDS, numberToMac } from './kinds.js'
import { RECEIPT_LAYOUT } from './layouts.js'
import { pushSample } from './samples.js'

/** Looks up member keys, and numbers the subjects that have none yet. */
export class KeyIssuer {
  issued = new Map()
  newMembers = []

  constructor(site) {
    this.site = site
  }

  keyOf(kind, identity) {
    const known =
      this.site.members.keys.get(identity) ?? this.issued.get(identity)
    if (known !== undefined) return known
    const key = this.site.memberCount + 1 + this.newMembers.length
    const name = kind === KINDS.client ? numberToMac(identity) : identity
    this.issued.set(identity, key)
    this.newMembers.push({ key, kind: kind.name, name })
    return key
  }
}

/**
 * One window's samples, as `{ kind, table }` by member key. Batches that came
 * before are left out, and the others are added to `receipts`.
 */
export async function unpackWindow(
  { keys, receipts, pause },
  start,
  inboxRows
) {
  const byIdentity = new Map()
  const byKey = new Map()
  function visit(kind, identity, sample) {
    let subject = byIdentity.get(identity)
    if (!subject) {
      subject = { kind, table: emptyTable() }
      byIdentity.set(identity, subject)
      byKey.set(keys.keyOf(kind, identity), subject)
    }
    pushSample(kind, subject.table, sample)
  }
  const keyOf = (sourceId) => keys.keyOf(KINDS.device, sourceId)
  const received = (sourceId) =>
    receipts.read(start, keyOf(sourceId), RECEIPT_LAYOUT)

  let copies
  for (const part of [EQUIPMENT, CLIENTS]) {
    copies = firstCopies(received)
    for (const row of inboxRows) {
      readPart(part, row[part.column], { isNew: copies.isNew, visit })
      await pause()
    }
  }
  for (const [sourceId, ends] of copies.endsBySource) {
    const ascending = emptyTable()
    ascending.push(...Float64Array.from(ends).sort())
    receipts.write(start, keyOf(sourceId), RECEIPT_LAYOUT, ascending)
  }
  return byKey
}
