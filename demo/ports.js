// The demo's port labels, on the ports whose host names match.
const LABELS = [
  { name: 'Cameras', color: '#dc2626', hosts: /^Camera/ },
  { name: 'Desk phones', color: '#facc15', hosts: /^Desk-Phone/ }
]

export async function labelPorts(api, site) {
  const path = `/sites/${site.id}`
  for (const { hosts, ...label } of LABELS) {
    const { id: colorLabelId } = await api.post(`${path}/port-labels`, label)
    for (const { hostname, cable } of site.clients) {
      if (!cable || !hosts.test(hostname)) continue
      await api.post(`${path}/port-settings`, {
        deviceId: cable.device.id,
        port: cable.port.name,
        colorLabelId
      })
    }
  }
}
