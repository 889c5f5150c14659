import { idColumn, parentColumn } from '../columns.js'
import { isPostgres } from '../open.js'

const EVENTS_KEPT_MS = 400 * 86_400_000

const CLIENT_WAS_SEEN = ['hostname', 'ip', 'firstSeenAt']
  .map((column) => `old."${column}" is distinct from new."${column}"`)
  .join(' or ')

const EVENT = ['cast(old.id as text)', `old.at + ${EVENTS_KEPT_MS}`]
const CLIENT = ['new.mac', 'null']

// Name, operation, table, the row that names the site, its entry, and a condition.
const TRIGGERS = [
  ['event_changed', 'update', 'events', 'old', EVENT],
  ['event_removed', 'delete', 'events', 'old', EVENT],
  ['client_added', 'insert', 'clients', 'new', CLIENT],
  ['client_seen', 'update', 'clients', 'new', CLIENT, CLIENT_WAS_SEEN]
]

// Triggers, so that no writer can forget the journal. It has one entry a subject.
function triggerSql(db, trigger) {
  const [name, operation, table, row, entry, condition = 'true'] = trigger
  const [subject, expiresAt] = entry
  const siteId = `${row}."siteId"`
  const isWanted = `(${condition}) and exists (
    select 1 from linked_sites join sites on sites.id = linked_sites."siteId"
    where sites.id = ${siteId})`
  const note = `
    delete from link_journal where "siteId" = ${siteId} and subject = ${subject};
    insert into link_journal ("siteId", subject, "expiresAt")
    values (${siteId}, ${subject}, ${expiresAt});`
  const head = `create trigger ${name} after ${operation} on ${table} for each row`
  if (!isPostgres(db)) return `${head} when ${isWanted} begin ${note} end`
  return `
    create function ${name}() returns trigger language plpgsql as $$
    begin if ${isWanted} then ${note} end if; return null; end $$;
    ${head} execute function ${name}()`
}

export async function up(db) {
  await db.schema
    // On site: the one backend that holds a token for this server.
    .createTable('links', (table) => {
      idColumn(table)
      table.text('name').notNullable()
      table.text('tokenHash').notNullable()
      table.bigint('createdAt').notNullable()
      table.bigint('lastSeenAt').notNullable()
    })
    // On site: each site that a backend imported. It outlasts an unlink.
    .createTable('linked_sites', (table) => {
      parentColumn(table, 'siteId', 'sites').primary()
      // A backend's cursor is good only for this history.
      table.string('historyId', 36).notNullable()
      // A backend may write only if it imported the configuration in this term.
      table.string('term', 36)
      table.text('editMark')
      table.text('doneOrderIds').notNullable().defaultTo('[]')
      table.text('digestAtUnlink')
    })
    // On site: the events (by id) and clients (by MAC) that changed in place.
    .createTable('link_journal', (table) => {
      table.bigIncrements('id')
      parentColumn(table, 'siteId', 'sites')
      table.text('subject').notNullable()
      table.bigint('expiresAt')
      table.unique(['siteId', 'subject'])
    })
    // At the backend: how far each imported site has been copied.
    .createTable('site_mirrors', (table) => {
      parentColumn(table, 'siteId', 'sites').primary()
      table.text('idKey').notNullable()
      table.string('term', 36)
      table.text('editMark')
      table.text('cursor')
      // The site that is to get the history so far, when a copy starts again.
      table.string('archiveId', 36).references('sites.id').onDelete('SET NULL')
      table.bigint('archivedAt')
      table.integer('day').notNullable().defaultTo(0)
      table.bigint('bytesToday').notNullable().defaultTo(0)
    })
    // At the backend: what the controller has yet to confirm.
    .createTable('link_orders', (table) => {
      table.bigIncrements('position')
      parentColumn(table, 'siteId', 'sites').index()
      table.string('id', 36).notNullable()
      table.bigint('at').notNullable()
      table.text('json').notNullable()
    })
  for (const trigger of TRIGGERS) await db.raw(triggerSql(db, trigger))
}

export { irreversible as down } from '../columns.js'
