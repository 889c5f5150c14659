const MESSAGES = {
  'any.required': '{#label} is required',
  'string.empty': '{#label} is required',
  'string.base': '{#label} must be text',
  'string.min': '{#label} must be at least {#limit} characters',
  'string.max': '{#label} must be at most {#limit} characters',
  'object.base': 'Send a JSON object',
  'object.unknown': '{#label} is not a known field'
}

const PREFERENCES = {
  abortEarly: false,
  errors: { wrap: { label: false, array: false } },
  messages: MESSAGES
}

// Joi compiles preferences on every call unless they are part of the schema.
const prepared = new WeakMap()

/**
 * Checks a form or a request against a joi schema. `value` is the cleaned
 * input; `fields` maps each faulty field to its message, or is null.
 * `context` is what a rule needs to know of the site, such as its country.
 */
export function validate(schema, input, context) {
  if (!prepared.has(schema)) prepared.set(schema, schema.prefs(PREFERENCES))
  const { value, error } = prepared
    .get(schema)
    .validate(input, context && { context })
  if (!error) return { value, fields: null }

  const fields = new Map()
  for (const { path, message } of error.details) {
    const field = path[0] ?? 'body'
    if (!fields.has(field)) fields.set(field, message)
  }
  return { value, fields: Object.fromEntries(fields) }
}
