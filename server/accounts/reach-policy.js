import { readValue } from '#server/platform/db/values.js'

/** Whose controllers may be at private addresses: 'operator' or 'everyone'. */
export const privateReach = async (db) =>
  (await readValue(db, 'privateControllers')) ?? 'operator'

export const mayReachPrivate = async (db, accountId) =>
  accountId === (await readValue(db, 'operatorAccountId')) ||
  (await privateReach(db)) === 'everyone'
