import { readFileSync } from 'node:fs'
import { createSecureContext } from 'node:tls'
import { SetupError } from '#server/platform/setup-error.js'

/** The operator's `{ cert, key }` for the people's port, if there is one. */
export function ownCertificate({ tlsCert, tlsKey }) {
  if (!tlsCert) return undefined
  try {
    const pair = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) }
    createSecureContext(pair)
    return pair
  } catch (error) {
    throw new SetupError(
      `TLS_CERT and TLS_KEY must name a certificate and its key, in PEM: ${error.message}`
    )
  }
}
