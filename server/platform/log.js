import pino from 'pino'

/** Drivers hang rows, headers and queries on their errors, and those may hold secrets. */
function plainError(error) {
  if (!(error instanceof Error)) return error
  const { name, code, message, stack, cause } = error
  const causedBy = cause instanceof Error ? plainError(cause) : undefined
  return { type: name, code, message, stack, cause: causedBy }
}

/** JSON lines, on standard output unless there is a `destination`. */
export const createLog = (level, destination) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: plainError }
    },
    destination
  )
