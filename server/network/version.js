/** Call this in the write that changes a site's configuration. Returns the new version. */
export async function advanceConfiguration({ db, site }) {
  const [{ configVersion }] = await db('sites')
    .where({ id: site.id })
    .increment('configVersion')
    .returning('configVersion')
  return configVersion
}
