import { validate } from '#rules/validate.js'
import { invalid } from './errors.js'

/** The cleaned input, or a 422 with a message for each faulty field. */
export function checked(schema, input, context) {
  const { value, fields } = validate(schema, input, context)
  if (fields) throw invalid(fields)
  return value
}
