import Joi from 'joi'
import { normalizeMac } from '../mac.js'

// Control characters could add lines to a device's configuration, and half a
// surrogate pair cannot be stored as UTF-8.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028\u2029]/u

/** One line of text, kept exactly as typed. */
export const exactText = Joi.string()
  .pattern(UNPRINTABLE, { invert: true })
  .messages({
    'string.pattern.invert.base':
      '{#label} cannot contain line breaks or control characters'
  })

export const displayName = exactText.trim().max(64).label('Name')

/** A name that may be cleared, to go back to the one the device gives itself. */
export const optionalName = displayName.empty('').allow(null).default(null)

export const id = Joi.string().guid()

/** A filter or schedule profile. Null is none. */
export const profileId = id.allow(null)

export const numberUpTo = (highest, noun) =>
  Joi.number()
    .integer()
    .min(1)
    .max(highest)
    .messages({ '*': `${noun} must be a whole number from 1 to ${highest}` })

export const vlanId = numberUpTo(4094, 'VLAN')
  .empty(Joi.string().trim().valid(''))
  .allow(null)
  .default(null)

export const mac = Joi.string()
  .max(64)
  .custom(
    (text, helpers) =>
      normalizeMac(text) ??
      helpers.message(
        '{#label} must be a MAC address of 12 hex digits, such as 00:00:5E:00:53:01'
      )
  )

/** Joi's own byte limit needs Node's Buffer, which phones and browsers lack. */
export const maxUtf8Bytes = (limit) => (text, helpers) => {
  const bytes = new TextEncoder().encode(text).length
  if (bytes <= limit) return text
  return helpers.message(
    `{#label} must fit in ${limit} bytes; this one takes ${bytes}`
  )
}
