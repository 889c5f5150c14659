import { http, route } from '../http'

export const invites = {
  list: (accountId) => http.get(route`/accounts/${accountId}/invites`),
  create: (accountId, access) =>
    http.post(route`/accounts/${accountId}/invites`, access),
  revoke: (id) => http.delete(route`/invites/${id}`),
  preview: (invite) =>
    http.post('/invites/preview', { invite }, { anonymous: true }),
  accept: (invite) => http.post('/invites/accept', { invite })
}
