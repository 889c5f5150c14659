// A message's schema is also the list of what is sent, so nothing crosses that it does not name.

/** A schema as a plain tree: an object has `fields`, as `[name, shape]`, and a list an `item`. */
export function shapeOf(schema) {
  // describe() would tell the same, but slows the start by checking its own result.
  const { keys, items, metas } = schema.$_terms
  const meta = Object.assign({}, ...metas)
  if (meta.writtenAs) return shapeOf(meta.writtenAs())
  return {
    ...meta,
    type: schema.type,
    fallback: schema.$_getFlag('default'),
    isRequired: schema.$_getFlag('presence') === 'required',
    fields: keys && Array.from(keys, (one) => [one.key, shapeOf(one.schema)]),
    item: items?.[0] && shapeOf(items[0])
  }
}

function write(shape, value, keepsNulls) {
  // SQLite has no booleans.
  if (shape.type === 'boolean') return Boolean(value)
  if (shape.item) return value.map((one) => write(shape.item, one, keepsNulls))
  if (!shape.fields) return value
  const written = {}
  for (const [name, field] of shape.fields) {
    const given = value[name]
    if (given != null) written[name] = write(field, given, keepsNulls)
    else if (keepsNulls) written[name] = given === null ? null : field.fallback
  }
  return written
}

/**
 * A function that copies the schema's fields, and no others, out of a value. Nulls are
 * left out, unless it `keepsNulls`: then every field is there, a missing one at its default.
 */
export function writerOf(schema, { keepsNulls = false } = {}) {
  const shape = shapeOf(schema)
  return (value) => write(shape, value, keepsNulls)
}
