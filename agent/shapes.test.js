// What the agent keeps of real devices' ubus output must parse as the whole of it does.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import vm from 'node:vm'
import {
  parseBoard,
  parseHardware
} from '#server/drivers/openwrt/parse/board.js'
import { parseInterfaces } from '#server/drivers/openwrt/parse/interfaces.js'
import { parseLinks, parsePoe } from '#server/drivers/openwrt/parse/ports.js'
import { parseStations } from '#server/drivers/openwrt/parse/stations.js'
import { parseRadios } from '#server/drivers/openwrt/parse/wireless.js'
import { PURE_FUNCTIONS } from './testing/ucode/language.js'

const shapes = vm.compileFunction(
  fs.readFileSync(new URL('ucode/shapes.uc', import.meta.url), 'utf8'),
  Object.keys(PURE_FUNCTIONS)
)(...Object.values(PURE_FUNCTIONS))

const kept = (value, shape) => JSON.stringify(shapes.pick(value, shapes[shape]))

test('a member that is not named stays on the device, whatever it is called', () => {
  const config = { ssid: 'Shop', key: 'hush', some_future_option: 'hush' }
  const radios = {
    radio0: { up: true, interfaces: [{ config, stations: [{ config }] }] }
  }

  assert.equal(
    kept(radios, 'wireless'),
    '{"radio0":{"up":true,"interfaces":[{"config":{"ssid":"Shop"}}]}}'
  )
})

const PARSERS = [
  ['system-board', 'board', parseBoard],
  ['board-json', 'hardware', parseHardware],
  ['wireless-status', 'wireless', (text) => parseRadios(text, new Map())],
  // The agent reports no IPv6 addresses, which change by the hour.
  [
    'interface-dump',
    'interfaces',
    (text) => parseInterfaces(text.replaceAll('ipv6-address', 'unsent'))
  ],
  ['get-clients', 'clients', (text) => parseStations(text, {})],
  ['device-status', 'devices', parseLinks],
  ['poe-info', 'poe', parsePoe]
]

if (process.env.RECORDED_SAMPLES) {
  const folder = path.join(process.env.RECORDED_SAMPLES, 'openwrt')
  for (const [prefix, shape, parse] of PARSERS) {
    test(`all that the server reads of a recorded ${prefix} is kept`, () => {
      const names = fs
        .readdirSync(folder)
        .filter((name) => name.startsWith(prefix))
      assert.ok(names.length > 0)
      for (const name of names) {
        const whole = fs.readFileSync(path.join(folder, name), 'utf8')
        assert.deepEqual(
          parse(kept(JSON.parse(whole), shape)),
          parse(whole),
          name
        )
      }
    })
  }
}
