import { randomUUID } from 'node:crypto'
import { getCountryForTimezone } from 'countries-and-timezones'
import { RANGES } from '#rules/ranges.js'
import { newSiteSchema, siteSchema } from '#rules/schemas/site.js'
import { ownedAccountIds, visibleSites } from '#server/accounts/access.js'
import { assumedCountry } from '#server/controllers/offered-sites.js'
import { passOn } from '#server/controllers/pass-on.js'
import { devicesOf } from '#server/history/live/devices.js'
import { noteOnTimeline } from '#server/history/timeline/notes.js'
import {
  CONTROLLER_REFUSALS,
  siteAnswer,
  siteListAnswer
} from '#server/inventory/answers.js'
import { forgetDevices } from '#server/inventory/enrolment.js'
import { presentDevice } from '#server/management/devices/present.js'
import { deployedSsids } from '#server/network/configuration.js'
import { sixGhzClash } from '#server/network/ssids.js'
import { advanceConfiguration } from '#server/network/version.js'
import { changesBetween, planEdit } from '#server/platform/http/edits.js'
import { forbidden, invalid } from '#server/platform/http/errors.js'
import {
  listQuery,
  matcherFor,
  pageOf,
  sortBy
} from '#server/platform/http/lists.js'
import { isoTime } from '#server/platform/http/range.js'
import { dashboardAnswer } from '../answers.js'
import { healthOf, severityOf } from './health.js'

const SORTS = { name: (site) => site.name, health: severityOf }

async function listSites(call) {
  const { db, user, query, services, now } = call
  const matches = query.q && matcherFor(query.q)
  const sites = await visibleSites(db, user.id)
  const found = sites.filter((site) => !matches || matches([site.name]))
  const summaries = (await healthOf(call, found)).map(({ summary }) => summary)
  const page = pageOf(sortBy(summaries, SORTS, query.sort ?? 'health'), query)

  const ids = page.items.map(({ id }) => id)
  const lines = await services.series.sparklines(ids, now - RANGES['24h'], now)
  for (const site of page.items) site.sparkline = lines.get(site.id) ?? []
  return page
}

async function readSite(call, site = call.site) {
  const [{ summary }] = await healthOf(call, [site])
  return summary
}

async function createSite(call) {
  const { db, user, now } = call
  const owned = await ownedAccountIds(db, user.id)
  const { accountId = owned[0], ...fields } = call.body
  if (!owned.includes(accountId)) throw forbidden('Only owners can add sites')
  fields.country ??=
    getCountryForTimezone(fields.timezone)?.id ??
    (await assumedCountry(db, accountId))

  const [site] = await db('sites')
    .insert({ ...fields, id: randomUUID(), accountId, createdAt: now })
    .returning('*')
  await call.audit({
    site,
    action: 'site.create',
    target: site.name,
    detail: { changes: changesBetween({}, fields) }
  })
  return readSite(call, { ...site, role: 'owner' })
}

async function changeCountry(call, country) {
  const { services, db, site } = call
  const clash = sixGhzClash(await deployedSsids(services, db, site.id), country)
  if (clash) throw invalid({ country: clash })
  await noteOnTimeline(call, {
    kind: 'change',
    action: 'site.update',
    target: site.name
  })
}

async function passOnProbeHost(call) {
  if (call.body.probeHost && call.body.probeHost !== call.site.probeHost) {
    await passOn(call, 'changeProbe')
  }
}

async function editSite(call) {
  const { db, site } = call
  const { value, changes, revision } = planEdit(
    call,
    siteSchema,
    // The list shows a sparkline too, and its items may be sent back whole.
    { ...(await readSite(call)), sparkline: undefined }
  )
  await db('sites')
    .where({ id: site.id })
    .update({ ...value, revision })
  if (changes.country) await changeCountry(call, value.country)
  if (changes.country || changes.timezone) await advanceConfiguration(call)

  const edited = { ...site, ...value, revision }
  await call.audit({
    site: edited,
    action: 'site.update',
    target: value.name,
    detail: { changes }
  })
  return readSite(call, edited)
}

async function removeSite(call) {
  const { db, site, audit } = call
  await forgetDevices(call, { siteId: site.id })
  await db('sites').where({ id: site.id }).delete()
  await audit({ action: 'site.delete', target: site.name })
}

async function readDashboard(call) {
  const { db, site, services, now } = call
  const [{ summary, state }] = await healthOf(call, [site])
  const devices = await devicesOf(call, [site.id])
  return {
    site: summary,
    wan: {
      status: summary.wanStatus,
      since: isoTime(state.wanSince),
      silent: state.silent ?? false,
      lastContactAt: isoTime(state.lastContactAt),
      publicIp: summary.publicIp,
      latencyMs: summary.latencyMs,
      lossPct: state.lossPct ?? null
    },
    availability: await services.timeline.availability(
      db,
      site.id,
      now - RANGES['24h'],
      now
    ),
    devices: devices.map(presentDevice),
    clientCount: summary.clientCount
  }
}

export const siteRoutes = [
  {
    method: 'GET',
    path: '/sites',
    summary: 'List your sites, worst first',
    access: 'signedIn',
    query: listQuery(SORTS),
    answer: siteListAnswer,
    read: listSites
  },
  {
    method: 'POST',
    path: '/sites',
    summary: 'Add a site',
    access: 'signedIn',
    body: newSiteSchema,
    status: 201,
    answer: siteAnswer,
    write: createSite
  },
  {
    method: 'GET',
    path: '/sites/:id',
    summary: 'Read a site',
    access: { can: 'site.read', on: 'sites' },
    answer: siteAnswer,
    read: readSite
  },
  {
    method: 'PUT',
    path: '/sites/:id',
    summary: 'Edit a site',
    access: { can: 'site.manage', on: 'sites' },
    edits: siteSchema,
    answer: siteAnswer,
    refusals: CONTROLLER_REFUSALS,
    prepare: passOnProbeHost,
    write: editSite
  },
  {
    method: 'DELETE',
    path: '/sites/:id',
    summary: 'Remove a site with its devices and history',
    access: { can: 'site.remove', on: 'sites' },
    answer: null,
    write: removeSite
  },
  {
    method: 'GET',
    path: '/sites/:id/dashboard',
    summary: "Read a site's WAN status, availability and devices",
    access: { can: 'site.read', on: 'sites' },
    answer: dashboardAnswer,
    read: readDashboard
  }
]
