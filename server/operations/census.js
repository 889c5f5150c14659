import { countRows, databaseBytes } from '#server/platform/db/schema.js'

/** What the installation holds, for `sitewave status` and the metrics. */
export async function takeCensus(db, now) {
  const devices = (adoption) => countRows(db('devices').where({ adoption }))
  return {
    sites: await countRows(db('sites')),
    devices: await devices('adopted'),
    devicesOnline: await countRows(
      db('device_status').where('overdueAt', '>=', now)
    ),
    devicesPending: await devices('pending'),
    controllers: await countRows(db('controllers')),
    controllersFailing: await countRows(
      db('controllers').whereNotNull('problem')
    ),
    foldBacklog: await countRows(db('series_inbox')),
    databaseBytes: await databaseBytes(db)
  }
}
