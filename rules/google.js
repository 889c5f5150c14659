// A phone names its server in the nonce, which Google then signs into the ID token.

const PREFIX = 'sitewave '

export const phoneNonce = (origin, random) => `${PREFIX}${origin} ${random}`

/** Null for a token that our phone app did not ask for. */
export const phoneNonceOrigin = (nonce) =>
  String(nonce).startsWith(PREFIX) ? nonce.split(' ')[1] : null
