import { http, route } from '../http'

const member = (accountId, userId) =>
  route`/accounts/${accountId}/members/${userId}`

export const members = {
  list: (accountId) => http.get(route`/accounts/${accountId}/members`),
  update: (accountId, userId, access) =>
    http.put(member(accountId, userId), access),
  createResetLink: (accountId, userId) =>
    http.post(`${member(accountId, userId)}/reset-link`),
  remove: (accountId, userId) => http.delete(member(accountId, userId))
}
