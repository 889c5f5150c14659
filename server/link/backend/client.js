// Requests to a controller's link routes, with its refusals as failures.
import { promisify } from 'node:util'
import { gunzip } from 'node:zlib'
import { jsonOrUndefined } from '#server/controllers/connection.js'
import {
  credentialsRefused,
  unreachable,
  versionMismatch
} from '#server/controllers/failures.js'
import { pairingAnswer } from '../messages/link.js'
import {
  MESSAGE_BYTES,
  PROTOCOL,
  PROTOCOL_HEADER,
  UPGRADE_REQUIRED
} from '../messages/protocol.js'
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

export const unusable = (why) =>
  unreachable(`Its answer could not be used: ${why}`)

function tooOld(theirs) {
  const known = /^[\w.+-]{1,32}$/.test(theirs) && theirs !== VERSION
  return versionMismatch(
    `The controller runs ${known ? `Sitewave ${theirs}` : 'an earlier build of Sitewave'} and this server runs ${VERSION}, so the controller must be upgraded`,
    'Upgrade Sitewave on the controller. Its sites keep running, and you need not pair it again. Their history, your edits and any removal of an SSH key wait until then.'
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

/** The value as `schema` reads it, or else a failure. */
export function checked(schema, json) {
  const { value, error } = schema.validate(json)
  if (error) throw unusable(error.message)
  return value
}

function parsed(text, schema) {
  const json = jsonOrUndefined(text)
  if (json === undefined) {
    throw unusable('it is not JSON, or holds more than Sitewave accepts.')
  }
  return checked(schema, json)
}

/** Resolves with `{ body, size }`, or with null for a 404 that `mayLack` allows. */
async function send(connection, path, options) {
  const { token, answer, refusal = REVOKED, mayLack, ...request } = options
  const reply = await connection.request(path, {
    ...request,
    maxBytes: MESSAGE_BYTES,
    headers: {
      [PROTOCOL_HEADER]: PROTOCOL,
      'accept-encoding': 'gzip',
      ...(token && { authorization: `Bearer ${token}` })
    }
  })
  const { status } = reply
  if (status === 401) throw credentialsRefused(...refusal)
  if (status === UPGRADE_REQUIRED) throw tooOld(reply.json?.version)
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
  const options = { method: 'POST', json, answer: pairingAnswer }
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
