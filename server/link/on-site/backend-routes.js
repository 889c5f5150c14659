// What a backend calls, on the controller port.
import { installLine } from '#server/drivers/openwrt/index.js'
import { createEnrolmentCode } from '#server/inventory/enrolment.js'
import { refusedWith } from '#server/platform/http/answers.js'
import { notFound } from '#server/platform/http/errors.js'
import { VERSION } from '#server/platform/settings.js'
import { DECLARATION } from '../declaration.js'
import { exchangeAnswer, exchangeRequest } from '../messages/exchange.js'
import {
  declarationAnswer,
  identityAnswer,
  installLineAnswer,
  offeredSitesAnswer,
  pairingAnswer,
  pairingRequest,
  sshKeysRequest,
  wantedSitesRequest
} from '../messages/link.js'
import { MESSAGE_BYTES } from '../messages/protocol.js'
import { replaceConsoleKeys } from '../ssh/shared-keys.js'
import { exchange } from './exchange.js'
import {
  auditLink,
  forgetSite,
  lockOfferedSite,
  managedSites,
  offeredSites,
  operatorAccountId
} from './linked-sites.js'
import {
  endLink,
  exchangeCode,
  refuseOtherCallers,
  whileLinked
} from './pairing.js'

function describe({ services, request }) {
  if (!request.raw.onControllerPort) throw notFound()
  const identity = services.authority.fingerprint
  return { product: 'Sitewave', identity, version: VERSION }
}

const listSites = async ({ db }) => ({
  sites: await offeredSites(db)
    .orderBy(['createdAt', 'name'])
    .select('id as key', 'name', 'timezone', 'country')
})

async function takeWantedSites(call) {
  const gone = managedSites(call.db).whereNotIn('id', call.body.siteIds)
  for (const site of await gone.forNoKeyUpdate()) await forgetSite(call, site)
  return DECLARATION
}

const takeKeys = ({ db, body }) => replaceConsoleKeys(db, body.keys)

async function createInstallCode(call) {
  const { db, params } = call
  const site = await lockOfferedSite(db, params.id)
  if (!site.managedFrom) throw notFound('This site is not linked')
  // A code lapses with the person who made it, and a backend acts for the operator.
  const user = await db('account_members')
    .where({ accountId: site.accountId, isOwner: true })
    .orderBy('joinedAt')
    .first('userId as id')
  const event = { site, action: 'installLine.create', target: site.name }
  await auditLink(call, event)
  return createEnrolmentCode({ ...call, site, user })
}

async function createInstallLine(call) {
  const { code, expiresAt } = await whileLinked(call, createInstallCode)
  return { installLine: await installLine(call.services, code), expiresAt }
}

async function leave(call) {
  const { db, link } = call
  for (const site of await managedSites(db)) await forgetSite(call, site)
  await endLink(call)
  const accountId = await operatorAccountId(db)
  await auditLink(call, { accountId, action: 'link.delete', target: link.name })
}

export const backendRoutes = [
  {
    method: 'GET',
    path: '/link/identity',
    summary: 'Read which server this is, before pairing with it',
    access: 'public',
    answer: identityAnswer,
    refusals: refusedWith([404]),
    read: describe
  },
  {
    method: 'POST',
    path: '/link',
    summary: 'Exchange a pairing code for a link token',
    access: 'public',
    body: pairingRequest,
    answer: pairingAnswer,
    status: 201,
    refusals: refusedWith([401, 404, 426]),
    prepare: refuseOtherCallers,
    write: (call) => exchangeCode(call, call.body)
  },
  {
    method: 'GET',
    path: '/link',
    summary: 'Check a link token',
    access: 'link',
    answer: identityAnswer,
    handle: describe
  },
  {
    method: 'PUT',
    path: '/link',
    summary:
      'Name the sites still wanted, and read what this controller can do',
    access: 'link',
    body: wantedSitesRequest,
    answer: declarationAnswer,
    handle: (call) => whileLinked(call, takeWantedSites)
  },
  {
    method: 'PUT',
    path: '/link/ssh-keys',
    summary: 'Replace the SSH keys, revoking any that is left out',
    access: 'link',
    body: sshKeysRequest,
    answer: null,
    handle: (call) => whileLinked(call, takeKeys)
  },
  {
    method: 'DELETE',
    path: '/link',
    summary: 'End the link, giving every site back',
    access: 'link',
    answer: null,
    handle: (call) => whileLinked(call, leave)
  },
  {
    method: 'GET',
    path: '/link/sites',
    summary: 'List the sites that may be imported',
    access: 'link',
    answer: offeredSitesAnswer,
    handle: listSites
  },
  {
    method: 'POST',
    path: '/link/sites/:id/exchange',
    summary: "Deliver a site's edits and collect its changes",
    access: 'link',
    body: exchangeRequest,
    answer: exchangeAnswer,
    bodyLimit: MESSAGE_BYTES,
    handle: (call) => whileLinked(call, exchange)
  },
  {
    method: 'POST',
    path: '/link/sites/:id/enrolment',
    summary: 'Create an install line that names this controller',
    access: 'link',
    answer: installLineAnswer,
    handle: createInstallLine
  }
]
