import { http, route } from '../http'

const member = (accountId, userId) =>
  route`/accounts/${accountId}/members/${userId}`

export const members = {
  list: (accountId) => http.get(route`/accounts/${accountId}/members`),
  update: (accountId, userId, access) =>
    http.put(member(accountId, userId), access),
  remove: (accountId, userId) => http.delete(member(accountId, userId))
}
