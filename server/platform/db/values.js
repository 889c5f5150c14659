// Single named values that belong to the whole installation.

export async function readValue(db, name) {
  const row = await db('server_values').where({ name }).first()
  return row?.value
}

export const writeValue = (db, name, value) =>
  db('server_values').insert({ name, value }).onConflict('name').merge()

/** The stored value, made on first use. Of two racing processes, one wins. */
export async function valueOnce(db, name, make) {
  const stored = await readValue(db, name)
  if (stored) return stored
  await db('server_values')
    .insert({ name, value: await make() })
    .onConflict('name')
    .ignore()
  return readValue(db, name)
}
