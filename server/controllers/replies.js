import { ApiError } from '#server/platform/http/errors.js'

const STATUS_OF_KIND = {
  credentials: 422,
  certificate: 428,
  identity: 409,
  duplicate: 409,
  refused: 409
}

const NEEDS = { certificate: 'fingerprint', identity: 'confirmation' }

/** A problem as the API answers it. A 401 would sign the person out of Sitewave. */
export function refusalFor({ kind, message, advice }, extra) {
  return new ApiError(STATUS_OF_KIND[kind] ?? 502, message, {
    fields: kind === 'credentials' ? { credentials: message } : {},
    needs: NEEDS[kind],
    advice,
    ...extra
  })
}

/** The test cannot go on until the owner sends what it `needs`. */
export const question = (needs, message, extra) =>
  new ApiError(428, message, { needs, ...extra })
