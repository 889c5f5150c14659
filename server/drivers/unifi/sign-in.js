import { MINUTE } from '#rules/time.js'
import {
  credentialsRefused,
  throttled,
  unreachable
} from '#server/controllers/failures.js'
import { codeOf } from './errors.js'

const MFA_STATUS = 499
const MOST_COOKIES = 16

// A sign-in this young that has opened nothing has not expired: it is being refused.
const YOUNG_MS = MINUTE

const LOCAL_ACCOUNT =
  'Use a local account without two-factor sign-in, made under Admins in UniFi, or an API key.'

function failureOf({ status, json }, workedBefore) {
  const code = codeOf(json) ?? ''
  if (status === MFA_STATUS || code === 'api.err.Ubic2faTokenRequired') {
    return credentialsRefused(
      'This UniFi account needs two-factor sign-in',
      LOCAL_ACCOUNT
    )
  }
  // UniFi OS 3 throttles with a bare 403.
  const mayBeThrottled = status === 403 && !code && workedBefore
  if (status === 429 || code.endsWith('LIMIT_REACHED') || mayBeThrottled) {
    return throttled()
  }
  if ([400, 401, 403].includes(status)) {
    return credentialsRefused(
      'UniFi refused the username or password',
      LOCAL_ACCOUNT
    )
  }
  return unreachable('It is not taking sign-ins. It may be starting.')
}

async function cookiesOf(headers) {
  const { getSetCookies, Headers } = await import('undici')
  const lines = [headers['set-cookie'] ?? []].flat().slice(0, MOST_COOKIES)
  return getSetCookies(new Headers(lines.map((line) => ['set-cookie', line])))
}

/** A local account: one sign-in, shared by every request for every site. */
export function passwordSignIn(connection, { isConsole }, credentials) {
  const { username, password } = credentials
  const cookies = new Map()
  let csrfToken, attempt, acceptedAttempt, signedInAt
  let workedBefore = false

  async function noteReply({ headers }) {
    for (const { name, value } of await cookiesOf(headers)) {
      if (cookies.has(name) || cookies.size < MOST_COOKIES) {
        cookies.set(name, value)
      }
    }
    csrfToken =
      headers['x-updated-csrf-token'] ??
      headers['x-csrf-token'] ??
      cookies.get('csrf_token') ??
      csrfToken
  }

  async function signIn() {
    cookies.clear()
    const reply = await connection.request(
      isConsole ? '/api/auth/login' : '/api/login',
      { method: 'POST', json: { username, password, rememberMe: true } }
    )
    if (reply.status === 200 && reply.json?.meta?.rc !== 'error') {
      workedBefore = true
      signedInAt = performance.now()
      return noteReply(reply)
    }
    const failure = failureOf(reply, workedBefore)
    if (reply.status === 403) workedBefore = false
    throw failure
  }

  // A refused password stays refused, since sending it again could lock the account.
  const begin = () =>
    signIn().catch((error) => {
      if (error.kind !== 'credentials') attempt = null
      throw error
    })

  return {
    noteReply,
    /** Headers for a request. Call `accept()` if they work, `expire()` if they are turned away. */
    async pass() {
      const used = (attempt ??= begin())
      await used
      const pairs = [...cookies].map(([name, value]) => `${name}=${value}`)
      return {
        headers: { cookie: pairs.join('; '), 'x-csrf-token': csrfToken },
        accept() {
          if (attempt === used) acceptedAttempt = used
        },
        expire() {
          const isYoung = performance.now() - signedInAt < YOUNG_MS
          const mayHaveExpired = acceptedAttempt === used || !isYoung
          if (attempt === used && mayHaveExpired) attempt = null
        }
      }
    },
    failure: () =>
      credentialsRefused(
        'UniFi took the password, but then turned this account away',
        'Check that it is an admin of the Network application.'
      )
  }
}

export const keySignIn = ({ apiKey }) => ({
  noteReply() {},
  pass: async () => ({ headers: { 'x-api-key': apiKey } }),
  failure: () =>
    credentialsRefused(
      'UniFi refused the API key',
      'Make a key on the console itself, under Integrations. A key from unifi.ui.com does not work here.'
    )
})
