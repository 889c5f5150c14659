import { LINK_LIMITS, refuseOversized } from '#server/platform/http/limits.js'
import { urlOf } from '#server/platform/tls/addresses.js'
import { isTrusted } from './certificates.js'
import { deadlineOf, within } from './deadline.js'
import { dial } from './dial.js'
import {
  ControllerFailure,
  addressRefused,
  certificateChanged,
  unreachable
} from './failures.js'
import { refusalOf } from './reach.js'
import { mayReachPrivate } from '#server/accounts/reach-policy.js'

const TIME_LIMIT_MS = 10_000
const SIZE_LIMIT_BYTES = 16 * 2 ** 20
const MOST_SOCKETS = 6

async function readBody(stream, maxBytes) {
  const chunks = []
  let size = 0
  for await (const chunk of stream) {
    size += chunk.length
    if (size > maxBytes) {
      throw unreachable('Its answer was larger than Sitewave accepts.')
    }
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

/** Undefined for what is not JSON, or would take too much memory once parsed. */
export function jsonOrUndefined(bytes) {
  const text = bytes.toString()
  try {
    refuseOversized(text, LINK_LIMITS)
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/**
 * The only way in which a driver reaches its controller. Every socket is checked
 * against the address rules and the pin before a byte is sent, and redirects are
 * returned, never followed. `target` is { accountId, host, port, pins, fingerprint }.
 */
export function openConnection(services, target) {
  let address

  async function trustedSocket() {
    const { socket, certificate } = await dial(services, target)
    address = socket.remoteAddress
    if (isTrusted(certificate, target)) return socket
    socket.destroy()
    throw certificateChanged()
  }

  // Loaded on first use: a box at a site has no controllers, and little memory.
  const pooled = import('undici').then(
    ({ Pool }) =>
      new Pool(urlOf('https', target.host, target.port), {
        connections: MOST_SOCKETS,
        keepAliveTimeout: 45_000,
        connect: (_options, done) =>
          trustedSocket().then((socket) => done(null, socket), done)
      })
  )

  /** Resolves with `{ status, headers, bytes, json }` for any status. */
  async function request(path, options = {}) {
    const { method = 'GET', headers, json, body, signal } = options
    const { timeoutMs = TIME_LIMIT_MS, maxBytes = SIZE_LIMIT_BYTES } = options
    const pool = await pooled
    const deadline = deadlineOf(timeoutMs, signal)
    try {
      // An abort alone would wait for a socket that is still connecting.
      const reply = await within(
        deadline.signal,
        pool.request({
          path,
          method,
          headers: {
            ...(json && { 'content-type': 'application/json' }),
            ...headers
          },
          body: json ? JSON.stringify(json) : body,
          signal: deadline.signal
        })
      )
      const bytes = await readBody(reply.body, maxBytes)
      let parsed
      return {
        status: reply.statusCode,
        headers: reply.headers,
        bytes,
        get json() {
          return (parsed ??= jsonOrUndefined(bytes))
        }
      }
    } catch (error) {
      if (error instanceof ControllerFailure) throw error
      throw unreachable('It broke off the connection. It may be restarting.')
    } finally {
      deadline.end()
    }
  }

  /** An open socket must not outlast the operator's leave to use it. */
  async function checkReach() {
    if (!address || !refusalOf(address, false)) return
    const isAllowed = await mayReachPrivate(services.db, target.accountId)
    if (!isAllowed) throw addressRefused(refusalOf(address, false))
  }

  return { request, checkReach, close: async () => (await pooled).destroy() }
}
