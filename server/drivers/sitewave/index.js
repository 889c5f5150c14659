// Sitewave on site, as a backend sees it. Its own end is server/link.
import { SITE_EDITS } from '#rules/roles.js'
import { isRecognised, pairWith } from './client.js'
import { openSession } from './session.js'

const IMPORTING =
  'This site is still being imported from its controller. Try again once that is online.'

// The import would overwrite an earlier edit. The site can still be removed.
const LIMITS_WHILE_IMPORTING = Object.fromEntries(
  SITE_EDITS.filter((edit) => edit !== 'site.manage').map((edit) => [
    edit,
    IMPORTING
  ])
)

export const driver = {
  product: 'sitewave',
  label: 'Sitewave',
  pins: 'authority',
  syncEveryMs: 5000,
  syncLimitMs: 120_000,
  limits: (controller, site) => (site.mirroredAt ? {} : LIMITS_WHILE_IMPORTING),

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
