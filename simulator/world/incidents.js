// What can be staged. Each starts now, and may go on as the world advances.
import { arrive, vanish } from './clients.js'
import { MINUTE, SECOND } from './time.js'
import { logNetwork, removeStation } from './wifi.js'

export { arrive as join, arrive as roam, leave } from './clients.js'
export { powerOff, powerOn, restart } from './networks.js'

const FADE_DBM = [-70, -76, -81, -84, -86, -87]
const FADE_STEP_MS = 10 * SECOND
const OUT_OF_RANGE_NOTICED_MS = 8 * SECOND

function repeat(world, { times, everyMs }, action) {
  for (let round = 0; round < times; round++) {
    const lateMs = round === 0 ? 0 : world.random.between(0, everyMs / 3)
    world.after(round * everyMs + lateMs, () => action(round))
  }
}

/** Falls asleep with a good signal, and is timed out five minutes later. */
export function goIdle(world, client) {
  vanish(world, client)
}

/** Disconnects, and the log gives no reason. */
export function dropUnexplained(world, client) {
  client.powered = false
  if (client.station) removeStation(world, client.station)
}

/** The signal sinks for a minute, and then the client is out of range. */
export function fadeOut(world, client, { backAfterMs } = {}) {
  FADE_DBM.forEach((dbm, step) =>
    world.after(step * FADE_STEP_MS, () => (client.forcedDbm = dbm))
  )
  world.after(FADE_DBM.length * FADE_STEP_MS, () => {
    client.forcedDbm = null
    vanish(world, client, OUT_OF_RANGE_NOTICED_MS)
    if (backAfterMs) world.after(backAfterMs, () => arrive(world, client))
  })
}

export function keepDropping(
  world,
  client,
  { times = 6, everyMs = 5 * MINUTE } = {}
) {
  repeat(world, { times, everyMs }, () =>
    fadeOut(world, client, { backAfterMs: 45 * SECOND })
  )
}

export function bounce(
  world,
  client,
  { between, times = 12, everyMs = 45 * SECOND }
) {
  repeat(world, { times, everyMs }, (round) =>
    arrive(world, client, { ap: between[round % between.length] })
  )
}

/** Tries to join with a wrong password, and gives up until it is joined again. */
export function tryWrongPassword(
  world,
  client,
  { times = 1, everyMs = 40 * SECOND, ...target } = {}
) {
  repeat(world, { times, everyMs }, () => {
    client.password = 'mistyped'
    arrive(world, client, target)
    client.password = null
    client.powered = false
  })
}

/** Radar on a 5 GHz channel makes the radio move, with its clients. */
export function changeChannel(world, device, { channel }) {
  const radio = device.radios.find(({ band }) => band === '5')
  radio.channel = channel
  for (const network of device.networks) {
    if (network.radio === radio) logNetwork(world, network, 'AP-CSA-FINISHED')
  }
}

function setWan(world, state, forMs) {
  world.wan.state = state
  if (forMs) world.after(forMs, () => restoreWan(world))
}

/** The modem still has a link, but nothing beyond it answers. */
export function failWan(world, { forMs } = {}) {
  setWan(world, 'down', forMs)
}

export function degradeWan(world, { forMs } = {}) {
  setWan(world, 'degraded', forMs)
}

export function restoreWan(world) {
  world.wan.state = 'up'
}

/** The site works as ever, but its reports wait on the devices. */
export function loseServer(world) {
  world.serverLost = true
}

export function regainServer(world) {
  world.serverLost = false
}
