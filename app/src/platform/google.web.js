import { api } from 'api'

/** Leaves for Google, which sends the browser back to views/auth/GoogleReturn. */
export async function enterWithGoogle({ invite, next }) {
  const { url } = await api.auth.startGoogle({ invite, next })
  window.location.assign(url)
  return null
}
