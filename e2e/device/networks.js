// The Wi-Fi networks of one run, and getting the station onto them.
import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { newPassword } from './site.js'
import { watchTimeline } from './timeline.js'
import { waitFor } from './wait.js'

/** In the order of their making, which decides who is whose neighbour on a radio. */
export const DEPLOYED = ['oldest', 'main', 'next', 'spare']

// Longer than a device takes to give up on a change.
const CHANGE_LIMIT_S = 270

/** Names that no neighbour and no earlier run has. */
export function inventNetworks() {
  const run = randomBytes(2).toString('hex')
  return Object.fromEntries(
    ['own', ...DEPLOYED].map((role) => [
      role,
      { name: `check-${run}-${role}`, password: newPassword() }
    ])
  )
}

/** Waits until the device has confirmed an item that has a `deployment`, and resolves with it. */
export const waitUntilApplied = ({ site }, path) =>
  waitFor(
    `the device to apply ${path}`,
    async () => {
      const item = await site.api.get(path)
      const [{ state, reason } = {}] = item.deployment.devices
      assert.notEqual(state, 'failed', `${item.name} failed: ${reason}`)
      return state === 'applied' && item
    },
    CHANGE_LIMIT_S
  )

/** What the station needs in order to join: by default with WPA3, on the lowest band. */
export async function wayInto(
  { device, bands },
  { name, password },
  choices = {}
) {
  const { band = bands[0], method = 'SAE' } = choices
  return { ...(await device.network(name, band)), password, method }
}

/** Joins afresh, and resolves with a watch on what the timeline gets after that. */
export async function joinAndWatch(check, network, choices) {
  const { station, site } = check
  await station.stop()
  await waitFor(
    'the station to be shown as gone',
    async () => !(await site.client())?.online
  )
  const timeline = await watchTimeline(check)
  await station.join(await wayInto(check, network, choices))
  // Coming straight back on the other band counts as a roam.
  await waitFor(`the timeline to show it on ${network.name}`, async () =>
    (await timeline.events()).some(
      ({ type, ssid }) =>
        ssid === network.name && ['connect', 'roam'].includes(type)
    )
  )
  return watchTimeline(check)
}

/** The same, but saves the time if the station is there already. */
export async function stayAndWatch(check, network) {
  const { connected, bssid } = await check.station.status()
  const client = await check.site.client()
  const isThere =
    connected &&
    client?.online &&
    client.ssid === network.name &&
    bssid === (await wayInto(check, network)).bssid
  return isThere ? watchTimeline(check) : joinAndWatch(check, network)
}

/** A scan can miss a network, so one that should be there must be heard in the same scan. */
export function waitUntilHeard(check, { on, off = [] }, withinS) {
  const { device, station } = check
  const names = (networks) => networks.map(({ name }) => name).join(' and ')
  return waitFor(
    `a scan with ${names(on)}${off.length ? `, without ${names(off)}` : ''}`,
    async () => {
      const running = await device.networks()
      const frequencies = station.frequencies.filter((usable) =>
        running.some(({ frequency }) => frequency === usable)
      )
      if (!frequencies.length) return false
      const heard = await station.scan(...frequencies)
      const isHeard = ({ name }) => heard.includes(name)
      return on.every(isHeard) && !off.some(isHeard)
    },
    withinS
  )
}
