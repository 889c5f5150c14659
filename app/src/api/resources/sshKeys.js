import { http, route } from '../http'

export const sshKeys = {
  list: (controllerId) =>
    http.get(route`/controllers/${controllerId}/ssh-keys`),
  create: (controllerId, values) =>
    http.post(route`/controllers/${controllerId}/ssh-keys`, values),
  remove: (id) => http.delete(route`/ssh-keys/${id}`),
  console: (controllerId) =>
    http.get(route`/controllers/${controllerId}/ssh-console`)
}
