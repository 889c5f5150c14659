/**
 * How a browser proves who is calling: an HttpOnly cookie, plus a header that
 * another site's page cannot send.
 */
export const credentials = {
  cookies: 'same-origin',
  signIn: { cookie: true },
  headers: () => ({ 'X-Sitewave-Client': 'web' })
}
