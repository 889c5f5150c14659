import Joi from 'joi'
import { DEFAULT_PORT, parseAddress } from '../controller-address.js'
import { displayName, exactText, numberUpTo } from './common.js'

const HOST_ADVICE =
  'Enter a name or an IP address, such as unifi.example.com or 192.0.2.10'

const port = numberUpTo(65535, 'Port').empty('').default(DEFAULT_PORT)

function readableAddress(text, helpers) {
  const address = parseAddress(text)
  if (!address) return helpers.message(HOST_ADVICE)
  const { error } = port.validate(address.port)
  return error ? helpers.message(error.message) : text
}

/** A port in the host, as in a pasted URL, wins over the port field. */
function splitHost(value) {
  const address = parseAddress(value.host)
  return { ...value, host: address.host, port: address.port ?? value.port }
}

export const controllerSchema = Joi.object({
  host: Joi.string()
    .trim()
    .max(2000)
    .custom(readableAddress)
    .required()
    .label('Host'),
  port,
  name: displayName.required()
}).custom(splitHost)

function normalizeFingerprint(text, helpers) {
  const digits = text.replace(/^sha-?256|fingerprint|[\s:=-]/gi, '')
  return /^[0-9a-f]{64}$/i.test(digits)
    ? digits.toUpperCase().match(/../g).join(':')
    : helpers.message('A fingerprint is a SHA-256 hash of 64 hex digits')
}

const headerText = Joi.string()
  .trim()
  .max(512)
  .pattern(/^[ -~]+$/)
  .messages({ 'string.pattern.base': '{#label} has a stray character in it' })

/** Each kind of credential that a driver can ask for. */
export const CREDENTIAL_SCHEMAS = {
  pairingCode: Joi.object({
    pairingCode: headerText.required().label('Pairing code')
  }),
  apiKey: Joi.object({ apiKey: headerText.required().label('API key') }),
  password: Joi.object({
    username: exactText.trim().max(256).required().label('Username'),
    password: exactText.max(1024).required().label('Password')
  })
}

export const kindOfCredentials = (credentials) =>
  Object.keys(CREDENTIAL_SCHEMAS).find((kind) => kind in credentials)

/** What the owner adds when a test asks for it. */
export const answerFields = {
  fingerprint: Joi.string()
    .max(200)
    .empty(Joi.valid('', null))
    .custom(normalizeFingerprint),
  credentials: Joi.alternatives(...Object.values(CREDENTIAL_SCHEMAS)).error(
    (errors) => {
      errors[0].message =
        'Credentials are a pairingCode, an apiKey, or a username and password'
      return errors[0]
    }
  ),
  confirmDifferent: Joi.boolean()
}

export const importSchema = Joi.object({
  keys: Joi.array()
    .items(Joi.string().max(256))
    .min(1)
    .max(1000)
    .required()
    .label('Sites')
    .messages({ 'array.min': 'Choose at least one site' })
})
