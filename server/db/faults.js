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

// SQLite's, Node's and PostgreSQL's codes. The driver and the pool give some faults none.
const DISK_CODES = /^(SQLITE_FULL|SQLITE_IOERR\w*|ENOSPC|EDQUOT|53100)$/
const UNREACHABLE_CODES =
  /^(SQLITE_BUSY\w*|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300)$/
const UNREACHABLE_MESSAGES =
  /Connection terminated|not queryable|timeout expired|Timeout acquiring a connection/

/** `{ status, message }` if the database, and not the request, is at fault. */
export function storageFault({ code, message }) {
  if (DISK_CODES.test(code)) return DISK_FULL
  const isUnreachable =
    UNREACHABLE_CODES.test(code) || UNREACHABLE_MESSAGES.test(message)
  return isUnreachable ? UNREACHABLE : null
}
