import { i18n } from 'i18n'

/** The server answered, and refused. `fields` maps a field name to its message. */
export class ApiError extends Error {
  constructor(status, details = {}) {
    const { message, fields = {}, current } = details
    super(message ?? i18n.t('errors.status', { status }))
    this.name = 'ApiError'
    this.status = status
    this.fields = fields
    // On a stale edit (409), the item as someone else saved it.
    this.current = current
    // The whole answer, for refusals that say more, such as a controller's test.
    this.details = details
  }
}

/** No answer came. `reason` is 'timeout', 'network' or 'gateway' (a proxy with no server behind it). */
export class UnreachableError extends Error {
  constructor(reason) {
    super(
      i18n.t(reason === 'timeout' ? 'errors.timeout' : 'errors.unreachable')
    )
    this.name = 'UnreachableError'
    this.status = 0
    this.reason = reason
  }
}

/** A refusal of the app's own, which a form shows at its `fields` as it would the server's. */
export const fieldRefusal = (fields) => new ApiError(422, { fields })
