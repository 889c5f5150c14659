import { callingDevice, station } from '#server/testing/equipment.js'

export const macOf = (number) =>
  `00:00:5e:00:${number.toString(16).padStart(4, '0').replace(/../, '$&:')}`

/** A site with one router whose Wi-Fi carries "till-1" to "till-N". */
export async function addOffice(
  server,
  owner,
  { clients = 3, ...details } = {}
) {
  const site = await owner.addSite(details)
  const router = await callingDevice(server, owner, site, {
    type: 'router',
    hostname: 'Front desk',
    serial: `02:${site.id.replaceAll('-', '').match(/../g).slice(0, 5).join(':')}`
  })
  await owner.post(`/devices/${router.id}/adopt`)
  const numbers = Array.from({ length: clients }, (_, index) => index + 1)
  await router.report({
    stations: numbers.map((number) => station(macOf(number))),
    hosts: numbers.map((number) => ({
      mac: macOf(number),
      ip: `10.0.${number >> 8}.${number & 255}`,
      hostname: `till-${number}`,
      present: true,
      wired: false
    }))
  })
  return { ...site, router, url: `/app/sites/${site.id}` }
}
