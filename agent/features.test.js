// One feature's failure must neither hold back the others nor take away what it had.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { needsProgram } from '#server/testing/programs.js'
import { adoptedDevice, advanceUntil, ssidsOnAir } from './testing/site.js'

async function routerSite(t) {
  const setting = await adoptedDevice(t, { router: true })
  const { device, owner, site } = setting
  const read = async (feature) =>
    (await owner.get(`${site}/router-deployment?feature=${feature}`)).devices[0]
  async function settled(progress) {
    const isOver = async () => (await progress()).state !== 'deploying'
    await advanceUntil(device, isOver, 120)
    return progress()
  }
  return {
    ...setting,
    settled,
    recovered: (feature) =>
      advanceUntil(
        device,
        async () => (await read(feature)).state === 'applied',
        120
      ),
    outcome: (feature) => settled(() => read(feature)),
    blockPort: (dstPort) =>
      owner.post(`${site}/firewall-rules`, {
        action: 'block',
        direction: 'out',
        dstPort
      }),
    addTunnel: (peer, subnet) =>
      owner.post(`${site}/vpn-tunnels`, {
        peer,
        psk: 'a shared secret',
        remoteSubnets: [subnet]
      }),
    blockedPorts: (zone) =>
      Object.values(device.uci('firewall'))
        .filter(({ src, target }) => src === zone && target === 'REJECT')
        .flatMap(({ dest_port }) => dest_port)
  }
}

describe('features', needsProgram('busybox'), () => {
  it('a rule that fw4 skips leaves the earlier rules in force, over a new VLAN too', async (t) => {
    const setting = await routerSite(t)
    const { device, owner, deploy, settled, outcome } = setting
    const { blockPort, blockedPorts, addTunnel } = setting
    await blockPort(554)
    assert.equal((await outcome('firewall')).state, 'applied')

    device.faults.firewallWarnings.sitewave_rule2_0 = 'is invalid'
    const rule = await blockPort(25)
    const { progress } = await deploy({ vlanId: 20, bands: ['5'] })
    await addTunnel('203.0.113.9', '10.20.0.0/24')

    assert.equal((await settled(progress)).state, 'applied')
    assert.match((await outcome('firewall')).reason, /refused a rule: is inv/)
    assert.match((await outcome('vpn')).reason, /waits for the firewall rules/)
    assert.deepEqual(ssidsOnAir(device), ['Shop'])
    const { name, network } = device.uci('firewall').sitewave_vlans
    assert.deepEqual(network, [device.networks()[0].network])
    assert.deepEqual(['lan', name].map(blockedPorts), [['554'], ['554']])

    await owner.delete(`/firewall-rules/${rule.id}`)
    assert.equal((await outcome('vpn')).state, 'applied')
    assert.deepEqual(device.errors, [])
  })

  it('a rule that a power cut undid comes back by itself', async (t) => {
    const { device, recovered, blockPort, blockedPorts } = await routerSite(t)
    await blockPort(554)
    await advanceUntil(device, () => blockedPorts('lan').length > 0)
    await device.reboot()

    await recovered('firewall')
    assert.deepEqual(blockedPorts('lan'), ['554'])
    assert.deepEqual(device.errors, [])
  })

  it('a failure is logged once, and tried again when the device restarts', async (t) => {
    const {
      device,
      owner,
      item,
      deploy,
      settled,
      outcome,
      recovered,
      blockPort
    } = await routerSite(t)
    device.faults.firewallWarnings.sitewave_rule1_0 = 'is invalid'
    await blockPort(554)
    assert.match((await outcome('firewall')).reason, /Restart the device/)

    device.faults.firewallWarnings = {}
    assert.equal((await settled((await deploy()).progress)).state, 'applied')
    assert.equal((await outcome('firewall')).state, 'failed')
    const { items } = await owner.get(`${item}/events?range=24h&type=deploy`)
    const failures = items.filter(({ detail }) => /refused/.test(detail))
    assert.equal(failures.length, 1)

    await device.reboot()
    await recovered('firewall')
  })

  it('a file that cannot be downloaded holds back no other feature', async (t) => {
    const { device, deploy, settled, outcome, addTunnel } = await routerSite(t)
    device.faults.rewriteAnswer = (path, text) =>
      path === '/agent/file' ? 'cut short' : text
    await addTunnel('203.0.113.9', '10.20.0.0/24')
    const { progress } = await deploy()

    assert.equal((await settled(progress)).state, 'applied')
    assert.match((await outcome('vpn')).reason, /could not download/)
  })

  it("a VLAN's SSID stays off without its zone, and rules apply all the same", async (t) => {
    const { device, deploy, settled, outcome, blockPort, blockedPorts } =
      await routerSite(t)
    device.faults.firewallWarnings.sitewave_vlans_forwarding = 'is invalid'
    const { progress } = await deploy({ vlanId: 20 })
    await blockPort(554)

    assert.match((await settled(progress)).reason, /refused a rule/)
    assert.equal((await outcome('firewall')).state, 'applied')
    assert.deepEqual(blockedPorts('lan'), ['554'])
    assert.equal(device.everBroadcast.size, 0)
  })

  it('a tunnel that cannot be written leaves the others guarded, and Wi-Fi deploys', async (t) => {
    const { device, owner, item, deploy, settled, outcome, addTunnel } =
      await routerSite(t)
    await addTunnel('203.0.113.9', '10.20.0.0/24')
    await outcome('vpn')
    await addTunnel('203.0.113.10', '192.168.1.0/24')
    const { progress } = await deploy()

    assert.equal((await settled(progress)).state, 'applied')
    assert.match((await outcome('vpn')).reason, /one of its own networks/)
    assert.match((await owner.get(item)).configFailure, /its own networks/)
    await device.reboot()
    assert.match(
      device.files.read(device.uci('firewall').sitewave_tunnels.path),
      /10\.20\.0\.0\/24.* ipsec missing drop/
    )
  })
})
