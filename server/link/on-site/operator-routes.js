// Pairing and unlinking, in the operator's Settings.
import { refusedWith } from '#server/platform/http/answers.js'
import { notFound } from '#server/platform/http/errors.js'
import { isoTime } from '#server/platform/http/range.js'
import { linkStatusAnswer, pairingCodeAnswer } from '../answers.js'
import { managedSites, operatorAccountId } from './linked-sites.js'
import { createPairingCode, endLink } from './pairing.js'

async function readLink({ db }) {
  const link = await db('links').first()
  if (!link) return { backend: null }
  return {
    backend: {
      name: link.name,
      since: isoTime(link.createdAt),
      lastContactAt: isoTime(link.lastSeenAt),
      sites: await managedSites(db).select('id', 'name')
    }
  }
}

async function startPairing(call) {
  const { pairing, event } = await createPairingCode(call)
  await call.audit(event)
  return { ...pairing, address: new URL(call.services.urls.device).host }
}

async function unlink(call) {
  const link = await endLink(call)
  if (!link) throw notFound('This server is not linked to a backend')
  await call.audit({
    accountId: await operatorAccountId(call.db),
    action: 'link.delete',
    target: link.name
  })
}

export const operatorRoutes = [
  {
    method: 'GET',
    path: '/server/link',
    summary: 'Read which backend manages this server, and which sites',
    access: 'operator',
    answer: linkStatusAnswer,
    read: readLink
  },
  {
    method: 'POST',
    path: '/server/pairing-code',
    summary: 'Create a one-time code with which a backend can link',
    access: 'operator',
    status: 201,
    answer: pairingCodeAnswer,
    write: startPairing
  },
  {
    method: 'DELETE',
    path: '/server/link',
    summary: "Revoke the backend's token and take over its sites",
    access: 'operator',
    answer: null,
    refusals: refusedWith([404]),
    write: unlink
  }
]
