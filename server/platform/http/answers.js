// The words in which routes describe their answers. These schemas never run in the
// server: they become /openapi.json, against which the tests check every answer.
import Joi from 'joi'

const described = (schema) => (description) =>
  description ? schema.description(description) : schema

export const text = described(Joi.string())
export const boolean = described(Joi.boolean())
export const integer = described(Joi.number().integer())
export const number = described(Joi.number())
export const time = described(Joi.string().isoDate())
export const uuid = described(Joi.string().guid())
export const mac = described(
  Joi.string().pattern(/^[0-9a-f]{2}(:[0-9a-f]{2}){5}$/)
)

export const oneOf = (values, description) =>
  described(Joi.valid(...values))(description)

export const arrayOf = (item, description) =>
  described(Joi.array().items(item))(description)

/** An object whose keys are data, not field names. */
export const mapOf = (value, description) =>
  described(Joi.object().pattern(Joi.any(), value))(description)

/** Every field is always there, unless it is marked `.optional()`. */
export const object = (fields, description) =>
  described(Joi.object(fields).prefs({ presence: 'required' }))(description)

export const pascalCase = (words) =>
  words.replace(/(?:^|[\W_])(\w)/g, (_, letter) => letter.toUpperCase())

/** Makes a schema a named component. One that is extended needs a new name. */
export const named = (name, description, schema) =>
  (Joi.isSchema(schema) ? schema : object(schema)).meta({
    component: { name, description }
  })

export const next = text('Pass it as `cursor` for the next page').allow(null)

export const revision = integer('Rises with each edit')

/** What `pageOf` and `wholeList` return. */
export const listOf = (name, item) =>
  named(`${name}List`, 'One page of a list', {
    items: arrayOf(item),
    next,
    total: integer('How many there are on all pages')
  })

export const plainText = (description) => ({ 'text/plain': text(description) })

/** For a route that takes `format=csv`. */
export const orCsv = (schema) => ({
  'application/json': schema,
  'text/csv': text(
    'With `format=csv`: UTF-8, with times in the zone of the site'
  )
})

export const errorAnswer = named('Error', 'A refusal or a failure', {
  message: text('A sentence for people'),
  fields: mapOf(text(), 'A message for each faulty field of the request')
})

const upgradeError = named(
  'UpgradeError',
  'A refusal that an upgrade would end',
  errorAnswer.keys({ version: text("This server's") })
)

/** For a route's `refusals`: these statuses, with the usual body unless one is given. */
export const refusedWith = (statuses, schema) =>
  Object.fromEntries(
    statuses.map((status) => [
      status,
      schema ?? (status === 426 ? upgradeError : errorAnswer)
    ])
  )
