const SECRET_KEYS = new Set(['password', 'psk', 'token', 'installLine'])

export const isSecret = (key) => SECRET_KEYS.has(key)

/** For JSON.stringify: leaves out every field in which the API sends a secret. */
export const omitSecrets = (key, value) => (isSecret(key) ? undefined : value)
