import Joi from 'joi'
import { COUNTRY_CODES } from '../countries.js'
import { displayName, id } from './common.js'

function knownTimezone(timeZone, helpers) {
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
    // Intl also swaps current names for old ones (Kolkata, Calcutta). Take only its letter case.
    const sameName = known.timeZone.toLowerCase() === timeZone.toLowerCase()
    return sameName ? known.timeZone : timeZone
  } catch {
    return helpers.error('timezone.unknown')
  }
}

const TIMEZONE_ADVICE = 'Choose a time zone by name, such as Europe/Berlin'
const COUNTRY_ADVICE =
  'Choose the country by its two-letter code, such as DE. It decides which channels are legal'

export const siteSchema = Joi.object({
  name: displayName.required(),
  timezone: Joi.string()
    .trim()
    .max(64)
    // Abbreviations and offsets are ambiguous or miss clock changes.
    .pattern(/^utc$|\//i)
    .custom(knownTimezone)
    .default('UTC')
    .label('Time zone')
    .messages({
      'timezone.unknown': TIMEZONE_ADVICE,
      'string.pattern.base': TIMEZONE_ADVICE
    }),
  country: Joi.string()
    .trim()
    .uppercase()
    .valid(...COUNTRY_CODES)
    .required()
    .label('Country')
    .messages({ 'any.only': COUNTRY_ADVICE, 'any.required': COUNTRY_ADVICE }),
  probeHost: Joi.string()
    .trim()
    .lowercase()
    .hostname()
    .pattern(/^[a-z0-9:][a-z0-9.:-]*$/)
    .empty('')
    .allow(null)
    .default(null)
    .label('Host to ping')
    .messages({
      'string.hostname': 'Enter a host name or an IP address',
      'string.pattern.base': 'Enter a host name or an IP address'
    })
})

/** Without a country, the server assumes one. */
export const newSiteSchema = siteSchema
  .fork('country', (country) => country.optional())
  .keys({ accountId: id })
