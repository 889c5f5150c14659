// Sitewave on site, as a backend sees it. Its own end is server/link/on-site.
import { SITE_EDITS } from '#rules/roles.js'
import { storedProblem } from '#server/controllers/status.js'
import { capabilitiesOf, featuresOf } from '../declaration.js'
import { lackedBy } from '../messages/features.js'
import { identityAnswer } from '../messages/link.js'
import { RESOURCES } from '../stored-configuration.js'
import { pairWith } from './client.js'
import { guardEdit, needsUpgrade } from './edit-guard.js'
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

/** The permissions with nothing left to edit, since the controller lacks all their sections. */
function limitsOfAge(controller) {
  const features = featuresOf(controller)
  const limits = {}
  const sections = Object.entries(RESOURCES)
  for (const [section, { editedWith }] of sections) {
    const hasAny = sections.some(
      ([other, resource]) =>
        resource.editedWith === editedWith && features.has(other)
    )
    if (!hasAny) limits[editedWith] ??= needsUpgrade(controller, section)
  }
  return limits
}

function limits(controller, site) {
  const reason = reasonAgainstEdits(controller, site)
  if (!reason) return limitsOfAge(controller)
  return Object.fromEntries(LIMITED.map((edit) => [edit, reason]))
}

export const driver = {
  product: 'sitewave',
  label: 'Sitewave',
  pins: 'authority',
  capabilities: capabilitiesOf,
  syncEveryMs: 5000,
  syncLimitMs: 120_000,
  limits,
  guardEdit,
  needsUpgradeFor: (controller) => lackedBy(featuresOf(controller)),

  async recognise(connection) {
    const { json } = await connection.request('/link/identity')
    if (identityAnswer.required().validate(json).error) return null
    return { credentials: ['pairingCode'], identity: json.identity }
  },

  pair: ({ services, connection, credentials }) =>
    pairWith(connection, {
      code: credentials.pairingCode,
      name: new URL(services.urls.public).host
    }),

  open: openSession
}
