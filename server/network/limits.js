import { conflict } from '#server/platform/http/errors.js'

/** A change that the site's controller would not apply is refused, not saved. */
export async function refuseLimited({ services, db, site }, permission) {
  const { limits } = await services.supportFor(db, site)
  if (limits[permission]) throw conflict(limits[permission])
}
