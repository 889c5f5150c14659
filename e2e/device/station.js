// A Linux computer that plays the client, with a wpa_supplicant of the check's own.
import assert from 'node:assert/strict'
import { SECOND } from '#rules/time.js'
import { remoteShell } from './shell.js'
import { stationTraffic } from './station-traffic.js'
import { waitFor } from './wait.js'

const NEEDED = ['wpa_supplicant', 'wpa_cli', 'iw', 'ip', 'ping', 'nslookup']
const SCAN_S = 2
const DHCP_CLIENTS = ['udhcpc', 'dhclient']

const supplicantSettings = (folder, { ssid, frequency, password, method }) => `
ctrl_interface=${folder}/control
network={
  ssid="${ssid}"
  psk="${password}"
  key_mgmt=${method}
  ieee80211w=${method === 'SAE' ? 2 : 0}
  scan_freq=${frequency}
  freq_list=${frequency}
}
`

async function findDhcpClient(shell) {
  const found = await shell.installed([...NEEDED, ...DHCP_CLIENTS])
  const dhcpClient = DHCP_CLIENTS.find((name) => found.includes(name))
  const missing = NEEDED.filter((name) => !found.includes(name))
  if (!dhcpClient) missing.push(DHCP_CLIENTS.join(' or '))
  assert.ok(!missing.length, `The station lacks ${missing.join(', ')}`)
  return dhcpClient
}

async function findMac(shell, ifname) {
  const { output } = await shell.attempt(`iw dev ${ifname} info`)
  const [, mac] = /^\s*addr (\S+)/m.exec(output) ?? []
  assert.ok(
    mac,
    `The station has no Wi-Fi interface ${ifname}. Name one with --interface; "iw dev" lists them.`
  )
  assert.ok(
    !/^\s*ssid /m.test(output) &&
      !(await shell.succeeds(`wpa_cli -i ${ifname} ping`)),
    `The station's ${ifname} is in use. Free it first, as with "nmcli device set ${ifname} managed no".`
  )
  return mac
}

/** The frequencies that its radio may use, in MHz. */
async function findFrequencies(shell, ifname) {
  const info = await shell.run(
    `iw phy#$(iw dev ${ifname} info | sed -n 's/.*wiphy //p') info`
  )
  return [...info.matchAll(/\* (\d+)[.\d]* MHz \[\d+\](?! \(disabled)/g)].map(
    ([, megahertz]) => Number(megahertz)
  )
}

/** Fails, with nothing changed, if the check cannot use this station. */
export async function reachStation(command, ifname, deviceAddress) {
  const shell = remoteShell(command, 'station')
  await shell.expectRoot()
  const dhcpClient = await findDhcpClient(shell)
  const mac = await findMac(shell, ifname)
  const traffic = stationTraffic(shell, { ifname, dhcpClient, deviceAddress })
  const wasUp = await shell.run(`ip link show dev ${ifname} up`)
  const ipv6Switch = `/proc/sys/net/ipv6/conf/${ifname}/disable_ipv6`
  const hadIpv6 = await shell.succeeds(`grep -q 0 ${ipv6Switch}`)
  let folder

  const cli = (words) => `wpa_cli -p ${folder}/control -i ${ifname} ${words}`

  async function status() {
    const { output } = await shell.attempt(cli('status'))
    const field = (name) => new RegExp(`^${name}=(.*)`, 'm').exec(output)?.[1]
    const connected = field('wpa_state') === 'COMPLETED'
    return { connected, ssid: field('ssid'), bssid: field('bssid') }
  }

  // wpa_supplicant removes its pid file as it ends.
  const stop = () =>
    shell.run(`
      [ ! -f ${folder}/pid ] || kill $(cat ${folder}/pid) || rm ${folder}/pid
      for turn in $(seq 50); do [ -f ${folder}/pid ] || exit 0; sleep 0.2; done
      echo wpa_supplicant does not end >&2; exit 1`)

  /** Starts afresh, so that no earlier refusal makes it hold back. */
  async function startJoining(network) {
    await stop()
    await shell.run(
      `cat >${folder}/settings && : >${folder}/log &&
      wpa_supplicant -B -i ${ifname} -c ${folder}/settings -P ${folder}/pid -t -f ${folder}/log`,
      { input: supplicantSettings(folder, network) }
    )
  }

  /** The names that it hears just now on some frequencies. */
  async function scan(...frequencies) {
    // A plain `iw scan` hangs if a short scan ends before iw has begun to listen for that.
    const { output } = await waitFor('the station to scan', async () => {
      const result = await shell.attempt(
        `ip link set ${ifname} up &&
        iw dev ${ifname} scan trigger freq ${frequencies.join(' ')} flush &&
        sleep ${SCAN_S} && iw dev ${ifname} scan dump`
      )
      // It is refused while wpa_supplicant scans.
      return result.code === 0 && result
    })
    return [...output.matchAll(/last seen: (\d+) ms.*?^\s*SSID: ?(.*?)$/gms)]
      .filter(([, ageMs]) => ageMs <= 2 * SCAN_S * SECOND)
      .map(([, , ssid]) => ssid)
  }

  return {
    mac,
    frequencies: await findFrequencies(shell, ifname),
    status,
    stop,
    startJoining,
    scan,
    ping: traffic.ping,
    lookUp: traffic.lookUp,

    async prepare() {
      folder = await shell.run('mktemp -d')
      // Or the device's advertisements would give the station a default route.
      if (hadIpv6) await shell.run(`echo 1 >${ipv6Switch}`)
    },

    async join(network) {
      await startJoining(network)
      await waitFor(
        `the station to join ${network.ssid}`,
        async () => (await status()).connected
      )
      await traffic.takeAddress()
    },

    leave: () => shell.run(cli('disconnect')),

    /** Resolves with the bytes that it `sent` and `received` in its last moment. */
    pingAndLeave: (pings) => traffic.countedPing(pings, cli('disconnect')),

    async roamTo({ bssid, frequency }) {
      await waitFor(`the station to set out for ${bssid}`, async () => {
        await scan(frequency)
        return (await shell.run(cli(`roam ${bssid}`))) === 'OK'
      })
      await waitFor(`the station to arrive at ${bssid}`, async () => {
        const now = await status()
        return now.connected && now.bssid === bssid
      })
    },

    /** The lines in which it has lost its connection since it joined. */
    async drops() {
      const log = await shell.run(`cat ${folder}/log`)
      const [, sinceJoin] = /CTRL-EVENT-CONNECTED(.*)/s.exec(log)
      return sinceJoin.match(/^.*CTRL-EVENT-DISCONNECTED.*/gm) ?? []
    },

    recentLog: () => shell.run(`tail -n 12 ${folder}/log 2>/dev/null; true`),

    async restore() {
      if (!folder) return
      await stop()
      await traffic.dropAddress()
      await shell.run(`
        rm -r ${folder}
        ip link set ${ifname} ${wasUp ? 'up' : 'down'}
        ${hadIpv6 ? `echo 0 >${ipv6Switch}` : ''}`)
    }
  }
}
