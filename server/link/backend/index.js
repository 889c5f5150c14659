// Sitewave on site, as a backend sees it. Its own end is server/link/on-site.
import { SITE_EDITS } from '#rules/roles.js'
import { declareCapabilities } from '#server/contracts/capabilities.js'
import { storedProblem } from '#server/controllers/status.js'
import { isRecognised, pairWith } from './client.js'
import { openSession } from './session.js'

const IMPORTING =
  'This site is still being imported from its controller. Try again once that is online.'
const UNLINKED =
  "This site's controller has been unlinked. Change the site there, or pair the controller again."
const LOST =
  "This site's controller no longer has it, so a change would reach no device. Its history stays until you remove it."

const LIMITED = SITE_EDITS.filter((edit) => edit !== 'site.remove')

/** An edit may wait for an outage to end, but not for an import that would overwrite it. */
function reasonAgainstEdits(controller, site) {
  if (storedProblem(controller)?.kind === 'credentials') return UNLINKED
  if (site.lostAt) return LOST
  return site.mirroredAt ? null : IMPORTING
}

function limits(controller, site) {
  const reason = reasonAgainstEdits(controller, site)
  if (!reason) return {}
  return Object.fromEntries(LIMITED.map((edit) => [edit, reason]))
}

const CAPABILITIES = declareCapabilities({
  filters: true,
  firewall: true,
  vpn: true,
  ports: true,
  sixGhzChannels: true,
  createsVlans: true,
  blocksAtRouter: true,
  installLine: true,
  sshKeys: true,
  ownHistory: true
})

export const driver = {
  product: 'sitewave',
  label: 'Sitewave',
  pins: 'authority',
  capabilities: () => CAPABILITIES,
  syncEveryMs: 5000,
  syncLimitMs: 120_000,
  limits,

  async recognise(connection) {
    const { json } = await connection.request('/link/identity')
    return isRecognised(json)
      ? { credentials: ['pairingCode'], identity: json.identity }
      : null
  },

  pair: ({ services, connection, credentials }) =>
    pairWith(connection, {
      code: credentials.pairingCode,
      name: new URL(services.urls.public).host
    }),

  open: openSession
}
