import { randomUUID } from 'node:crypto'
import {
  listOf,
  named,
  pascalCase,
  revision,
  uuid
} from '#server/platform/http/answers.js'
import {
  changesBetween,
  fieldsOf,
  planEdit
} from '#server/platform/http/edits.js'
import { conflict, invalid } from '#server/platform/http/errors.js'
import {
  listQuery,
  matcherFor,
  pageOf,
  sortBy
} from '#server/platform/http/lists.js'
import { refuseForeign, refuseUsed, withNames } from './references.js'
import { advanceConfiguration } from './version.js'

/** How a field is kept in its column. Any other field is stored as it is. */
export const STORED_AS = {
  json: {
    write: (value) => JSON.stringify(value),
    read: (text) => JSON.parse(text)
  },
  boolean: { write: (value) => value, read: Boolean },
  secret: {
    write: (text, vault) => vault.seal(text),
    read: (sealed, vault) => vault.open(sealed)
  },
  // Not in this table: `afterSave` writes it and `decorate` reads it.
  elsewhere: {}
}

function codecFor({ schema, columns }) {
  const stored = fieldsOf(schema).filter(
    (field) => columns[field] !== STORED_AS.elsewhere
  )
  const convert = (direction) => (source, vault) => {
    const converted = {}
    for (const field of stored) {
      const codec = columns[field]
      converted[field] = codec
        ? codec[direction](source[field], vault)
        : source[field]
    }
    return converted
  }
  return { toColumns: convert('write'), fieldsOfRow: convert('read') }
}

/** An item as it is read, named after its table: vpn_tunnels gives VpnTunnel. */
function answersFor({ noun, table, schema, shows, secretsReadWith }, secrets) {
  const name = pascalCase(table.slice(0, -1))
  const item = schema
    .keys({ id: uuid(), siteId: uuid(), revision, ...shows })
    .fork(secrets, (secret) => secret.optional())
    .prefs({ presence: 'required' })
  const leftOut = secrets.map(
    (field) => ` Its \`${field}\` needs the permission ${secretsReadWith}.`
  )
  const answer = named(name, `A ${noun}.${leftOut.join('')}`, item)
  return { answer, listAnswer: listOf(name, answer) }
}

/**
 * Derives the routes, role checks, audit events and API description of
 * something that a site's people create and edit. A `name` field is unique
 * in a site.
 *
 *   name, noun    'ssid' for audit actions, 'Wi-Fi network' for messages
 *   table, path   where it is stored and served
 *   schema        its joi schema, which gets the site as context
 *   columns       field -> one of STORED_AS
 *   editedWith    the permission to change it
 *   secretsReadWith  the permission to see its secret fields
 *
 * and optionally
 *
 *   shows          field -> its schema in answers, for those that `decorate` adds or that read differently
 *   labelOf(row or fields)   what audit events and searches call it; by default its name
 *   sorts          sort key -> a row's value; the first is the list's default order
 *   mostPerSite    how many a site may have
 *   sealedColumns  encrypted columns besides its secret fields
 *   references     field -> the table whose row, in the same site, it names
 *   appliesOnSave  every change advances the site's configuration, and the row's
 *                  `savedVersion` column holds the version that first had it
 *   decorate(call, entries)  more to show, for each `{ row, fields }`
 *   beforeSave(call, save)   may refuse, or return more columns to write
 *   afterSave(call, save)    `save` is `{ id, value, before, changes }`; `before` is null if new
 *   auditTarget(call, fields)  its label for audit events, where that needs other rows
 *   usedBy(call)             phrases naming what uses `call.item`, which then cannot be deleted
 *   beforeDelete(call)       may refuse, or clean up
 */
