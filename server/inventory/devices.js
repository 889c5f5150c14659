/** Drivers report no host name while a device still has its factory one. */
export function deviceName({ name, hostname, model, serial }) {
  return name ?? hostname ?? (model ? `${model} (${serial.slice(-5)})` : serial)
}

/** The names of a site's devices, by id. */
export async function deviceNames(db, siteId) {
  const rows = await db('devices')
    .where({ siteId })
    .select('id', 'name', 'hostname', 'model', 'serial')
  return new Map(rows.map((row) => [row.id, deviceName(row)]))
}

export const updateDevice = ({ db }, { id }, columns) =>
  db('devices').where({ id }).update(columns)
