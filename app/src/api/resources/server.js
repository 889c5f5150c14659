import { http } from '../http'

export const server = {
  /** With an `address`, asks that server instead of the configured one. */
  describe: (address) => http.get('/server', {}, { address, anonymous: true }),
  connection: () => http.get('/server/connect'),
  link: () => http.get('/server/link'),
  createPairingCode: () => http.post('/server/pairing-code'),
  unlink: () => http.delete('/server/link'),
  settings: () => http.get('/server/settings'),
  updateSettings: (values) => http.put('/server/settings', values)
}
