import { SITE_EDITS } from '#rules/roles.js'
import { recognise } from './client.js'
import { POLL_EVERY_S } from './observation.js'
import { openSession } from './session.js'

const UNSERVED = {
  'filters.edit': 'Filters for this site are managed in UniFi.',
  'firewall.edit': 'The firewall of this site is managed in UniFi.',
  'vpn.edit': 'VPN tunnels for this site are managed in UniFi.'
}

const NEVER = {
  ...UNSERVED,
  'filters.editLists': UNSERVED['filters.edit'],
  'ports.edit': 'Ports are managed in UniFi.'
}

function limits({ allowChanges, name }) {
  if (allowChanges) return NEVER
  const reason = `This site is managed in UniFi. To change it from here, an owner can turn on changes for the controller ${name}.`
  // The site's name, and removing it, concern only Sitewave.
  const edits = SITE_EDITS.filter((edit) => !edit.startsWith('site.'))
  return {
    ...Object.fromEntries(edits.map((edit) => [edit, reason])),
    ...NEVER
  }
}

export const driver = {
  product: 'unifi',
  label: 'UniFi Network',
  pins: 'certificate',
  syncEveryMs: POLL_EVERY_S * 1000,
  syncLimitMs: 120_000,
  startsReadOnly: true,
  actsAtOnce: true,
  unserved: Object.keys(UNSERVED),
  limits,
  recognise,
  open: openSession
}
