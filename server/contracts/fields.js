// The kinds of field that the contracts share. Null always means "not known", never zero.
import Joi from 'joi'
import { BANDS } from '#rules/channels.js'

const field = (schema) => (meaning) => schema.description(meaning)

const amount = (unit) => Joi.number().min(0).unit(unit)

export const flag = field(Joi.boolean())
export const text = field(Joi.string())
export const id = field(Joi.string().guid())
export const mac = field(Joi.string().pattern(/^[\da-f]{2}(:[\da-f]{2}){5}$/))
export const address = field(Joi.string().ip({ cidr: 'forbidden' }))
export const band = field(
  Joi.string()
    .valid(...BANDS)
    .unit('GHz')
)
export const vlanId = field(Joi.number().integer().min(1).max(4094))
export const whole = field(Joi.number().integer().min(0))
export const time = field(amount("ms since 1970, by the server's clock"))
export const seconds = field(amount('s'))
export const milliseconds = field(amount('ms'))
export const bytes = field(amount('bytes').integer())
export const watts = field(amount('W'))
export const percent = field(amount('%').max(100))
export const megabits = field(amount('Mbit/s'))
export const megahertz = field(amount('MHz'))
export const signal = field(Joi.number().min(-127).max(-1).unit('dBm'))

export const oneOf = (values, meaning) =>
  Joi.valid(...values).description(meaning)

export const listOf = (item, meaning) =>
  Joi.array().items(item).description(meaning)

export const record = (fields, meaning) =>
  Joi.object(fields).description(meaning)

/** May be null or left out. Any other field of a contract must be there. */
export const maybe = (schema) => schema.allow(null).optional()

/** A whole contract. It converts nothing, and a field that it does not name is an error. */
export const contract = (fields) =>
  Joi.object(fields).prefs({ convert: false, presence: 'required' })
