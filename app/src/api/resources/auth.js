import { credentials } from 'platform/credentials'
import { http } from '../http'

const enter = (path, values) =>
  http.post(path, { ...values, ...credentials.signIn }, { anonymous: true })

export const auth = {
  signUp: (values) => enter('/auth/signup', values),
  signIn: (values) => enter('/auth/login', values),
  google: (values) => enter('/auth/google', values),
  startGoogle: (values) =>
    http.post('/auth/google/start', values, { anonymous: true }),
  finishGoogle: (values) => enter('/auth/google/finish', values),
  previewReset: (token) =>
    http.post('/auth/reset-password/preview', { token }, { anonymous: true }),
  resetPassword: (values) => enter('/auth/reset-password', values),
  signOut: () => http.post('/auth/logout')
}
