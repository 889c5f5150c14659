import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { importSchema } from '#rules/schemas/controller.js'
import { offeredSitesAnswer } from '#server/controllers/answers.js'
import {
  assumedCountry,
  offeredSites
} from '#server/controllers/offered-sites.js'
import { presentOffer } from '#server/controllers/present.js'
import {
  CONTROLLER_REFUSALS,
  siteListAnswer
} from '#server/inventory/answers.js'
import { invalid } from '#server/platform/http/errors.js'
import { wholeList } from '#server/platform/http/lists.js'
import { healthOf } from './health.js'

// Long enough for a site to arrive with its devices; its history may follow.
const FIRST_SYNC_WAIT_MS = 5000

const access = { can: 'account.manage', on: 'controllers' }

const askForSites = ({ services, item }) =>
  services.controllers.withSession(item.id, async (session) =>
    offeredSites(await session.listSites())
  )

async function listOffer(call) {
  const offered = await askForSites(call)
  return wholeList(await presentOffer(call, call.item, offered))
}

async function chooseSites(call) {
  const offered = await askForSites(call)
  return [...new Set(call.body.keys)].map((key) => {
    const site = offered.find((candidate) => candidate.key === key)
    if (site) return site
    throw invalid({ keys: `The controller has no site with the key ${key}` })
  })
}

async function importSites(call) {
  const { db, item, accountId, now } = call
  const assumed = await assumedCountry(db, accountId)
  const added = []
  for (const { key, country, ...fields } of call.prepared) {
    const rows = await db('sites')
      .insert({
        ...fields,
        country: country ?? assumed,
        id: randomUUID(),
        accountId,
        controllerId: item.id,
        remoteKey: key,
        createdAt: now
      })
      .onConflict(['controllerId', 'remoteKey'])
      .ignore()
      .returning('*')
    added.push(...rows)
  }
  const detail = { controller: item.name }
  for (const site of added) {
    await call.audit({ site, action: 'site.import', target: site.name, detail })
  }
  if (added.length === 0) {
    await call.audit({ action: 'controller.test', target: item.name })
  }
}

async function importedSummaries(call) {
  const { services, db, item, body } = call
  await Promise.race([
    services.controllers.sync(item.id),
    sleep(FIRST_SYNC_WAIT_MS, null, { ref: false })
  ])
  const sites = await db('sites')
    .where({ controllerId: item.id })
    .whereIn('remoteKey', body.keys)
  const asked = (site) => body.keys.indexOf(site.remoteKey)
  const health = await healthOf(
    { ...call, now: services.clock.now() },
    sites
      .sort((a, b) => asked(a) - asked(b))
      .map((site) => ({ ...site, role: 'owner' }))
  )
  return wholeList(health.map(({ summary }) => summary))
}

export const importRoutes = [
  {
    method: 'GET',
    path: '/controllers/:id/sites',
    summary: 'Ask a controller for its sites; imported ones have a siteId',
    access,
    answer: offeredSitesAnswer,
    refusals: CONTROLLER_REFUSALS,
    read: listOffer
  },
  {
    method: 'POST',
    path: '/controllers/:id/import',
    summary: 'Import sites by key; one that is imported already stays as it is',
    access,
    body: importSchema,
    status: 201,
    answer: siteListAnswer,
    refusals: CONTROLLER_REFUSALS,
    prepare: chooseSites,
    write: importSites,
    respond: importedSummaries
  }
]
