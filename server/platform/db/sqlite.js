import Database from 'better-sqlite3'
import BetterSqliteClient from 'knex/lib/dialects/better-sqlite3/index.js'
import { LRUCache } from 'lru-cache'
import { scheduleCheckpoints } from './checkpoints.js'

/** Knex prepares every statement anew, which costs more than most take to run. */
class CachingDatabase extends Database {
  #statements = new LRUCache({
    max: 500,
    maxSize: 500_000,
    maxEntrySize: 4000,
    sizeCalculation: (statement, sql) => sql.length,
    // SQLite plans a statement anew each time a bare LIMIT parameter is bound.
    memoMethod: (sql) =>
      super.prepare(sql.replaceAll(' limit ?', ' limit 0 + ?'))
  })

  prepare(sql) {
    return this.#statements.memo(sql)
  }
}

/** Knex's dialect for better-sqlite3, with our connection and our kind of transaction. */
export class SqliteClient extends BetterSqliteClient {
  async acquireRawConnection() {
    const connection = new CachingDatabase(this.connectionSettings.filename)
    // Small pages keep each commit small, which spares SD cards. Must precede WAL.
    connection.pragma('page_size = 1024')
    connection.pragma('journal_mode = WAL')
    connection.pragma('synchronous = FULL')
    connection.pragma('foreign_keys = ON')
    const note = (message) => this.logger.warn(message)
    this.on('query', scheduleCheckpoints(connection, note))
    return connection
  }

  // A transaction that reads first fails at once if a command writes meanwhile.
  // One that takes the lock first waits for its turn instead.
  query(connection, query) {
    return super.query(
      connection,
      query === 'BEGIN;' ? 'BEGIN IMMEDIATE' : query
    )
  }
}
