/** How a phone proves who is calling: a Bearer token, and never a cookie. */
export const credentials = {
  cookies: 'omit',
  signIn: {},
  headers: (token) => (token ? { Authorization: `Bearer ${token}` } : {})
}
