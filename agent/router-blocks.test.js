import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { fileURLToPath } from 'node:url'
import {
  INTERNET,
  LAB_PROGRAMS,
  startLab
} from '#server/drivers/openwrt/testing/lab.js'
import { needsProgram } from '#server/testing/programs.js'
import { adoptedDevice, advanceUntil, LAPTOP, PHONE } from './testing/site.js'

async function routerWithLaptop(t) {
  const setting = await adoptedDevice(t, { router: true })
  const { device, owner, site } = setting
  const client = `${site}/clients/${LAPTOP}`
  device.plugIn({ mac: LAPTOP, ip: '192.168.1.9', name: 'pc', port: 'lan2' })
  const isKnown = async () =>
    (await owner.request('GET', client)).status === 200
  await advanceUntil(device, isKnown, 120)
  return {
    ...setting,
    client,
    isCut: () => [LAPTOP, '192.168.1.9'].every(device.nft.mentions),
    outcome: async (feature) =>
      (await owner.get(`${site}/router-deployment?feature=${feature}`))
        .devices[0]
  }
}

describe('a client on a cable', needsProgram('busybox'), () => {
  it("is off by the site's clock without the server, and its timeline says why", async (t) => {
    const { device, owner, site, server, clock, client, isCut } =
      await routerWithLaptop(t)
    await owner.put(site, { timezone: 'Asia/Tokyo' })
    const { id } = await owner.post(`${site}/schedules`, {
      name: 'Night',
      blocks: [{ day: 2, start: '22:00', end: '23:00' }]
    })
    await owner.put(client, { scheduleProfileId: id })
    await device.advance(22)
    device.faults.uplink = 'down'

    const states = []
    for (const time of ['21:59:40', '22:00:00', '22:59:40', '23:00:00']) {
      clock.set(Date.parse(`2027-01-05T${time}+09:00`))
      await device.advance(11)
      states.push(isCut())
    }
    assert.deepEqual(states, [false, true, true, false])

    await server.services.jobs.run('schedules.log')
    const { items } = await owner.get(
      `${client}/events?range=24h&type=scheduledOff`
    )
    assert.deepEqual(
      items.map(({ at, detail }) => [at, detail]),
      [['2027-01-05T13:00:00.000Z', 'Schedule Night']]
    )
    assert.deepEqual(device.errors, [])
  })

  it('stays blocked over a restart, until it is unblocked or the agent goes', async (t) => {
    const { device, owner, client, isCut } = await routerWithLaptop(t)
    async function block(blocked) {
      await owner.put(client, { blocked })
      await device.advance(12)
      assert.equal(isCut(), blocked)
    }
    await block(true)
    await block(false)
    await block(true)

    device.faults.uplink = 'down'
    await device.reboot()
    await device.advance(1)
    assert.equal(isCut(), true)

    await device.run('sitewave uninstall')
    assert.equal(isCut(), false)
    assert.deepEqual(device.errors, [])
  })

  it('loses its offloaded connections through one reload of the firewall', async (t) => {
    const { device, owner, client } = await routerWithLaptop(t)
    device.faults.offloading = true
    await owner.put(client, { blocked: true })
    await device.advance(45)
    assert.deepEqual(device.serviceCalls, ['fw4 reload'])
  })

  it('is blocked though the flash is full, and the list is sent once', async (t) => {
    const { device, owner, client, isCut, outcome } = await routerWithLaptop(t)
    device.faults.fullFlash = true
    await owner.put(client, { blocked: true })
    await device.advance(22)
    assert.equal(isCut(), true)
    assert.equal((await outcome('blocks')).state, 'applied')
  })

  it('is not called blocked while nft refuses', async (t) => {
    const { device, owner, client, isCut, outcome } = await routerWithLaptop(t)
    device.faults.nftError = 'Error: Could not process rule: No space'
    await owner.put(client, { blocked: true })
    await device.advance(22)
    for (const feature of ['blocks', 'schedules']) {
      assert.match((await outcome(feature)).reason, /on a cable: .*No space$/)
    }
    assert.equal((await outcome('firewall')).state, 'applied')

    device.faults.nftError = ''
    await device.advance(22)
    assert.equal(isCut(), true)
    assert.equal((await outcome('blocks')).state, 'applied')
  })
})

