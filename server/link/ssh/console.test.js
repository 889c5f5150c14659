import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import net from 'node:net'
import path from 'node:path'
import { describe, test } from 'node:test'
import { onlineDevice, station } from '#server/testing/equipment.js'
import { freePort } from '#server/testing/ports.js'
import { needsProgram } from '#server/testing/programs.js'
import { startHardwareKey } from './testing/hardware-key.js'
import { startWithKeys } from './testing/linked.js'
import { describeKey, sshHome } from './testing/ssh-client.js'

async function startConsole(t, options) {
  const home = sshHome(t)
  const linked = await startWithKeys(t, options)
  const key = home.newKey()
  const added = await linked.addKey(key.line, 'Laptop')
  const { port } = added
  const ssh = (command, flags) => home.run(port, key, command, flags)
  const openTerminal = async (own = key) => {
    const session = home.open(port, own, { flags: ['-tt'] })
    await session.shows(/sitewave> /)
    return session
  }
  return { ...linked, home, key, added, port, ssh, openTerminal }
}

const auditOf = async (person, action) =>
  (await person.get(`/audit?action=${action}&sort=at`)).items

describe('the SSH console', needsProgram('ssh', 'ssh-keygen'), () => {
  test('shows and restarts what is linked, and nothing else', async (t) => {
    const { ssh, onSite, operator, owner, there, here, run, added } =
      await startConsole(t)
    const own = await operator.addSite({ name: 'Home' })
    await onlineDevice(onSite, operator, own, { hostname: 'home-ap' })
    const device = (await there.list('/devices')).find(
      ({ type }) => type === 'ap'
    )

    assert.match((await ssh('status')).output, /Sites +1, /)
    assert.match((await ssh('sites')).output, /^SITE.*\nWarehouse +up .*\n$/)
    assert.match((await ssh('devices WARE')).output, new RegExp(device.serial))
    const { output: devices } = await ssh('devices')
    assert.match(devices, new RegExp(`${device.serial} +online`))
    assert.doesNotMatch(devices, /home-ap/)
    for (const command of [
      'devices Home',
      'restart home-ap',
      'restart 00005E005301'
    ]) {
      const { status, output } = await ssh(command)
      assert.deepEqual([status, /^No linked site/.test(output)], [1, true])
    }

    assert.equal((await ssh(`restart "${device.name}"`)).status, 0)
    await run(180)
    assert.match((await ssh('events')).output, /Laptop \(SSH\)/)
    const restarts = await here.list('/events?type=restart')
    assert.deepEqual(
      restarts.map(({ apName }) => apName),
      [device.name]
    )

    const [restart] = await auditOf(operator, 'device.restart')
    assert.equal(restart.actorName, 'Laptop (SSH)')
    assert.deepEqual(restart.detail, {
      fingerprint: added.fingerprint,
      address: '127.0.0.1'
    })
    const [signIn, first] = await auditOf(operator, 'sshConsole')
    assert.deepEqual(
      [signIn.action, first.target],
      ['sshConsole.signIn', 'status']
    )

    await run(0)
    await run(0)
    const told = async (person) =>
      (await auditOf(person, 'sshConsole')).map(({ actorName, target }) => [
        actorName,
        target
      ])
    assert.deepEqual(await told(owner), await told(operator))
  })

  test('is no shell, and forwards nothing', async (t) => {
    const { ssh, onSite, operator } = await startConsole(t)
    for (const command of [
      'sh',
      'backup',
      'restore',
      'pair',
      'reset-password hunter2',
      'status; id'
    ]) {
      const { status, output } = await ssh(command)
      assert.deepEqual([status, /not a shell/.test(output)], [127, true])
    }
    const refusals = await auditOf(operator, 'sshConsole.refuse')
    assert.equal(refusals.length, 6)
    assert.doesNotMatch(JSON.stringify(refusals), /hunter2/)

    const web = `127.0.0.1:${onSite.settings.port}`
    assert.match((await ssh(null, ['-W', web])).output, /forwarding failed/)
    const reverse = [
      '-N',
      '-o',
      'ExitOnForwardFailure=yes',
      '-R',
      `${await freePort()}:${web}`
    ]
    assert.match((await ssh(null, reverse)).output, /forwarding failed/)
    assert.match((await ssh('sftp', ['-s'])).output, /subsystem request failed/)
  })

  test("a device's text cannot steer the terminal", async (t) => {
    const hostile = 'x\x1b]0;title\x07\x9b2J\r\n\u202ey'
    let device
    const { ssh, clock } = await startConsole(t, {
      async before({ onSite, operator, simulated }) {
        const identity = { hostname: hostile, model: hostile }
        device = await onlineDevice(onSite, operator, simulated, identity)
      }
    })
    clock.advance(10_000)
    await device.report({
      stations: [station('00:00:5e:00:53:77', { ssid: hostile })]
    })
    assert.match((await ssh('clients')).output, /00:00:5e:00:53:77 .* -55 dBm/)
    for (const command of [
      'devices',
      'clients',
      'events',
      'restart 00005E005301'
    ]) {
      const { output } = await ssh(command)
      assert.match(output, /x\?\]0;title/, command)
      assert.doesNotMatch(output.replaceAll('\n', ''), /[\p{Cc}\u202e]/u)
    }
  })

  test('takes each type of key, and only from its holder', async (t) => {
    const { home, port, addKey } = await startConsole(t)
    const hardware = (kind) =>
      startHardwareKey(t, kind, path.join(home.folder, kind))
    const rsa = home.newKey('-t', 'rsa', '-b', '2048')
    const token = await hardware('ed25519')
    const keys = [
      rsa,
      ...['256', '384', '521'].map((bits) =>
        home.newKey('-t', 'ecdsa', '-b', bits)
      ),
      token,
      await hardware('ecdsa')
    ]
    const isDenied = async (key, flags) =>
      /Permission denied \(publickey\)/.test(
        (await home.run(port, key, 'help', flags)).output
      )

    for (const key of keys) {
      assert.ok(await isDenied(key), key.line)
      await addKey(key.line)
      const { status, output } = await home.run(port, key, 'help')
      assert.equal(status, 0, key.line + output)
    }
    assert.ok(await isDenied(rsa, ['-o', 'PubkeyAcceptedAlgorithms=ssh-rsa']))
    token.isTouched = false
    assert.ok(await isDenied(token))
    Object.assign(token, { isTouched: true, isForged: true })
    assert.ok(await isDenied(token))
  })

  test('has a prompt with completion, and reads piped commands', async (t) => {
    const { home, port, key, openTerminal } = await startConsole(t)
    const terminal = await openTerminal()
    terminal.input.write('nonsense\x03\x1asit')
    await terminal.shows(/sit$/)
    terminal.input.write('\t')
    await terminal.shows(/sites$/)
    terminal.input.write('\r')
    await terminal.shows(/Warehouse.*\r\n/)
    terminal.input.write('exit\r')
    assert.equal((await terminal.ended).status, 0)

    const piped = home.open(port, key)
    piped.input.end('sites\n\nstatus\n')
    const { status, output } = await piped.ended
    assert.equal(status, 0)
    assert.match(output, /^SITE[^]*Clients +\d+ online\n$/)

    const flood = home.open(port, key)
    flood.input.write('x'.repeat(5000))
    assert.match((await flood.ended).output, /too long/)
  })

  test("removal ends that key's sessions, and the last one closes the port", async (t) => {
    const { home, added, ssh, addKey, removeKey, openTerminal } =
      await startConsole(t)
    const otherKey = home.newKey()
    const other = await addKey(otherKey.line)
    const [mine, theirs] = [await openTerminal(), await openTerminal(otherKey)]

    await removeKey(added)
    assert.match((await mine.ended).output, /Your key was removed/)
    assert.match((await ssh('status')).output, /Permission denied/)
    theirs.input.write('sites\r')
    await theirs.shows(/Warehouse/)

    await removeKey(other)
    await theirs.ended
    assert.match((await ssh('status')).output, /Connection refused/)
  })

  test('keeps its host key, sealed, over a restart, and closes on unlinking', async (t) => {
    const { home, port, ssh, onSite, operator, readConsole, openTerminal } =
      await startConsole(t)
    await ssh('status')
    const { hostFingerprint, keys } = await readConsole()
    assert.equal(
      describeKey(readFileSync(home.knownHosts)).fingerprint,
      hostFingerprint
    )
    assert.ok(keys[0].lastUsedAt)
    const stored = JSON.stringify(await onSite.services.db('server_values'))
    assert.doesNotMatch(stored, /PRIVATE KEY/)

    await onSite.stop()
    const squatter = net.createServer().listen(port, '127.0.0.1')
    await once(squatter, 'listening')
    await onSite.start({ sshPort: port, logLevel: 'silent' })
    assert.equal((await readConsole()).fault, 'inUse')
    await once(squatter.close(), 'close')
    assert.equal((await readConsole()).fault, null)

    const terminal = await openTerminal()
    await operator.delete('/server/link')
    await terminal.ended
    assert.match((await ssh('status')).output, /Connection refused/)
  })
})
