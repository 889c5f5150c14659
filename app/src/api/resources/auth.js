import { credentials } from 'platform/credentials'
import { http } from '../http'

const enter = (path, values) =>
  http.post(path, { ...values, ...credentials.signIn }, { anonymous: true })

export const auth = {
  signUp: (values) => enter('/auth/signup', values),
  signIn: (values) => enter('/auth/login', values),
  signOut: () => http.post('/auth/logout')
}
