import { refused } from '#server/controllers/failures.js'
import { textOf } from './parse/values.js'

const REASONS = {
  'api.err.NoPermission':
    'This UniFi account may only view. Give it the Site Admin role in UniFi.',
  'api.err.NoSiteContext':
    'UniFi no longer has this site, or this account may not see it.',
  'api.err.TooManyWirelessNetwork':
    'The access points cannot carry another Wi-Fi network.'
}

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
