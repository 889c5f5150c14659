/** The server answered, and refused. `fields` maps a field name to its message. */
export class ApiError extends Error {
  constructor(status, details = {}) {
    const { message, fields = {}, current } = details
    super(message ?? `The server answered with status ${status}.`)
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
      reason === 'timeout'
        ? 'The server took too long to answer.'
        : 'The server cannot be reached.'
    )
    this.name = 'UnreachableError'
    this.status = 0
    this.reason = reason
  }
}
