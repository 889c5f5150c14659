import { ControllerFailure } from '#server/controllers/failures.js'
import { textOf } from './parse/values.js'

const REASONS = {
  'api.err.NoPermission':
    'This UniFi account may only view. Give it the Site Admin role in UniFi.',
  'api.err.NoSiteContext':
    'UniFi no longer has this site, or this account may not see it.',
  'api.err.TooManyWirelessNetwork':
    'The access points cannot carry another Wi-Fi network.'
}

/** UniFi works, but one thing cannot be done. Everything else carries on. */
export const refused = (message, details) =>
  new ControllerFailure('refused', message, details)

export const isRefusal = (error) => error?.kind === 'refused'

/** The code of an error reply. Its free text is never kept: it may quote a password. */
export function codeOf(json) {
  const code = textOf(json?.meta?.msg ?? json?.code)
  return code && /^[\w.]+$/.test(code) ? code : null
}

export function refusalOf({ status, json }) {
  const code = codeOf(json)
  const reason = Object.hasOwn(REASONS, code)
    ? REASONS[code]
    : `UniFi refused it (${code ?? `HTTP ${status}`}).`
  return refused(reason, { status })
}

const nullFor = (kind) => (promise) =>
  promise.catch((error) => {
    if (error.kind === kind) return null
    throw error
  })

/** Null in place of something that this controller does not have or allow. */
export const unlessRefused = nullFor('refused')

/** Null in place of an answer that was too slow or too large, where the rest must go on. */
export const unlessUnreachable = nullFor('unreachable')

export const ifPossible = (promise) => unlessUnreachable(unlessRefused(promise))

/** Why `work` was refused, or null if it succeeded. */
export const reasonAgainst = (work) =>
  work.then(
    () => null,
    (error) => {
      if (isRefusal(error)) return error.message
      throw error
    }
  )
