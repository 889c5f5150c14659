import assert from 'node:assert/strict'
import { adoptedDevice } from '#server/drivers/openwrt/testing/caller.js'
import { accessPoint, station } from '#server/drivers/openwrt/testing/output.js'
import { httpClient } from '#server/testing/http-client.js'
import { CLI, serveInProcess } from '#server/testing/process.js'
import { manualClock, peopleHelpers } from '#server/testing/server.js'

/** The command for a server whose clock is off by CLOCK_SHIFT_MS. */
export const WITH_SHIFTED_CLOCK = [
  process.execPath,
  '--import',
  import.meta.resolve('./shift-clock.js'),
  CLI
]

/** A server in a process of its own. `start()` brings it back, on new ports. */
export async function restartableServer(t, env, command) {
  const server = {
    start: async () =>
      Object.assign(server, await serveInProcess(env, command)),
    as: ({ token }) => httpClient(server.url, { token })
  }
  await server.start()
  t.after(() => server.stop('SIGKILL'))
  const certificate = await httpClient(server.url).get('/authority.crt')
  const services = { authority: { certificate } }
  return Object.assign(server, peopleHelpers(server.url), { services })
}

const macOf = (number) =>
  `02:${number.toString(16).padStart(10, '0').match(/../g).join(':')}`

/** An access point whose every report shows a new client, and is sent until it is acknowledged. */
async function countingDevice(server, owner, site, firstNumber) {
  const clock = manualClock()
  const device = await adoptedDevice({ server, clock, owner, site })
  await device.deliver(
    device.bodyOf([1, 2].map(() => device.take(accessPoint())))
  )
  const acknowledged = []
  let waiting = []
  let number = firstNumber

  function take() {
    const mac = macOf(number++)
    const clients = { [mac]: station(6000, 60) }
    const listing = { 'clients phy1-ap0': { freq: 5220, clients } }
    return { mac, text: device.take(accessPoint(listing)) }
  }

  /** Two at a time, which the server commits without waiting for company. */
  async function send(count = 2) {
    while (waiting.length < count) waiting.push(take())
    const reply = await device.deliver(
      device.bodyOf(waiting.map(({ text }) => text))
    )
    if (reply.ack) {
      acknowledged.push(...waiting.map(({ mac }) => mac))
      waiting = []
    }
    return reply
  }
  return { send, acknowledged }
}

/** A site with a person who writes and devices that report, each remembering what was acknowledged. */
export async function createLoad(server, deviceCount = 1) {
  const owner = await server.signUp()
  const site = await owner.addSite()
  const devices = []
  for (let index = 1; index <= deviceCount; index++) {
    devices.push(await countingDevice(server, owner, site, index * 2 ** 24))
  }
  const written = []
  let attempts = 0

  async function write() {
    const name = `Site ${++attempts}`
    const body = { name, timezone: 'UTC', country: 'DE' }
    const reply = await server.as(owner).request('POST', '/sites', body)
    if (reply.status === 201) written.push(name)
    return reply
  }

  async function listed(path, field) {
    const values = []
    for (let next = ''; next !== null;) {
      const page = await server
        .as(owner)
        .get(`${path}&limit=200&cursor=${next}`)
      values.push(...page.items.map((item) => item[field]))
      next = page.next
    }
    return values
  }

  /** Everything acknowledged is there, once, and no write is without its audit event. */
  async function assertNothingLost() {
    const names = await listed('/sites?sort=name', 'name')
    assert.deepEqual(
      written.filter((name) => !names.includes(name)),
      []
    )
    const audited = await listed('/audit?action=site.create', 'target')
    assert.deepEqual(audited.sort(), names.sort())

    const reported = devices.flatMap(({ acknowledged }) => acknowledged)
    const joined = await listed(
      `/sites/${site.id}/events?range=30d&type=connect`,
      'mac'
    )
    const counts = new Map()
    for (const mac of joined) counts.set(mac, (counts.get(mac) ?? 0) + 1)
    assert.deepEqual(
      reported.filter((mac) => counts.get(mac) !== 1),
      []
    )
    return { writes: written.length, reports: reported.length }
  }

  return { owner, site, devices, write, assertNothingLost }
}
