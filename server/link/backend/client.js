// Requests to a controller's link routes, with its refusals as failures.
import { promisify } from 'node:util'
import { gunzip } from 'node:zlib'
import Joi from 'joi'
import { jsonOrUndefined } from '#server/controllers/connection.js'
import {
  credentialsRefused,
  unreachable,
  versionMismatch
} from '#server/controllers/failures.js'
import {
  FORMAT,
  FORMAT_HEADER,
  MESSAGE_BYTES,
  OTHER_FORMAT_STATUS
} from '#server/link/on-site/protocol.js'
import { VERSION } from '#server/platform/settings.js'

const inflate = promisify(gunzip)

const REVOKED = [
  'The controller has been unlinked from this server',
  'To link it again, run "sitewave pair" on it or open its Settings, and enter the new code.'
]
const WRONG_CODE = [
  'The pairing code is wrong, used or expired',
  'Run "sitewave pair" on the controller, or open its Settings, for a new one.'
]

export const identitySchema = Joi.object({
  product: Joi.valid('Sitewave').required(),
  identity: Joi.string().max(128).required(),
  version: Joi.string().max(64).required()
})
  .unknown()
  .required()

export const isRecognised = (json) => !identitySchema.validate(json).error

const tokenSchema = Joi.object({
  token: Joi.string().hex().max(128).required()
})

export const unusable = (why) =>
  unreachable(`Its answer could not be used: ${why}`)

function otherVersion(theirs) {
  const known = /^[\w.+-]{1,32}$/.test(theirs) && theirs !== VERSION
  return versionMismatch(
    `The controller runs ${known ? `Sitewave ${theirs}` : 'another build of Sitewave'} and this server runs ${VERSION}, which cannot be linked`,
    'Upgrade the older one. Its sites keep running, and their history arrives once both match.'
  )
}

async function textOf({ headers, bytes }) {
  if (headers['content-encoding'] !== 'gzip') return bytes
  try {
    return await inflate(bytes, { maxOutputLength: MESSAGE_BYTES })
  } catch {
    throw unusable('it is damaged, or larger than Sitewave accepts.')
  }
}

function parsed(text, schema) {
  const json = jsonOrUndefined(text)
  if (json === undefined) {
    throw unusable('it is not JSON, or holds more than Sitewave accepts.')
  }
  const { value, error } = schema.required().validate(json)
  if (error) throw unusable(error.message)
  return value
}

/** Resolves with `{ body, size }`, or with null for a 404 that `mayLack` allows. */
async function send(connection, path, options) {
  const { token, answer, refusal = REVOKED, mayLack, ...request } = options
  const reply = await connection.request(path, {
    ...request,
    maxBytes: MESSAGE_BYTES,
    headers: {
      [FORMAT_HEADER]: FORMAT,
      'accept-encoding': 'gzip',
      ...(token && { authorization: `Bearer ${token}` })
    }
  })
  const { status } = reply
  if (status === 401) throw credentialsRefused(...refusal)
  if (status === OTHER_FORMAT_STATUS) throw otherVersion(reply.json?.version)
  if (status === 404 && mayLack) return null
  if (status === 413) {
    throw unreachable(
      `A site's configuration is larger than the ${MESSAGE_BYTES / 2 ** 20} MB that a link carries. Remove some category lists.`
    )
  }
  if (status >= 300) {
    throw unreachable(`It answered with error ${status}. Its log may say why.`)
  }
  const text = await textOf(reply)
  return { body: answer && parsed(text, answer), size: text.length }
}

export async function pairWith(connection, json) {
  const options = { method: 'POST', json, answer: tokenSchema }
  const reply = await send(connection, '/link', {
    ...options,
    refusal: WRONG_CODE
  })
  return reply.body
}

/** `ask(path, options)` takes a connection's options, and the `answer`'s schema. */
export const clientFor =
  (connection, { token }) =>
  (path, options) =>
    send(connection, path, { ...options, token })
