import { vpnTunnelSchema } from '#rules/schemas/vpn.js'
import { STORED_AS, defineResource } from '#server/network/resource.js'
import { invalid } from '#server/platform/http/errors.js'
import { VPN_TUNNEL_FIELDS } from '../answers.js'
import { tunnelStates } from './state.js'

/** A router finds a tunnel's key by its peer. */
async function refuseSecondTunnelToPeer({ db, site }, { id, value }) {
  const other = await db('vpn_tunnels')
    .where({ siteId: site.id, peer: value.peer })
    .whereNot({ id })
    .first('id')
  if (other) {
    throw invalid({
      peer: 'This site already has a tunnel to this peer. Add the subnets to that one.'
    })
  }
}

export const vpnTunnelResource = defineResource({
  name: 'vpnTunnel',
  noun: 'VPN tunnel',
  table: 'vpn_tunnels',
  path: 'vpn-tunnels',
  schema: vpnTunnelSchema,
  shows: VPN_TUNNEL_FIELDS,
  columns: {
    psk: STORED_AS.secret,
    dhGroups: STORED_AS.json,
    remoteSubnets: STORED_AS.json
  },
  editedWith: 'vpn.edit',
  secretsReadWith: 'vpn.readKeys',
  labelOf: ({ peer }) => peer,
  mostPerSite: 1000,
  appliesOnSave: true,
  beforeSave: refuseSecondTunnelToPeer,
  decorate: tunnelStates
})

export async function vpnTunnelsOf({ vault }, db, siteId) {
  const rows = await db('vpn_tunnels')
    .where({ siteId })
    .orderBy(['createdAt', 'id'])
  return rows.map((row) => ({
    id: row.id,
    ...vpnTunnelResource.fieldsOfRow(row, vault)
  }))
}
