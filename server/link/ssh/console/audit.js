import { recordAudit } from '#server/accounts/audit/record.js'
import { readValue } from '#server/platform/db/values.js'

export const actorOf = (key) => ({ name: `${key.label} (SSH)` })

/** Records what a key's holder did, in the operator's audit trail. */
export async function auditConsole({ db, now, key, address }, event) {
  return recordAudit(
    { db, now },
    {
      ...event,
      actor: actorOf(key),
      accountId: await readValue(db, 'operatorAccountId'),
      detail: { fingerprint: key.fingerprint, address }
    }
  )
}
