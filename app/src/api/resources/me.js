import { http, route } from '../http'

export const me = {
  get: () => http.get('/me'),
  update: (values) => http.put('/me', values),
  changePassword: (values) => http.put('/me/password', values),
  sessions: () => http.get('/me/sessions'),
  createToken: (values) => http.post('/me/tokens', values),
  revokeSession: (id) => http.delete(route`/me/sessions/${id}`)
}
