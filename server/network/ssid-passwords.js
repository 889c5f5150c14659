// Exporting a site's Wi-Fi passwords to a file, and importing such a file.
import Joi from 'joi'
import {
  PASSWORD_FILE_VERSION,
  passwordFileSchema
} from '#rules/schemas/password-file.js'
import { ssidSchema } from '#rules/schemas/ssid.js'
import { validate } from '#rules/validate.js'
import { passwordFileAnswer, passwordImportAnswer } from './answers.js'
import { ssidResource } from './ssids.js'

// What is left of a letter when a file in another encoding is read as UTF-8.
const LOST_LETTER = '\uFFFD'

async function ssidsOf({ db, site, services }) {
  const rows = await db('ssids').where({ siteId: site.id }).orderBy('name')
  return rows.map((row) => ({
    row,
    fields: ssidResource.fieldsOfRow(row, services.vault)
  }))
}

async function exportPasswords(call) {
  // Open and enterprise networks from a controller have no password to carry.
  const ssids = (await ssidsOf(call))
    .filter(({ row }) => !row.readOnly)
    .map(({ fields: { name, password } }) => ({
      name,
      password
    }))
  await call.audit({
    action: 'ssid.export',
    target: call.site.name,
    detail: { count: ssids.length }
  })
  return { version: PASSWORD_FILE_VERSION, ssids }
}

function faultOf({ name, password }, existing, site) {
  if (existing?.row.readOnly) return existing.row.readOnly
  const { fields } = validate(
    ssidSchema,
    { ...existing?.fields, name, password },
    site
  )
  if (fields) return Object.values(fields)[0]
  return (name + password).includes(LOST_LETTER)
    ? 'A letter could not be read. Save the file as UTF-8.'
    : null
}

const looksOf = (name) => name.normalize('NFKC').trim()

/** Names are never converted, but a twin that nobody can tell apart is surely an accident. */
function lookalikeFault(name, namesByLooks) {
  const twin = namesByLooks.get(looksOf(name))
  return (
    twin &&
    `It differs from "${twin}" only in spaces or in how accents are stored`
  )
}

function passwordsByName(entries) {
  const passwords = new Map()
  for (const { name, password } of entries) {
    passwords.set(name, (passwords.get(name) ?? new Set()).add(password))
  }
  return passwords
}

/** Sorts the file's rows. One that says what the site has already is left out. */
async function planImport(call) {
  const known = new Map(
    (await ssidsOf(call)).map((ssid) => [ssid.fields.name, ssid])
  )
  const entries = call.body.ssids.map((entry) => ({
    name: entry?.name,
    password: entry?.password
  }))
  const passwords = passwordsByName(entries)
  const namesByLooks = new Map(
    [...known.keys()].map((name) => [looksOf(name), name])
  )
  const plan = { changed: new Map(), added: new Map(), rejected: [] }

  entries.forEach((entry, index) => {
    const { name, password } = entry
    const existing = known.get(name)
    const isAmbiguous = passwords.get(name).size > 1
    if (!isAmbiguous && existing && existing.fields.password === password)
      return
    const reason =
      faultOf(entry, existing, call.site) ??
      (existing ? null : lookalikeFault(name, namesByLooks)) ??
      (isAmbiguous && 'The file gives this network more than one password')
    if (reason) {
      const shownName = typeof name === 'string' ? name.slice(0, 64) : null
      plan.rejected.push({ row: index + 1, name: shownName, reason })
    } else if (existing) plan.changed.set(name, { ...entry, ...existing })
    else plan.added.set(name, entry)
  })
  return plan
}

const namesOf = (entries) => [...entries.keys()].map((name) => ({ name }))

const summaryOf = ({ changed, added, rejected }) => ({
  changed: namesOf(changed),
  added: namesOf(added),
  rejected
})

async function importPasswords(call) {
  const plan = await planImport(call)
  const { changed, added, rejected } = plan
  for (const { row, fields, password } of changed.values()) {
    const before = { ...fields, revision: row.revision }
    await ssidResource.edit({ ...call, item: row, body: { password } }, before)
  }
  for (const entry of added.values()) {
    const { value } = validate(ssidSchema, entry, call.site)
    await ssidResource.add({ ...call, body: value })
  }
  await call.audit({
    action: 'ssid.import',
    target: call.site.name,
    detail: {
      changed: changed.size,
      added: added.size,
      rejected: rejected.length
    }
  })
  return summaryOf(plan)
}

export const passwordRoutes = [
  {
    method: 'GET',
    path: '/sites/:id/ssids/export',
    summary: "Export a site's Wi-Fi names and passwords",
    access: { can: 'wifi.readPasswords', on: 'sites' },
    answer: passwordFileAnswer,
    write: exportPasswords
  },
  {
    method: 'POST',
    path: '/sites/:id/ssids/import',
    summary:
      'Import an exported file as drafts, or preview what it would change',
    access: { can: 'wifi.edit', on: 'sites' },
    query: Joi.object({
      preview: Joi.boolean().default(false).description('Change nothing')
    }),
    body: passwordFileSchema,
    answer: passwordImportAnswer,
    preview: async (call) => summaryOf(await planImport(call)),
    write: importPasswords
  }
]