export function defineResource(resource) {
  const { name, noun, table, path, schema, columns, editedWith } = resource
  const { labelOf = (item) => item.name, mostPerSite } = resource
  const sorts = { ...resource.sorts, name: labelOf }
  const listParameters = listQuery(sorts)
  const { toColumns, fieldsOfRow } = codecFor(resource)
  const secrets = Object.keys(columns).filter(
    (field) => columns[field] === STORED_AS.secret
  )
  const { answer, listAnswer } = answersFor(resource, secrets)

  async function presentAll(call, rows) {
    const entries = rows.map((row) => ({
      row,
      fields: fieldsOfRow(row, call.services.vault)
    }))
    const extras = (await resource.decorate?.(call, entries)) ?? []
    const hidden = secrets.filter(() => !call.can(resource.secretsReadWith))
    return entries.map(({ row, fields }, index) => {
      const { id, siteId, revision } = row
      // Spreading these instead takes six times as long.
      const item = Object.assign(
        { id, siteId },
        fields,
        { revision },
        extras[index]
      )
      for (const field of hidden) delete item[field]
      return item
    })
  }

  async function present(call, id) {
    const [item] = await presentAll(call, await call.db(table).where({ id }))
    return item
  }

  async function refuseTakenName({ db, site }, id, value) {
    if (!value.name) return
    const namesake = await db(table)
      .where({ siteId: site.id, name: value.name })
      .whereNot({ id })
      .first('id')
    if (namesake) {
      throw invalid({ name: `This site already has a ${noun} of this name` })
    }
  }

  async function audit(call, verb, fields, changes) {
    await call.audit({
      action: `${name}.${verb}`,
      target: (await resource.auditTarget?.(call, fields)) ?? labelOf(fields),
      detail: { changes: await withNames(call, resource.references, changes) }
    })
  }

  async function list(call, siteIds = [call.site.id]) {
    const { q, sort = Object.keys(sorts)[0] } = call.query
    const matches = q && matcherFor(q)
    const rows = await call.db(table).whereIn('siteId', siteIds)
    const found = rows.filter((row) => !matches || matches([labelOf(row)]))
    const page = pageOf(sortBy(found, sorts, sort), call.query)
    return { ...page, items: await presentAll(call, page.items) }
  }

  async function refuseOneTooMany({ db, site }) {
    if (!mostPerSite) return
    const { count } = await db(table)
      .where({ siteId: site.id })
      .first(db.raw('count(*) as count'))
    if (count >= mostPerSite) {
      throw conflict(`A site can have at most ${mostPerSite} ${noun}s`)
    }
  }

  /** What creating and editing share. `store` writes the columns. Returns the id. */
  async function saveWith(call, save, store) {
    const { id, value, before, changes } = save
    await refuseTakenName(call, id, value)
    await refuseForeign(call, resource.references, value)
    const row = {
      ...toColumns(value, call.services.vault),
      ...(await resource.beforeSave?.(call, save))
    }
    if (resource.appliesOnSave) {
      row.savedVersion = await advanceConfiguration(call)
    }
    await store(row)
    await resource.afterSave?.(call, save)
    await audit(call, before ? 'update' : 'create', value, changes)
    return id
  }

  async function add(call) {
    const { db, body: value, site, now } = call
    const id = randomUUID()
    await refuseOneTooMany(call)
    const changes = changesBetween({}, value, secrets)
    return saveWith(call, { id, value, before: null, changes }, (row) =>
      db(table).insert({ ...row, id, siteId: site.id, createdAt: now })
    )
  }

  /** `before` holds the item's fields and revision. */
  async function edit(call, before) {
    const { id } = call.item
    const { value, changes, revision } = planEdit(call, schema, before, secrets)
    return saveWith(call, { id, value, before, changes }, (row) =>
      call
        .db(table)
        .where({ id })
        .update({ ...row, revision })
    )
  }

  const create = async (call) => present(call, await add(call))

  async function update(call) {
    const before = await present(call, call.item.id)
    return present(call, await edit(call, before))
  }

  async function remove(call) {
    const { db, item, services } = call
    const fields = fieldsOfRow(item, services.vault)
    const label = labelOf(fields)
    refuseUsed(label, (await resource.usedBy?.(call)) ?? [])
    await resource.beforeDelete?.(call)
    await db(table).where({ id: item.id }).delete()
    if (resource.appliesOnSave) await advanceConfiguration(call)
    await audit(call, 'delete', fields, changesBetween(fields, {}, secrets))
  }

  const inSite = `/sites/:id/${path}`
  const one = `/${path}/:id`
  const routes = [
    {
      method: 'GET',
      path: inSite,
      summary: `List a site's ${noun}s`,
      access: { can: 'site.read', on: 'sites' },
      query: listParameters,
      answer: listAnswer,
      read: (call) => list(call)
    },
    {
      method: 'POST',
      path: inSite,
      summary: `Create a ${noun}`,
      access: { can: editedWith, on: 'sites' },
      body: schema,
      status: 201,
      answer,
      write: create
    },
    {
      method: 'GET',
      path: one,
      summary: `Read a ${noun}`,
      access: { can: 'site.read', on: table },
      answer,
      read: (call) => present(call, call.item.id)
    },
    {
      method: 'PUT',
      path: one,
      summary: `Edit a ${noun}`,
      access: { can: editedWith, on: table },
      edits: schema,
      answer,
      write: update
    },
    {
      method: 'DELETE',
      path: one,
      summary: `Delete a ${noun}`,
      access: { can: editedWith, on: table },
      answer: null,
      write: remove
    }
  ]
  return {
    ...resource,
    secrets,
    routes,
    list,
    listParameters,
    answer,
    listAnswer,
    present,
    add,
    edit,
    fieldsOfRow,
    toColumns
  }
}
