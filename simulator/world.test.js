import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createSimulatedSite } from './index.js'
import { isConnected } from './world/clients.js'
import { HOUR } from './world/time.js'

const TUESDAY_IN_TOKYO = Date.parse('2027-01-05T00:00:00+09:00')

const office = (seed) =>
  createSimulatedSite({
    seed,
    clock: { now: () => TUESDAY_IN_TOKYO },
    timezone: 'Asia/Tokyo',
    existingSsid: 'Office',
    devices: ['router', 'switch', 'wifi6', 'wifi7'].map((kind) => ({ kind })),
    clients: ['phone', 'laptop', 'till', 'camera'].map((kind) => ({ kind }))
  }).world

function liveUntil(world, hour) {
  while (world.now() < TUESDAY_IN_TOKYO + hour * HOUR) {
    world.advanceTo(world.now() + HOUR / 4)
  }
  return world
}

const forAnySeed = (check) =>
  fc.assert(fc.property(fc.nat(), check), { seed: 1, numRuns: 30 })

test("people's devices follow the site's working day, and fixed ones stay", () => {
  forAnySeed((seed) => {
    const world = office(seed)
    const connectedAt = (hour) =>
      liveUntil(world, hour).clients.map(isConnected)
    assert.deepEqual(connectedAt(3), [false, false, true, true])
    assert.deepEqual(connectedAt(12), [true, true, true, true])
    assert.deepEqual(connectedAt(22), [false, false, true, true])
  })
})

test("the WAN port counts every client's bytes once, and a seed repeats them", () => {
  forAnySeed((seed) => {
    const { clients, router, total } = liveUntil(office(seed), 24)
    const downloaded = clients.reduce((sum, c) => sum + c.total.rxBytes, 0)
    assert.ok(downloaded > 0)
    assert.equal(router.uplink.rxBytes, downloaded)
    assert.deepEqual(liveUntil(office(seed), 24).total, total)
  })
})