// As fw4 has it: open connections are accepted before any rule.
const FIREWALL = `table inet fw4 {
  chain forward {
    type filter hook forward priority filter; policy drop;
    ct state established,related accept
    iifname "br-lan" accept
    udp dport 7 accept
  }
}`

const AGENT = fileURLToPath(new URL('.', import.meta.url))

// One turn of the agent, with a MAC that is blocked and one that is in its downtime.
const ENFORCE = `cd "$1"; for part in bans router-blocks downtime report; do . ./$part.sh; done
  RAM=/run FLASH=/run NOW=0
  has_program() { :; }; run_ucode() { :; }; config_part() { :; }
  printf 'token\\n%s\\n' "$2" >/run/bans
  echo "\${3:+client $3}" >/run/off
  refresh_bans`

async function routerLab(t) {
  const lab = await startLab(t)
  const internet = await lab.connectInternet()
  const phone = await lab.plugIn(PHONE)
  lab.run(['nft', FIREWALL])
  const cut = (blocked, resting) =>
    lab.run(['busybox', 'ash', '-c', ENFORCE, 'ash', AGENT, blocked, resting])
  return { lab, internet, phone, cut }
}

/** Opens connections. The function that it returns says a word over each. */
async function connect(host, protocols, addresses) {
  const numbers = []
  for (const protocol of protocols) {
    for (const address of addresses) {
      numbers.push(await host.call('open', protocol, address))
    }
  }
  return async () => {
    const outcomes = []
    for (const one of numbers) outcomes.push(await host.call('say', one))
    return outcomes
  }
}

const BOTH = ['tcp', 'udp']
const answered = (count) => Array(count).fill('answered')

describe('real packets', needsProgram('busybox', ...LAB_PROGRAMS), () => {
  it('go on for others when the gateway is banned, or a banned client takes its address', async (t) => {
    const { lab, internet, phone, cut } = await routerLab(t)
    const ip = (command) => lab.run(['ip', ...command.split(' ')])
    const fromPhone = await connect(phone, BOTH, INTERNET)

    for (const address of INTERNET) {
      ip(`neigh add ${address} dev br-lan lladdr ${LAPTOP}`)
    }
    cut(LAPTOP, '')
    assert.deepEqual(await fromPhone(), answered(4))

    ip(`route add default via ${INTERNET[0]}`)
    cut(internet.mac, LAPTOP)
    assert.deepEqual(await fromPhone(), answered(4))
    assert.match(lab.run(['nft', 'list ruleset']), new RegExp(LAPTOP))
  })

  it('stop for one client, on open connections too, both ways and in both families', async (t) => {
    const { lab, internet, phone, cut } = await routerLab(t)
    const laptop = await lab.plugIn(LAPTOP)
    const fromLaptop = await connect(laptop, BOTH, INTERNET)
    const fromPhone = await connect(phone, BOTH, INTERNET)
    const toLaptop = await connect(internet, ['udp'], laptop.addresses)
    assert.deepEqual(await fromLaptop(), answered(4))
    assert.deepEqual(await toLaptop(), answered(2))

    cut('', LAPTOP)
    const [RESET, REFUSED] = ['ECONNRESET', 'ECONNREFUSED']
    assert.deepEqual(await fromLaptop(), [RESET, RESET, REFUSED, REFUSED])
    assert.deepEqual(await toLaptop(), [REFUSED, REFUSED])
    assert.deepEqual(await fromPhone(), answered(4))

    // Stopping OpenWrt's firewall does this.
    lab.run(['nft', 'flush ruleset'])
    cut('', LAPTOP)
    assert.equal(await laptop.call('open', 'tcp', INTERNET[0]), REFUSED)

    cut(PHONE, '')
    assert.deepEqual(await fromPhone(), [RESET, RESET, REFUSED, REFUSED])
    const again = await connect(laptop, BOTH, INTERNET)
    assert.deepEqual(await again(), answered(4))

    cut('', '')
    assert.equal(lab.run(['nft', 'list tables']), '')
  })
})
