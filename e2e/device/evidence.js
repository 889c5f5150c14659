// What a failed step prints, so that it can be understood after all is cleaned up.

const eventLine = ({ at, type, ssid, band, cause }) =>
  [at, type, ssid, band, cause && `${cause.code}: ${cause.text}`]
    .filter(Boolean)
    .join(' ')

const SOURCES = {
  async "The station's timeline"({ site }) {
    const events = await site.clientEvents()
    return events.slice(-6).map(eventLine).join('\n')
  },
  async 'The API on the device'({ site }) {
    const { status, configFailure, radios } = await site.device()
    return JSON.stringify({ status, configFailure, radios })
  },
  "The device's log": ({ device, station }) => device.logAbout(station.mac),
  'Programs that crashed on the device': ({ device }) => device.crashes(),
  "The station's log": ({ station }) => station.recentLog()
}

export async function gatherEvidence(check) {
  const parts = []
  for (const [title, read] of Object.entries(SOURCES)) {
    const text = await read(check).catch((error) => error.message)
    if (text) parts.push(`${title}:\n${text.replace(/^/gm, '  ')}`)
  }
  return parts.join('\n')
}
