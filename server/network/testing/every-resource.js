export const WIFI_PASSWORD = 'open sesame'
export const VPN_KEY = 'a shared secret'

const DOMAINS = Array.from({ length: 5000 }, (_, n) => `site-${n}.example.com`)

/** Makes one of every resource, each referring to what it can. */
export async function configure(end, { mac }) {
  const add = (part, body) => end.api.post(`${end.path}/${part}`, body)
  const blocks = [{ day: 1, start: '22:00', end: '24:00' }]
  const { id: scheduleProfileId } = await add('schedules', {
    name: 'Night',
    blocks
  })
  const ssid = await add('ssids', {
    name: 'Staff',
    password: WIFI_PASSWORD,
    scheduleProfileId
  })
  await end.api.post(`/ssids/${ssid.id}/deploy`)
  await end.api.put(`${end.path}/clients/${mac}`, { scheduleProfileId })
  const [{ id: category }] = await end.list('/filter-categories')
  await add('category-lists', {
    name: 'hosts',
    category,
    text: DOMAINS.join('\n')
  })
  await add('filters', {
    name: 'Tills',
    categories: [category],
    clientMacs: [mac]
  })

  const label = await add('port-labels', { name: 'Cameras', color: '#2563eb' })
  const { id: deviceId } = await end.device('Switch')
  const { ports } = await end.api.get(`/devices/${deviceId}`)
  await add('port-settings', {
    deviceId,
    port: ports[1].name,
    colorLabelId: label.id
  })
  const group = await add('firewall-groups', {
    name: 'Cameras',
    members: ['192.168.1.0/28']
  })
  await add('firewall-rules', {
    action: 'block',
    srcGroupId: group.id,
    dstPort: '554'
  })
  await add('vpn-tunnels', {
    peer: '192.0.2.9',
    psk: VPN_KEY,
    remoteSubnets: ['10.20.0.0/24']
  })
}
