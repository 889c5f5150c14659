// What any one caller may ask of the server. docs/manual/security.md lists these.
import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js'
import { networkOf, rangeOf } from '#server/platform/ip.js'
import { ApiError } from './errors.js'

export const LIMITS = {
  bodyBytes: 2 ** 20,
  depth: 32,
  listLength: 10_000,
  values: 200_000,
  rateWindowS: 10,
  uploadingBytes: 64 * 2 ** 20
}

// A site's configuration lists all its named clients.
export const LINK_LIMITS = { listLength: Infinity, values: 2_000_000 }

// Never counted, so that big uploads cannot crowd out reports and edits.
const SMALL_BODY_BYTES = 16_384

/** In this process alone. Programs on the server's own machine are not limited. */
export function limitRate(app, { rateLimit }) {
  const limiter = new RateLimiterMemory({
    points: rateLimit,
    duration: LIMITS.rateWindowS
  })
  app.addHook('onRequest', (request, reply, done) => {
    const { ip } = request
    if (rangeOf(ip) === 'loopback') return done()
    limiter.consume(networkOf(ip)).then(
      () => done(),
      ({ msBeforeNext }) => {
        const seconds = Math.ceil(msBeforeNext / 1000)
        done(
          new ApiError(429, `Too many requests. Try again in ${seconds} s.`, {
            headers: { 'retry-after': seconds }
          })
        )
      }
    )
  })
}

/** Bounds the memory of unfinished uploads: the one that goes past it is cut off. */
export function limitUploads(app, { log }) {
  let total = 0
  app.addHook('preParsing', ({ method, raw, ip }, reply, payload, done) => {
    if (method === 'GET') return done()
    let bytes = -SMALL_BODY_BYTES
    let counted = 0
    const release = () => {
      total -= counted
      counted = 0
    }
    raw.once('close', release).on('data', ({ length }) => {
      bytes += length
      if (bytes <= 0 || raw.destroyed) return
      total += length
      counted += length
      if (total <= LIMITS.uploadingBytes) return
      log.warn({ ip }, 'Too much is being uploaded at once')
      release()
      raw.destroy()
    })
    reply.raw.once('close', release)
    done()
  })
}

const tooLarge = (message) => new ApiError(413, message)

function endOfString(text, start) {
  let at = start + 1
  while (at < text.length && text[at] !== '"') at += text[at] === '\\' ? 2 : 1
  return at
}

/** Judges JSON before it is parsed, since `{}` takes twenty times as much memory then. */
export function refuseOversized(text, { listLength, values }) {
  const lengths = []
  let total = 0
  for (let at = 0; at < text.length; at++) {
    const mark = text[at]
    if (mark === '"') at = endOfString(text, at)
    else if (mark === ']' || mark === '}') lengths.pop()
    else if (mark === '[' || mark === '{' || mark === ',') {
      lengths.push(mark === ',' ? (lengths.pop() ?? 0) + 1 : 1)
      if (lengths.length > LIMITS.depth) {
        throw tooLarge(`JSON may be nested at most ${LIMITS.depth} deep`)
      }
      if (lengths.at(-1) > listLength) {
        throw tooLarge(`A list may hold at most ${listLength} items`)
      }
      if (++total > values) {
        throw tooLarge(`JSON may hold at most ${values} values`)
      }
    }
  }
}
