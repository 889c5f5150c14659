/** The authorized_keys lines of a site's devices. Only linked sites have any. */
export async function authorizedKeys(db, site) {
  if (!site.managedFrom) return []
  const keys = await db('console_keys').orderBy('fingerprint')
  return keys.map(
    ({ publicKey, label }) => `${publicKey} ${label.replace(/[^\w@.-]+/g, '_')}`
  )
}
