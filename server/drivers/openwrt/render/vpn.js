// Site-to-site tunnels for OpenWrt's swanctl script, and the openings that they need.
import { isIP } from 'node:net'
import { contains, excluding, familyOf } from '#rules/subnets.js'
import { distinct } from '#server/platform/collections.js'
import { sectionName } from '../names.js'
import { DH_NAMES, vpnAbilities } from '../strongswan.js'
import { RenderError } from './batch.js'
import { ENCRYPTED, guardEntries } from './vpn-guard.js'
import { lanZone, wanZone } from './zones.js'

const IKE_PORTS = [500, 4500]
// The LAN's IPv6 prefix comes from the provider, so the other end's list narrows this.
const ANY_IPV6 = '::/0'

const proposalSection = (group) => `sitewave_dh${group}`

const proposal = (group) => ({
  config: 'ipsec',
  section: proposalSection(group),
  type: 'crypto_proposal',
  options: {
    encryption_algorithm: 'aes256',
    hash_algorithm: 'sha256',
    dh_group: DH_NAMES[group]
  }
})

/** Gives each tunnel its `local` and `remote` subnets. */
function withSubnets(tunnels, { ip, subnets, vlans }) {
  const lan = subnets.find((subnet) => contains(subnet, `${ip}/32`))
  if (!lan) {
    throw new RenderError('Its LAN has no IPv4 subnet to put in a tunnel')
  }
  // A wide remote subnet must not swallow the router's own networks.
  const withoutOwn = excluding([
    ...subnets,
    ...vlans.map(({ subnet }) => subnet)
  ])
  return tunnels.map((tunnel) => {
    const remote = tunnel.remoteSubnets.flatMap((subnet) => {
      const rest = withoutOwn(subnet)
      if (rest.length > 0) return rest
      throw new RenderError(
        `The tunnel to ${tunnel.peer} leads to ${subnet}, which is one of its own networks. The two sites need different subnets.`
      )
    })
    const local = remote.map((subnet) =>
      familyOf(subnet) === 4 ? lan : ANY_IPV6
    )
    return { ...tunnel, local: distinct(local), remote }
  })
}

function ipsecChanges(tunnel) {
  const proposals = tunnel.dhGroups.map(proposalSection)
  const child = sectionName(tunnel.id, 'esp')
  return [
    {
      config: 'ipsec',
      section: sectionName(tunnel.id, 'ike'),
      type: 'remote',
      options: {
        enabled: 1,
        gateway: tunnel.peer,
        // What `gateway` is called after 25.12.
        remote_addrs: [tunnel.peer],
        keyexchange: 'ikev2',
        keyingtries: '%forever',
        authentication_method: 'psk',
        // The script writes the key unquoted, so it goes in strongSwan's base64 notation.
        pre_shared_key: `0s${Buffer.from(tunnel.psk).toString('base64')}`,
        // Without a local one, the script ties the key to no peer.
        local_identifier: tunnel.ownAddress ?? '%any',
        remote_identifier: tunnel.peer,
        crypto_proposal: proposals,
        tunnel: [child]
      }
    },
    {
      config: 'ipsec',
      section: child,
      type: 'tunnel',
      options: {
        local_subnet: tunnel.local,
        remote_subnet: tunnel.remote,
        crypto_proposal: proposals,
        startaction: 'trap',
        dpdaction: 'restart'
      }
    }
  ]
}

function openings({ id, peer, local, remote }, { lan, wan }) {
  const section = (part, type, options) => ({
    config: 'firewall',
    section: sectionName(id, part),
    type,
    options: { name: `Sitewave tunnel ${part}`, target: 'ACCEPT', ...options }
  })
  const fromPeer = { src: wan, src_ip: isIP(peer) ? peer : undefined }
  const between = (src, src_ip, dest, dest_ip) => ({
    src,
    src_ip,
    dest,
    dest_ip,
    proto: 'all'
  })
  const inward = between(wan, remote, lan, local)
  const outward = between(lan, local, wan, remote)
  return [
    section('ike', 'rule', { ...fromPeer, proto: 'udp', dest_port: IKE_PORTS }),
    section('esp', 'rule', { ...fromPeer, proto: 'esp' }),
    section('in', 'rule', { ...inward, mark: ENCRYPTED }),
    section('out', 'rule', { ...outward, mark: ENCRYPTED }),
    // The LAN may send anything else to the WAN.
    section('clear', 'rule', { ...outward, target: 'DROP' }),
    // Masqueraded packets would no longer match the tunnel.
    ...remote
      .filter((subnet) => familyOf(subnet) === 4)
      .map((subnet, index) =>
        section(`nat${index}`, 'nat', {
          src: wan,
          src_ip: local.find((own) => own !== ANY_IPV6),
          dest_ip: subnet
        })
      )
  ]
}

function tunnelChanges(tunnels, device) {
  if (tunnels.length === 0) return []
  const zones = { lan: lanZone(device), wan: wanZone(device) }
  if (!zones.lan || !zones.wan) {
    throw new RenderError(
      'A tunnel needs a firewall zone for its LAN and one for its WAN'
    )
  }
  const general = {
    config: 'ipsec',
    section: 'sitewave_ipsec',
    type: 'ipsec',
    options: {}
  }
  return [
    ...(device.facts.ownConfig.hasIpsecSection ? [] : [general]),
    ...distinct(tunnels.flatMap(({ dhGroups }) => dhGroups)).map(proposal),
    ...tunnels.flatMap((tunnel) => [
      ...ipsecChanges(tunnel),
      ...openings(tunnel, zones)
    ])
  ]
}

/**
 * A tunnel that the router lacks a package for, as after a firmware upgrade, gets only the guard.
 * Its state says what to install.
 */
export function vpnChanges({ vpnTunnels = [] }, device) {
  const { facts } = device
  if (vpnTunnels.length === 0 || !facts.layout?.wan) return []
  if (!facts.installed.includes('fw4')) {
    throw new RenderError(
      'A tunnel needs the package firewall4. Install it on the router.'
    )
  }
  const tunnels = withSubnets(vpnTunnels, facts.layout)
  const abilities = vpnAbilities(facts)
  const usable = tunnels.filter(({ dhGroups }) =>
    dhGroups.every((group) => abilities.dhGroups.includes(group))
  )
  return [...guardEntries(tunnels), ...tunnelChanges(usable, device)]
}
