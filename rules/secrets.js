const SECRET_KEYS = new Set(['password', 'psk', 'token', 'installLine'])

/** For JSON.stringify: leaves out every field in which the API sends a secret. */
export const omitSecrets = (key, value) =>
  SECRET_KEYS.has(key) ? undefined : value
