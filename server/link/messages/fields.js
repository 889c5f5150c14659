// The kinds of field that messages are made of.
import Joi from 'joi'

export { mac } from '#rules/schemas/common.js'

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

/** Name such a field `id` or `…Id`, so that the backend translates it. */
export const id = Joi.string().pattern(UUID).meta({ isId: true })

/** An id that a device read back from its own settings, where anyone may have typed it. */
export const reportedId = Joi.string()
  .custom((given) => (UUID.test(given) ? given : null))
  .meta({ isId: true })

export const flag = Joi.boolean()
export const number = Joi.number().min(-1e9).max(1e9)
export const count = Joi.number().integer().min(0).max(2e9)
export const bigCount = Joi.number().min(0).max(8e15).precision(0)

/** Milliseconds since 1970. */
export const time = bigCount

export const word = Joi.string().max(64)

/** Something that was observed. A long one is cut. */
export const text = Joi.string().allow('').max(512).truncate()

/** Made by one end, and only kept and handed back by the other. */
export const opaque = Joi.string().max(1024)

export const orNull = (field) => field.allow(null).default(null)

export const listOf = (item, most) =>
  Joi.array().items(item).max(most).default([])

/** A state. One that this release does not know reads as `fallback`. */
export const stateOf = (known, fallback) =>
  word.custom((given) => (known.includes(given) ? given : fallback))

export const wanState = stateOf(['up', 'degraded', 'down'], 'unknown')

/** A setting with fixed values. Each value is a feature, since a later release may add more. */
export const choiceOf = (values, field = word) => field.meta({ values })

/** An entry of a known `type` is checked in full. Of any other, only `head` and the type are read. */
export function typedEntry(types, head, keys) {
  const bare = Joi.object({ ...head, type: word.required() })
  const known = bare.keys(keys)
  const isKnown = Joi.valid(...types).required()
  return Joi.alternatives()
    .conditional('.type', { is: isKnown, then: known, otherwise: bare })
    .meta({ writtenAs: () => known })
}

/** Drops the fields that this release does not know. */
export const tolerant = (schema) =>
  schema.prefs({ stripUnknown: { objects: true } })

/** A whole request or answer. */
export const message = (keys) => tolerant(Joi.object(keys))
