import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { startTestServer } from '#server/testing/server.js'
import {
  adoptedDevice,
  LAPTOP,
  PHONE,
  sentTexts,
  settingsOf,
  ssidsOnAir
} from './testing/site.js'

const KEYS = '/etc/dropbear/authorized_keys'

const router = (t) => adoptedDevice(t, { router: true, ownNetwork: true })

const placedFiles = ({ files }) =>
  files.list('/tmp/sitewave-files').map(files.read).join('')

/** Puts a configuration of our own making in the next reply. */
async function send(device, token, parts) {
  device.faults.rewriteAnswer = (path, text) => {
    device.faults.rewriteAnswer = null
    return text.replace('@end', `@config ${token}\n${parts}\n@end`)
  }
  await device.advance(12)
}

async function filterPhone({ device, owner, site }, blockedDomains) {
  device.join(PHONE)
  await device.advance(12)
  const { id } = await owner.post(`${site}/filters`, {
    name: 'Kids',
    blockedDomains
  })
  await owner.put(`${site}/clients/${PHONE}`, { filterProfileId: id })
  await device.advance(45)
  return `/filters/${id}`
}

describe('a router', needsProgram('busybox'), () => {
  it('routes a VLAN, and is as it was once the network has gone', async (t) => {
    const { device, owner, deploy } = await router(t)
    const packages = () => [
      settingsOf(device),
      device.uci('dhcp'),
      device.uci('firewall')
    ]
    const before = packages()

    const { path, progress } = await deploy({ vlanId: 20, bands: ['2.4'] })
    await device.advance(45)
    assert.equal((await progress()).state, 'applied')
    const network = device.uci('network')
    assert.equal(network.lan.device, 'br-lan.1')
    assert.deepEqual(network.sitewave_vlan20.ports, ['lan1:t', 'lan2:t'])
    assert.equal(
      device.uci('dhcp').sitewave_v20.interface,
      device.networks().at(-1).network
    )

    await owner.delete(path)
    await device.advance(45)
    assert.deepEqual(packages(), before)
    assert.deepEqual(device.errors, [])
  })

  it('fails a change of which fw4 would skip a part', async (t) => {
    const { device, deploy } = await router(t)
    const before = device.uci('firewall')
    device.faults.firewallWarnings = {
      [Object.keys(before)[0]]: 'has no target',
      sitewave_vlans_rule: "(DNS) option 'src' is invalid"
    }

    const { progress } = await deploy({ vlanId: 20 })
    await device.advance(22)

    assert.match(
      (await progress()).reason,
      /^The firewall refused a rule: \(DNS\) option 'src' is invalid/
    )
    assert.deepEqual(device.uci('firewall'), before)
    assert.equal(device.everBroadcast.has('Shop'), false)
  })

  it('fetches a domain list, keeps it over a power cut, and reloads it when it changes', async (t) => {
    const setting = await router(t)
    const { device, owner } = setting
    const filter = await filterPhone(setting, ['games.example'])
    device.faults.uplink = 'down'
    await device.reboot()
    assert.match(placedFiles(device), /games\.example/)

    device.faults.uplink = 'up'
    device.serviceCalls.length = 0
    await owner.put(filter, { blockedDomains: ['video.example'] })
    await device.advance(22)

    assert.match(placedFiles(device), /video\.example/)
    assert.deepEqual(device.serviceCalls, ['dnsmasq reload'])
    assert.equal(device.files.list('/etc/sitewave/store').length, 1)
    assert.deepEqual(device.errors, [])
  })

  /** A profile with a typed domain, a built-in category, and 400 kB of an added list. */
  async function largeFilter(t, freeFlashKb) {
    const setting = await router(t)
    const { device, owner, site } = setting
    device.faults.freeFlashKb = freeFlashKb
    const filter = await filterPhone(setting, ['typed.example'])
    const domains = Array.from(
      { length: 20_000 },
      (_, index) =>
        `${createHash('md5').update(String(index)).digest('hex')}.example`
    )
    await owner.post(`${site}/category-lists`, {
      name: 'hosts',
      category: 'ads',
      text: domains.join('\n')
    })
    await owner.put(filter, { categories: ['ads'] })
    await device.advance(45)
    return {
      device,
      gaps: async () =>
        (await owner.get(filter)).listGaps.map(({ gap }) => gap),
      enforced: () =>
        ['typed.example', 'doubleclick.net', domains.at(-1)].map((domain) =>
          placedFiles(device).includes(`server=/${domain}/`)
        )
    }
  }

  it('keeps a large list over a restart without the server, where the flash has room', async (t) => {
    const { device, gaps, enforced } = await largeFilter(t, 8000)
    device.faults.uplink = 'down'
    await device.reboot()

    assert.deepEqual(enforced(), [true, true, true])
    assert.deepEqual(await gaps(), [])
  })

  it('keeps all but a list that has no room, and says so', async (t) => {
    const { device, gaps, enforced } = await largeFilter(t, 700)
    assert.deepEqual(await gaps(), ['unsaved'])

    device.faults.rewriteAnswer = (path, text) =>
      path === '/agent/file' ? 'cut short' : text
    await device.reboot()
    assert.deepEqual(enforced(), [true, true, false])
    await device.advance(22)
    assert.deepEqual(await gaps(), ['missing'])

    device.faults.rewriteAnswer = null
    await device.advance(22)
    assert.deepEqual(enforced(), [true, true, true])
    assert.deepEqual(await gaps(), ['unsaved'])
    assert.deepEqual(device.errors, [])
  })

  it("keeps a site's blocks, schedules and filters until another's configuration replaces them", async (t) => {
    const setting = await router(t)
    const { device, owner, site, deploy, clock } = setting
    await filterPhone(setting, ['games.example'])
    device.join(LAPTOP)
    const { id: scheduleProfileId } = await owner.post(`${site}/schedules`, {
      name: 'Night',
      blocks: [{ day: 2, start: '22:00', end: '23:00' }]
    })
    await deploy({ bands: ['5'], scheduleProfileId })
    await device.advance(45)
    await owner.put(`${site}/clients/${LAPTOP}`, { blocked: true })
    await device.advance(12)
    const restrictions = () => [
      device.join(LAPTOP),
      placedFiles(device).includes('games.example'),
      ssidsOnAir(device)
    ]

    const other = `/sites/${(await owner.addSite({ name: 'Other' })).id}`
    await device.run((await owner.post(`${other}/enrolment`, {})).installLine)
    clock.set(Date.parse('2027-01-05T22:00+01:00'))
    await device.reboot()
    await device.advance(45)
    assert.deepEqual(restrictions(), [false, true, ['Back office']])

    await owner.post(`${other}/devices`, { serial: device.serial })
    await device.advance(60)
    assert.deepEqual(restrictions(), [true, false, ['Back office']])
    assert.deepEqual(device.errors, [])
  })

  it("adds and removes SSH keys beside the owner's own", async (t) => {
    const { device } = await router(t)
    device.files.write(KEYS, 'ssh-ed25519 AAAA own')

    await send(device, 1, '@uci\n@keys\nssh-ed25519 BBBB laptop')
    assert.equal(
      device.files.read(KEYS),
      'ssh-ed25519 AAAA own\nssh-ed25519 BBBB laptop #sitewave\n'
    )

    await device.run('sitewave uninstall')
    assert.equal(device.files.read(KEYS), 'ssh-ed25519 AAAA own\n')
  })

  it('restarts strongSwan for a new tunnel, and reports its state', async (t) => {
    const { device } = await router(t)
    device.install('swanctl')
    device.faults.tunnelStatus = [
      'sitewave_1: #4, ESTABLISHED, IKEv2, 9c1e_i* 77ab_r',
      "  local  '192.0.2.1' @ 192.0.2.1[4500]",
      '  sitewave_1_nets: #7, reqid 1, INSTALLED, TUNNEL, ESP:AES_CBC-256'
    ].join('\n')

    await send(
      device,
      1,
      "@uci\nset ipsec.sitewave_1=remote\nset ipsec.sitewave_1.pre_shared_key='hush'"
    )
    await device.advance(12)

    assert.deepEqual(device.serviceCalls, ['swanctl restart'])
    const sent = sentTexts(device).join('')
    assert.match(
      sent,
      /^@tunnels\nsitewave_1 ESTABLISHED\nsitewave_1_nets INSTALLED\n@/m
    )
    assert.doesNotMatch(sent, /hush/)
  })

  it('moves to a new address only once the server answers there', async (t) => {
    const { device, server } = await router(t)
    const address = () =>
      device.files.read('/etc/sitewave/server').split(' ')[0]
    const old = address()
    const { settings, urls } = server.services
    async function advertise(url) {
      settings.deviceUrl = urls.device = url
      await device.reboot()
      await device.advance(22)
    }

    const stranger = await startTestServer()
    t.after(() => stranger.close())
    await advertise(stranger.services.urls.device)
    assert.equal(address(), old)

    const moved = old.replace('127.0.0.1', 'localhost')
    await advertise(moved)
    assert.equal(address(), moved)
    assert.notEqual(moved, old)
  })
})
