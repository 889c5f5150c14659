import { isDeepStrictEqual } from 'node:util'
import Joi from 'joi'
import { conflict, invalid } from './errors.js'
import { checked } from './input.js'

const revisionSchema = Joi.object({
  revision: Joi.number().integer().allow(null)
})

const fieldsBySchema = new WeakMap()

export function fieldsOf(schema) {
  if (!fieldsBySchema.has(schema)) {
    fieldsBySchema.set(schema, Object.keys(schema.describe().keys))
  }
  return fieldsBySchema.get(schema)
}

export const pick = (object, fields) =>
  Object.fromEntries(fields.map((field) => [field, object[field]]))

/** Old and new values for an audit event. Secrets say only that they changed. */
export function changesBetween(before, after, secrets = []) {
  const changes = {}
  for (const field of Object.keys({ ...before, ...after })) {
    const [from, to] = [before[field] ?? null, after[field] ?? null]
    if (isDeepStrictEqual(from, to)) continue
    changes[field] = secrets.includes(field) ? { secret: true } : { from, to }
  }
  return changes
}

/**
 * Lays a PUT's body over `current`, the item as GET shows it, and checks the
 * whole. The body may hold any subset of fields, or the item sent back entire.
 */
export function planEdit({ body, site }, schema, current, secrets) {
  if (typeof body !== 'object' || Array.isArray(body)) {
    throw invalid({ body: 'Send a JSON object' })
  }
  const { revision } = checked(revisionSchema, { revision: body.revision })
  if (revision != null && revision !== current.revision) {
    throw conflict('Someone else changed this while you were editing it', {
      current
    })
  }
  const fields = fieldsOf(schema)
  const isReadOnly = (key) =>
    Object.hasOwn(current, key) && !fields.includes(key)
  const sent = Object.entries(body).filter(([key]) => !isReadOnly(key))

  const before = pick(current, fields)
  const value = checked(
    schema,
    { ...before, ...Object.fromEntries(sent) },
    site
  )
  return {
    value,
    changes: changesBetween(before, value, secrets),
    revision: current.revision + 1
  }
}
