// hostapd logs recorded on other people's devices, from the folder that RECORDED_SAMPLES names.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { readLog } from '#server/drivers/openwrt/parse/log.js'
import { timedLines } from '#server/drivers/openwrt/testing/log-files.js'
import { START, useWorld } from '#server/history/live/testing/site.js'

const folder = process.env.RECORDED_SAMPLES

/** Plays a log, a line to a report, with each radio as an access point of its own. */
async function replay(world, file) {
  const lines = timedLines(
    readFileSync(path.join(folder, 'openwrt', file), 'utf8')
  )
  const site = await world.addSite()
  const aps = {}
  let recent = []
  for (const [index, { at, text }] of lines.entries()) {
    const line = { at: START + at - lines[0].at, text }
    const log = readLog([line], recent)
    recent = log.recent
    for (const { ifname, sent, ...event } of log.events) {
      const name = ifname.split('-')[0]
      const ssid = ifname.endsWith('-1') ? 'Second' : 'First'
      aps[name] ??= await site.add(name)
      await aps[name].report((line.at - START + index + 1) / 1000, {
        stations: null,
        events: [{ ...event, band: '5', ssid }]
      })
    }
  }
  const types = 'type=connect,roam,disconnect,failedJoin'
  return site.events(site.path, types)
}

const story = (events) =>
  events.map(({ type, apName, cause }) =>
    [type, apName, cause?.code].join(' ').trim()
  )

if (folder) {
  const world = useWorld()

  test('a recorded wrong password is one failed join, with its log line', async () => {
    const events = await replay(world, 'logread.wrong-password.23.05.txt')
    assert.deepEqual(story(events), ['failedJoin phy0 wrongPassword'])
    assert.match(events[0].cause.evidence[0], /POSSIBLE-PSK-MISMATCH/)
  })

  test('a recorded departure is no idle timeout, despite the clean-up line', async () => {
    const file = 'logread.client-leaves.rt-ac42u.2023.txt'
    assert.deepEqual(story(await replay(world, file)), [
      'disconnect wlan0 leftNormally'
    ])
  })

  test('a recorded fast transition is one join', async () => {
    const file = 'logread.fast-roam-debug.2024.txt'
    assert.deepEqual(story(await replay(world, file)), ['connect phy1'])
  })

  test("a recorded roam ignores the old access point's late goodbye", async () => {
    const file = 'emulated/logread-t.connect-roam-wrong-password.txt'
    assert.deepEqual(story(await replay(world, file)), [
      'connect wlan0',
      'roam wlan1',
      'disconnect wlan1 unknown',
      'failedJoin wlan0 wrongPassword'
    ])
  })

  test('recorded drops with no logged reason are called unknown', async () => {
    const file = 'emulated/hostapd-2.10.connect-roam-deny.txt'
    assert.deepEqual(story(await replay(world, file)), [
      'connect wlan0',
      'roam wlan1',
      // It was back on the third radio within three seconds.
      'roam wlan2',
      'disconnect wlan2 unknown',
      'failedJoin wlan0 wrongPassword',
      'connect wlan0',
      'disconnect wlan0 unknown'
    ])
  })
}
