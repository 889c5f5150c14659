// A file of its own, so that it loads only with a DSN and holds only these parts.
import { captureException, dedupeIntegration, init } from '@sentry/react'

import { optionsFor } from './options'

const mechanism = { type: 'generic', handled: false }

/** Returns the function that reports an error. */
export function startSdk(dsn) {
  init({ ...optionsFor(dsn), integrations: [dedupeIntegration()] })
  return (error) => captureException(error, { mechanism })
}
