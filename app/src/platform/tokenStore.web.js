/** The browser holds the session in an HttpOnly cookie, so scripts have no token to keep. */
export const tokenStore = {
  read: async () => null,
  write: async () => {},
  clear: async () => {}
}
