// Replies recorded from real controllers. They are not part of this repository:
// RECORDED_SAMPLES names the folder that holds them.
import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { parseStations } from './parse/clients.js'
import { parseDevices } from './parse/devices.js'
import { parseOldLog } from './parse/events.js'
import { parseHealth } from './parse/health.js'
import { parseSettings, parseSites, parseSystem } from './parse/sites.js'
import { parseWlans } from './parse/wlans.js'
import { ok } from './testing/endpoints.js'
import { startImported } from './testing/imported.js'
import { ACCOUNT } from './testing/stand-in.js'

function registerTests(folder) {
  const read = (name) => JSON.parse(readFileSync(path.join(folder, name)))
  const files = readdirSync(folder).filter((name) => name.endsWith('.json'))
  const rowsOf = (prefix) =>
    files
      .filter((name) => name.startsWith(prefix))
      .flatMap((name) => read(name).data)

  test('recorded devices are read, with their radios, PoE and WAN ports', () => {
    const rows = rowsOf('stat-device')
    const devices = parseDevices(rows)
    assert.equal(devices.length, rows.filter(({ mac }) => mac).length)
    assert.doesNotMatch(JSON.stringify(devices), /REDACTED/)
    const model = (code) =>
      devices.find(({ identity }) => identity.model === code)

    const oldAp = model('U7PG2')
    assert.equal(oldAp.identity.abilities.wifi, '5')
    assert.deepEqual(
      oldAp.radios.map(({ channel }) => channel),
      [1, 44]
    )
    assert.equal(model('UAPA693').identity.abilities.wifi, '7')
    assert.equal(model('US16P150').poe.budgetW, 135)
    assert.ok(model('US16P150').poe.usedW > 0)
    assert.equal(model('US8').poe, null)
    assert.deepEqual(
      model('UGW3')
        .ports.slice(0, 2)
        .map(({ role }) => role),
      ['wan', 'lan']
    )
    assert.equal(model('UDMA6A8').uplinks[0].latencyMs, 33)
  })

  test('recorded clients are read from their own side, with signal in dBm', () => {
    const [wireless, wired] = parseStations(rowsOf('stat-sta'))
    const { band, rssiDbm, rxCounter, txCounter } = wireless
    assert.deepEqual(
      [band, rssiDbm, rxCounter, txCounter],
      ['5', -61, 52852089, 12867114]
    )
    assert.deepEqual(
      [wired.isWired, wired.name, wired.portIndex],
      [true, null, 3]
    )
  })

  test('recorded sites, settings, health, WLANs and events are read', () => {
    assert.ok(
      parseSites(rowsOf('self-sites')).every(({ key, name }) => key && name)
    )
    for (const row of rowsOf('stat-sysinfo')) {
      assert.match(parseSystem([row]).version, /^\d+\.\d+/)
    }
    assert.equal(parseSettings(rowsOf('rest-setting')).country, 'DE')
    for (const name of files.filter((file) => file.startsWith('stat-health'))) {
      assert.equal(parseHealth(read(name).data).condition, 'up')
    }
    const modes = parseWlans(rowsOf('rest-wlanconf'), []).map(
      (w) => w.fields.security
    )
    assert.deepEqual(modes.slice(0, 2), ['wpa2wpa3', 'wpa2'])
    assert.ok(modes.includes('open'))
    const messages = read('websocket-messages.json').flatMap(({ data }) => data)
    assert.deepEqual(
      parseOldLog(messages).map(({ kind }) => kind),
      ['joined', 'left']
    )
  })

  test('recorded replies make a whole site', async (t) => {
    const { list, controller } = await startImported(t, {
      before(unifi, clock) {
        const current = (row) => ({ ...row, last_seen: clock.now() / 1000 })
        unifi.intercept = ({ endpoint }) => {
          const rows = rowsOf(endpoint?.replace('/', '-'))
          return rows.length > 0 && ok(rows.map(current))
        }
      }
    })
    assert.equal((await controller()).status, 'online')
    const statuses = (await list('devices')).map(({ status }) => status)
    assert.deepEqual(statuses, Array(11).fill('online'))
    assert.equal((await list('clients?status=online')).length, 2)
    assert.equal((await list('ssids')).length, rowsOf('rest-wlanconf').length)
  })

  test('every recorded reply, given in the wrong place, is survived', async (t) => {
    const { unifi, poll, controller, list } = await startImported(t)
    for (const name of files) {
      unifi.intercept = ({ endpoint }) =>
        endpoint && endpoint !== 'stat/device' && [200, read(name)]
      await poll()
      assert.equal((await controller()).status, 'online', name)
    }
    assert.equal((await list('devices?status=online')).length, 4)
  })

  test('recorded errors are told apart', async (t) => {
    const kinds = []
    for (const { path: recordedAt, status, response } of read('errors.json')) {
      const { unifi, poll, controller } = await startImported(t, {
        credentials: ACCOUNT
      })
      const isLogin = recordedAt?.endsWith('/login')
      if (isLogin) unifi.tokens.clear()
      unifi.intercept = (request) =>
        (isLogin ? request.path === recordedAt : request.endpoint) && [
          status,
          response
        ]
      await poll()
      kinds.push((await controller()).problem.kind)
    }
    assert.deepEqual(kinds, [
      'credentials',
      'credentials',
      'refused',
      'throttled',
      'refused',
      'refused'
    ])
  })
}

const { RECORDED_SAMPLES } = process.env
if (RECORDED_SAMPLES) registerTests(path.join(RECORDED_SAMPLES, 'unifi'))
