import { hashToken, newToken } from '#server/platform/db/tokens.js'
import { readValue, valueOnce } from '#server/platform/db/values.js'
import { forbidden, invalid } from '#server/platform/http/errors.js'
import { isLocalAddress, rangeOf } from '#server/platform/ip.js'

const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-real-ip', 'via']

/** The caller's address, or null when a proxy may be hiding it. */
function directAddress({ request, services }) {
  const address = request.socket.remoteAddress
  if (PROXY_HEADERS.some((name) => name in request.headers)) return null
  // A proxy on this machine need not announce itself.
  if (services.settings.publicUrl && rangeOf(address) === 'loopback')
    return null
  return address
}

// The Host check stops a web page that has pointed its own name at 127.0.0.1.
function isAtThisMachine(call) {
  const host = call.request.hostname.replace(/^\[|\]$/g, '')
  return (
    rangeOf(directAddress(call)) === 'loopback' &&
    (host === 'localhost' || rangeOf(host) === 'loopback')
  )
}

/** The code that creating the first account needs. Null once that account exists. */
export async function pendingSetupCode({ db, vault }) {
  if (await readValue(db, 'operatorAccountId')) return null
  const make = () => vault.seal(newToken(6).match(/.{4}/g).join('-'))
  return vault.open(await valueOnce(db, 'setupCode', make))
}

export const signUpPolicy = async (db) =>
  (await readValue(db, 'signUp')) ?? 'local'

/** What this caller needs in order to sign up: 'open' (nothing), 'setupCode' or 'invite'. */
export async function signUpNeeds(call) {
  if (!(await readValue(call.db, 'operatorAccountId'))) {
    return isAtThisMachine(call) ? 'open' : 'setupCode'
  }
  const policy = await signUpPolicy(call.db)
  const isOpen =
    policy === 'open' ||
    (policy === 'local' && isLocalAddress(directAddress(call)))
  return isOpen ? 'open' : 'invite'
}

const codeHash = (code) => hashToken(code.replace(/[\s-]/g, '').toLowerCase())

/** Refuses a sign-up without an invite that the policy does not allow. */
export async function checkMaySignUp(call) {
  const needs = await signUpNeeds(call)
  if (needs === 'invite') {
    throw forbidden('Signing up here needs an invite link from an owner')
  }
  if (needs === 'open') return
  const { db, services } = call
  const expected = await pendingSetupCode({ db, vault: services.vault })
  if (!expected || codeHash(call.body.setupCode ?? '') !== codeHash(expected)) {
    throw invalid({
      setupCode: 'Enter the setup code that the server printed when it started'
    })
  }
}
