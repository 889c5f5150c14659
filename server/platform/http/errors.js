import { storageFault } from '#server/platform/db/faults.js'

/** A refusal, sent as `{ message, fields }` plus anything in `extra`. */
export class ApiError extends Error {
  constructor(status, message, { fields = {}, headers, ...extra } = {}) {
    super(message)
    Object.assign(this, { status, fields, headers, extra })
  }
}

export const unauthorized = (message = 'Sign in to continue') =>
  new ApiError(401, message)

export const forbidden = (message = 'You are not allowed to do this', fields) =>
  new ApiError(403, message, { fields })

export const notFound = (message = 'Not found') => new ApiError(404, message)

export const conflict = (message, extra) => new ApiError(409, message, extra)

/** `fields` maps each faulty field to its message. */
export const invalid = (fields) =>
  new ApiError(422, Object.values(fields)[0], { fields })

/** What a caller is told of an error that is no refusal. */
export const failureOf = (error) =>
  storageFault(error) ?? {
    status: 500,
    message: 'The server could not finish this. Its log has the cause.'
  }

export function sendError(error, request, reply) {
  if (error instanceof ApiError) {
    const { status, message, fields, headers = {}, extra } = error
    return reply
      .code(status)
      .headers(headers)
      .send({ message, fields, ...extra })
  }
  // Fastify's own refusals: bad JSON, a body too large, a wrong content type.
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return reply
      .code(error.statusCode)
      .send({ message: error.message, fields: {} })
  }
  request.log.error(
    { err: error, route: request.routeOptions.url },
    'Request failed'
  )
  const { status, message } = failureOf(error)
  return reply.code(status).send({ message, fields: {} })
}
