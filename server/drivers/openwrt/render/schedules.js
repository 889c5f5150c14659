// Downtime of SSIDs and clients, which an access point switches by itself.

export function scheduleEntries(configuration) {
  const { ssids, schedules = [], clientPolicies = [] } = configuration
  const rangesOf = new Map(schedules.map(({ id, ranges }) => [id, ranges]))
  const downtime = ({ scheduleProfileId }, subject) => {
    const offAt = rangesOf.get(scheduleProfileId)
    return offAt?.length ? [{ offAt, ...subject }] : []
  }
  return [
    ...ssids.flatMap((ssid) => downtime(ssid, { ssidId: ssid.id })),
    ...clientPolicies.flatMap((client) => downtime(client, { mac: client.mac }))
  ]
}
