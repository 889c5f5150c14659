/** A write of ours to a site, which takes its turn with people's edits. Skipped if the site is gone. */
export const inSite = ({ db, site }, write) =>
  db.transaction(async (trx) => {
    const isThere = await trx('sites')
      .where({ id: site.id, controllerId: site.controllerId })
      .forNoKeyUpdate()
      .first('id')
    return isThere && write(trx)
  })

/** Those of `columns` that `row` does not hold already, or null. */
export function differences(row, columns) {
  const changed = Object.entries(columns).filter(
    ([name, value]) => value !== undefined && value !== row[name]
  )
  return changed.length > 0 ? Object.fromEntries(changed) : null
}
