import assert from 'node:assert/strict'
import { DAY, MINUTE, SECOND } from '#rules/time.js'
import { joinAndWatch, stayAndWatch, waitUntilHeard } from '../networks.js'
import { typesOf } from '../timeline.js'
import { waitFor, waitUntilTime } from '../wait.js'

// The device fetches a schedule with its next report.
const LEAD_MS = 20 * SECOND
// It looks at the time every 10 s, and a slow board takes 15 s to reload.
const LATEST_SWITCH_S = 40
// The device knows the server's time to a second or two.
const EARLIEST_SWITCH_S = -3
// Enough for a station to miss the beacons, if it missed the goodbye.
const NOTICED_WITHIN_S = 15

const clockTime = (time) => new Date(time).toISOString().slice(11, 16)

/** Switches networks off for the next whole minute in reach, and resolves with its two ends. */
async function scheduleOneMinute({ site }, networks) {
  const from = Math.ceil((Date.now() + LEAD_MS) / MINUTE) * MINUTE
  const to = from + MINUTE
  const { id } = await site.api.post(`${site.path}/schedules`, {
    name: `Minute ${clockTime(from)}`,
    blocks: [
      {
        day: new Date(from).getUTCDay(),
        start: clockTime(from),
        end: to % DAY === 0 ? '24:00' : clockTime(to)
      }
    ]
  })
  for (const { path } of networks) {
    await site.api.put(path, { scheduleProfileId: id })
  }
  return { from, to }
}

export const scheduleOthers = {
  name: 'schedule-others',
  title: 'a WPA3 station stays on while the networks before and after switch',
  async run(check) {
    const { station, site } = check
    const { oldest, main, next, spare } = check.networks
    const timeline = await stayAndWatch(check, main)
    const dropsBefore = await station.drops()
    const { from, to } = await scheduleOneMinute(check, [oldest, next])

    await waitUntilTime(from)
    const off = [oldest, next]
    await waitUntilHeard(check, { on: [main, spare], off }, LATEST_SWITCH_S)
    await waitUntilTime(to)
    await waitUntilHeard(check, { on: [oldest, next] }, LATEST_SWITCH_S)

    await site.catchUp()
    assert.deepEqual(await station.drops(), dropsBefore)
    await station.ping()
    assert.deepEqual(typesOf(await timeline.events()), [])
  }
}

export const schedule = {
  name: 'schedule',
  title: 'its own network goes off on the minute, says why, and comes back',
  async run(check) {
    const { station } = check
    const { main, spare } = check.networks
    const timeline = await stayAndWatch(check, main)
    const { from, to } = await scheduleOneMinute(check, [main])

    await waitUntilTime(from)
    const { at } = await timeline.expect('disconnect', main, 'schedule')
    const lateS = (Date.parse(at) - from) / SECOND
    assert.ok(
      lateS >= EARLIEST_SWITCH_S && lateS <= LATEST_SWITCH_S,
      `It was dropped ${lateS} s after the minute`
    )
    // A client that is not told stays on a dead network, and looks for no other.
    await waitFor(
      'the station to notice that its network is gone',
      async () => !(await station.status()).connected,
      NOTICED_WITHIN_S
    )
    await station.stop()
    await waitUntilHeard(check, { on: [spare], off: [main] }, LATEST_SWITCH_S)

    await waitUntilTime(to)
    await waitUntilHeard(check, { on: [main] }, LATEST_SWITCH_S)
    await joinAndWatch(check, main)
    await station.ping()
  }
}
