// Column shapes that migrations share. Released migrations depend on them: only add.

export const idColumn = (table) => table.string('id', 36).primary()

/** A reference whose row goes when its parent does. */
export const parentColumn = (table, name, parentTable) =>
  table
    .string(name, 36)
    .notNullable()
    .references(`${parentTable}.id`)
    .onDelete('CASCADE')

/** Counts edits, so that a stale one can be refused. */
export const revisionColumn = (table) =>
  table.integer('revision').notNullable().defaultTo(1)

/** Knex requires a `down`. Going back a release means restoring a backup. */
export function irreversible() {
  throw new Error('Migrations only go forward')
}
