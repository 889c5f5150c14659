// A checkpoint copies SQLite's log into the database file. Left to itself, SQLite
// does so inside whichever commit fills the log, and requests wait for both.

const LOOK_AFTER_MS = 100
const USUAL_PAGES = 4000

// A trickle of small commits logs the same few pages over and over. Letting such a
// log grow writes them to the file less often, which spares a small site's SD card.
const TRICKLE_PAGES_PER_LOOK = 200
const TRICKLE_LOG_PAGES = 16_000

// For work that writes without ever giving a timer its turn.
const MOST_PAGES = 20_000
const PAGE_FRAME_BYTES = 1048

/** Returns a function to call whenever `connection` is used. */
export function scheduleCheckpoints(connection, note) {
  connection.pragma(`wal_autocheckpoint = ${MOST_PAGES}`)
  // The log grows during a backup or a restore, and should shrink again.
  connection.pragma(`journal_size_limit = ${MOST_PAGES * PAGE_FRAME_BYTES}`)
  const logState = connection.prepare('pragma wal_checkpoint(noop)')
  let pagesBefore = 0
  let timer = null

  function checkpointIfDue() {
    const { log, checkpointed } = logState.get()
    const pages = log - checkpointed
    const isTrickle = pages - pagesBefore <= TRICKLE_PAGES_PER_LOOK
    const isDue = pages >= (isTrickle ? TRICKLE_LOG_PAGES : USUAL_PAGES)
    pagesBefore = isDue ? 0 : pages
    if (isDue) connection.pragma('wal_checkpoint(passive)')
  }

  function look() {
    timer = null
    if (!connection.open) return
    if (connection.inTransaction) return lookSoon()
    try {
      checkpointIfDue()
    } catch (error) {
      // Nothing is lost: the log keeps it all until the next try.
      note(`A checkpoint failed: ${error.message}`)
    }
  }

  function lookSoon() {
    timer ??= setTimeout(look, LOOK_AFTER_MS).unref()
  }
  return lookSoon
}
