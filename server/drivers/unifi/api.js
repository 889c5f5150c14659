import {
  refused,
  throttled,
  unreachable
} from '#server/controllers/failures.js'
import { codeOf, refusalOf } from './errors.js'
import { keySignIn, passwordSignIn } from './sign-in.js'

const CONSOLE_PREFIX = '/proxy/network'
const SITES_PATH = '/api/self/sites'
const STARTING = [502, 503, 504]

// Below this, a difference is the Date header's rounding and the reply's travel.
const CLOCK_TOLERANCE_MS = 15_000

/** Its traits if UniFi answers here. Any web server may have a front page, so the API is asked too. */
export async function recognise(connection) {
  const isConsole = (await connection.request('/')).status === 200
  const prefix = isConsole ? CONSOLE_PREFIX : ''
  const { status, json } = await connection.request(prefix + SITES_PATH)
  if (status !== 401) return null
  if (isConsole) return { isConsole, credentials: ['apiKey', 'password'] }
  const isClassic = codeOf(json) === 'api.err.LoginRequired'
  return isClassic ? { isConsole, credentials: ['password'] } : null
}

const isSignedOut = ({ status, json }) =>
  status === 401 &&
  !['api.err.NoSiteContext', 'api.err.NoPermission'].includes(codeOf(json))

function jsonOf(reply) {
  const { status, json } = reply
  if (status === 429) throw throttled()
  if (STARTING.includes(status) || (status === 200 && json === undefined)) {
    throw unreachable('UniFi Network is not running. It may be starting.')
  }
  if (status >= 300 || json?.meta?.rc === 'error') throw refusalOf(reply)
  return json
}

function rowsOf(json) {
  if (Array.isArray(json?.data)) return json.data
  throw refused('UniFi sent an answer that Sitewave does not understand.')
}

/** UniFi's classic and v2 APIs, on the pinned connection. */
export function createApi({ clock, connection, traits, credentials }) {
  const prefix = traits.isConsole ? CONSOLE_PREFIX : ''
  const signIn = credentials.apiKey
    ? keySignIn(credentials)
    : passwordSignIn(connection, traits, credentials)
  let clockOffsetMs = 0

  function noteClock({ headers }) {
    const offset = clock.now() - Date.parse(headers.date)
    if (Math.abs(offset - clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      clockOffsetMs = offset
    }
  }

  async function send(path, options) {
    const { headers, accept, expire } = await signIn.pass()
    const reply = await connection.request(prefix + path, {
      ...options,
      headers
    })
    await signIn.noteReply(reply)
    noteClock(reply)
    if (!isSignedOut(reply)) accept?.()
    return { reply, expire }
  }

  async function classic(path, options) {
    const first = await send(path, options)
    const mayRenew = isSignedOut(first.reply) && first.expire
    if (mayRenew) first.expire()
    const { reply } = mayRenew ? await send(path, options) : first
    if (isSignedOut(reply)) throw signIn.failure()
    return rowsOf(jsonOf(reply))
  }

  /** The calls for one site. Each resolves with its rows, except `v2`. */
  function site(key, signal) {
    const name = encodeURIComponent(key)
    const using = (method) => (path, json) =>
      classic(`/api/s/${name}/${path}`, { method, json, signal })
    return {
      get: using('GET'),
      post: using('POST'),
      put: using('PUT'),
      delete: using('DELETE'),
      // Some accounts and keys may not use v2, so its 401 says nothing about the sign-in.
      async v2(path, json) {
        const options = { method: json ? 'POST' : 'GET', json, signal }
        const { reply } = await send(`/v2/api/site/${name}/${path}`, options)
        return jsonOf(reply)
      },
      toOurTime: (theirs) => theirs + clockOffsetMs,
      toTheirTime: (ours) => ours - clockOffsetMs
    }
  }

  return { site, listSites: () => classic(SITES_PATH) }
}
