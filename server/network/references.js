import { conflict, invalid } from '#server/platform/http/errors.js'

const NAMED_USERS = 5
const inWords = new Intl.ListFormat('en-GB')

/** `references` maps a field of `value` to the table whose row, in this site, it must name. */
export async function refuseForeign({ db, site }, references = {}, value) {
  for (const [field, table] of Object.entries(references)) {
    if (!value[field]) continue
    const found = await db(table)
      .where({ id: value[field], siteId: site.id })
      .first('id')
    if (!found) {
      throw invalid({ [field]: 'This is not in this site. Choose another.' })
    }
  }
}

/** An audit event's `changes`, with names for the ids in its reference fields. */
export async function withNames({ db }, references = {}, changes) {
  const named = { ...changes }
  for (const [field, table] of Object.entries(references)) {
    if (!changes[field]) continue
    const nameOf = async (id) =>
      id && (await db(table).where({ id }).first('name')).name
    const { from, to } = changes[field]
    named[field] = { from: await nameOf(from), to: await nameOf(to) }
  }
  return named
}

/** Refuses to delete what is in use. `users` are phrases such as 'the rule "Cameras"'. */
export function refuseUsed(label, users) {
  if (!users.length) return
  const named = users.slice(0, NAMED_USERS)
  const others = users.length - named.length
  if (others) named.push(`${others} more`)
  throw conflict(
    `"${label}" cannot be deleted while it is used by ${inWords.format(named)}`
  )
}
