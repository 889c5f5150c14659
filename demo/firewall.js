// The demo's firewall rules and its one tunnel.
import { randomBytes } from 'node:crypto'

/** Keeps the cameras off the internet but for the time of day, and joins a head office. */
export async function secureWarehouse(api, site) {
  const add = (part, body) => api.post(`/sites/${site.id}/${part}`, body)
  const { id: srcGroupId } = await add('firewall-groups', {
    name: 'Cameras',
    members: site.clients
      .filter(({ hostname }) => /^Camera/.test(hostname))
      .map(({ ip }) => ip)
  })
  await add('firewall-rules', {
    action: 'allow',
    protocol: 'udp',
    direction: 'out',
    srcGroupId,
    dstPort: 123
  })
  await add('firewall-rules', { action: 'block', srcGroupId })
  await add('vpn-tunnels', {
    peer: 'head-office.example',
    psk: randomBytes(16).toString('hex'),
    remoteSubnets: ['172.31.0.0/24']
  })
}
