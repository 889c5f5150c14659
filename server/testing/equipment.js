import { randomBytes } from 'node:crypto'
import { createEnrolmentCode } from '#server/inventory/enrolment.js'

const ACCESS_POINT = {
  model: 'Test AP',
  hostname: null,
  firmware: '24.10.2',
  type: 'ap',
  ip: '192.168.1.2',
  abilities: { bands: ['2.4', '5'], wifi: '6', poe: false, routing: false }
}

export const station = (mac, fields) => ({
  mac,
  band: '5',
  ssid: 'Staff',
  ssidId: null,
  rssiDbm: -55,
  rxCounter: 0,
  txCounter: 0,
  ...fields
})

/** A device that calls the server's services as a driver would, without any wire. */
export async function callingDevice(server, owner, site, options = {}) {
  const { serial = '00:00:5e:00:53:01', ...given } = options
  const { db, clock, equipment, live } = server.services
  const identity = { ...ACCESS_POINT, ...given }
  const key = randomBytes(16).toString('hex')
  const { code } = await createEnrolmentCode({
    db,
    site,
    user: owner.user,
    now: clock.now()
  })
  const { deviceId } = await equipment.enrol({ code, serial, key, identity })
  const bootedAt = clock.now() - 3_600_000
  const identify = () => equipment.identify(key)

  async function report(seen) {
    const at = clock.now()
    const observation = {
      at,
      bootId: key,
      uptimeS: (at - bootedAt) / 1000,
      identity,
      radios: [],
      stations: [],
      hosts: null,
      ports: [],
      poe: null,
      wan: null,
      events: [],
      lostEvents: false,
      ...seen
    }
    await live.record((await identify()).device, () => ({
      observations: [observation],
      driverState: {}
    }))
  }

  async function answerConfiguration(failure) {
    const { device, site } = await identify()
    await equipment.noteConfiguration(
      device,
      failure
        ? {
            appliedVersion: device.appliedVersion,
            failedVersion: site.configVersion,
            failure,
            newFailure: failure
          }
        : { appliedVersion: site.configVersion }
    )
  }

  return { id: deviceId, key, identify, report, answerConfiguration }
}

export async function onlineDevice(server, owner, site, options) {
  const device = await callingDevice(server, owner, site, options)
  await owner.post(`/devices/${device.id}/adopt`)
  await device.report()
  return device
}
