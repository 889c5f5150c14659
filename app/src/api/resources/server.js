import { http } from '../http'

export const server = {
  /** With an `address`, asks that server instead of the configured one. */
  describe: (address) => http.get('/server', {}, { address, anonymous: true }),
  connection: () => http.get('/server/connect'),
  settings: () => http.get('/server/settings'),
  updateSettings: (values) => http.put('/server/settings', values)
}
