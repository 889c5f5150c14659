const DISK_FULL = {
  status: 507,
  message:
    "The server's disk is full or cannot be written, so nothing was saved. It carries on by itself once there is room."
}
const UNREACHABLE = {
  status: 503,
  message:
    'The server cannot reach its database. It keeps trying, so try again in a moment.'
}
const DAMAGE =
  'the database file is damaged. Move DATA_DIR aside, and restore a backup'
const DAMAGED = { status: 500, message: `On the server, ${DAMAGE}.` }

// SQLite's, Node's and PostgreSQL's codes. The driver and the pool give some faults none.
const DISK_CODES = /^(SQLITE_FULL|SQLITE_IOERR\w*|ENOSPC|EDQUOT|53100)$/
const DAMAGED_CODES = /^SQLITE_(CORRUPT\w*|NOTADB)$/
const UNREACHABLE_CODES =
  /^(SQLITE_BUSY\w*|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300)$/
const UNREACHABLE_MESSAGES =
  /Connection terminated|not queryable|timeout expired|Timeout acquiring a connection/

/** `{ status, message }` if the database, and not the request, is at fault. */
export function storageFault({ code, message }) {
  if (DISK_CODES.test(code)) return DISK_FULL
  if (DAMAGED_CODES.test(code)) return DAMAGED
  const isUnreachable =
    UNREACHABLE_CODES.test(code) || UNREACHABLE_MESSAGES.test(message)
  return isUnreachable ? UNREACHABLE : null
}

/** For an operator: the driver's own words, unless the file is damaged. */
export const causeOf = (error) =>
  DAMAGED_CODES.test(error.code) ? DAMAGE : error.message || error.code
