import { isoTime } from '#server/platform/http/range.js'
import { accountsOf, isOperator } from './access.js'

export async function presentUser(db, id) {
  const user = await db('users')
    .where({ id })
    .first('id', 'name', 'email', 'authProvider', 'createdAt')
  return {
    ...user,
    createdAt: isoTime(user.createdAt),
    isOperator: await isOperator(db, id),
    accounts: await accountsOf(db, id)
  }
}
