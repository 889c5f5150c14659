import { randomUUID } from 'node:crypto'
import { changesBetween, fieldsOf, pick, planEdit } from './edits.js'
import { invalid } from './errors.js'
import { listQuery, matcherFor, pageOf, sortBy } from './lists.js'

const SORTS = { name: (item) => item.name }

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
  }
}

function codecFor({ schema, columns }) {
  const convert = (direction) => (source, vault) => {
    const converted = pick(source, fieldsOf(schema))
    for (const [field, codec] of Object.entries(columns)) {
      converted[field] = codec[direction](source[field], vault)
    }
    return converted
  }
  return { toColumns: convert('write'), fieldsOfRow: convert('read') }
}

/**
 * Derives the routes, role checks, audit events and API description of
 * something that a site's people create and edit. Names are unique in a site.
 *
 *   name, noun    'ssid' for audit actions, 'Wi-Fi network' for messages
 *   table, path   where it is stored and served
 *   schema        its joi schema, which gets the site as context
 *   columns       field -> one of STORED_AS
 *   editedWith    the permission to change it
 *   secretsReadWith  the permission to see its secret fields
 *   decorate(call, entries)  optional: more to show, for each `{ row, fields }`
 *   beforeDelete(call)       optional: may refuse, or clean up
 */
export function defineResource(resource) {
  const { name, noun, table, path, schema, columns, editedWith } = resource
  const { toColumns, fieldsOfRow } = codecFor(resource)
  const secrets = Object.keys(columns).filter(
    (field) => columns[field] === STORED_AS.secret
  )

  async function presentAll(call, rows) {
    const entries = rows.map((row) => ({
      row,
      fields: fieldsOfRow(row, call.services.vault)
    }))
    const extras = (await resource.decorate?.(call, entries)) ?? []
    const hidden = call.can(resource.secretsReadWith) ? [] : secrets
    return entries.map(({ row, fields }, index) => {
      const item = { id: row.id, siteId: row.siteId, ...fields }
      for (const field of hidden) delete item[field]
      return { ...item, revision: row.revision, ...extras[index] }
    })
  }

  async function present(call, id) {
    const [item] = await presentAll(call, await call.db(table).where({ id }))
    return item
  }

  async function refuseTakenName({ db, site }, id, value) {
    const namesake = await db(table)
      .where({ siteId: site.id, name: value.name })
      .whereNot({ id })
      .first('id')
    if (namesake) {
      throw invalid({ name: `This site already has a ${noun} of this name` })
    }
  }

  const audit = (call, verb, target, changes) =>
    call.audit({ action: `${name}.${verb}`, target, detail: { changes } })

  async function list(call) {
    const { q, sort = 'name' } = call.query
    const matches = q && matcherFor(q)
    const rows = await call.db(table).where({ siteId: call.site.id })
    const found = rows.filter((row) => !matches || matches([row.name]))
    const page = pageOf(sortBy(found, SORTS, sort), call.query)
    return { ...page, items: await presentAll(call, page.items) }
  }

  async function create(call) {
    const { db, body, site, services, now } = call
    const id = randomUUID()
    await refuseTakenName(call, id, body)
    await db(table).insert({
      ...toColumns(body, services.vault),
      id,
      siteId: site.id,
      createdAt: now
    })
    await audit(call, 'create', body.name, changesBetween({}, body, secrets))
    return present(call, id)
  }

  async function update(call) {
    const { id } = call.item
    const current = await present(call, id)
    const { value, changes, revision } = planEdit(
      call,
      schema,
      current,
      secrets
    )
    await refuseTakenName(call, id, value)
    await call
      .db(table)
      .where({ id })
      .update({ ...toColumns(value, call.services.vault), revision })
    await audit(call, 'update', value.name, changes)
    return present(call, id)
  }

  async function remove(call) {
    const { db, item, services } = call
    await resource.beforeDelete?.(call)
    await db(table).where({ id: item.id }).delete()
    const fields = fieldsOfRow(item, services.vault)
    await audit(call, 'delete', item.name, changesBetween(fields, {}, secrets))
  }

  const inSite = `/sites/:id/${path}`
  const one = `/${path}/:id`
  const routes = [
    {
      method: 'GET',
      path: inSite,
      summary: `List a site's ${noun}s`,
      access: { can: 'site.read', on: 'sites' },
      query: listQuery(SORTS),
      read: list
    },
    {
      method: 'POST',
      path: inSite,
      summary: `Create a ${noun}`,
      access: { can: editedWith, on: 'sites' },
      body: schema,
      status: 201,
      write: create
    },
    {
      method: 'GET',
      path: one,
      summary: `Read a ${noun}`,
      access: { can: 'site.read', on: table },
      read: (call) => present(call, call.item.id)
    },
    {
      method: 'PUT',
      path: one,
      summary: `Edit a ${noun}`,
      access: { can: editedWith, on: table },
      edits: schema,
      write: update
    },
    {
      method: 'DELETE',
      path: one,
      summary: `Delete a ${noun}`,
      access: { can: editedWith, on: table },
      write: remove
    }
  ]
  return { routes, present, fieldsOfRow }
}
