// The OpenWrt device, as its owner sees it over SSH.
import assert from 'node:assert/strict'
import { differences, settingsIn } from './settings.js'
import { remoteShell } from './shell.js'
import { waitFor } from './wait.js'

const AGENT = '/usr/sbin/sitewave'
// OpenWrt's own, empty and in RAM. Every service that ever ran leaves one.
const SERVICE_LOCK = '/tmp/lock/procd_sitewave.lock'
const BANDS = { '2g': '2.4', '5g': '5' }
const CUT_TABLE = 'inet device_check'

export function bandAt(megahertz) {
  if (megahertz < 2500) return '2.4'
  return megahertz < 5925 ? '5' : '6'
}

async function readRadios(shell) {
  const { output } = await shell.attempt('ubus call network.wireless status')
  return Object.entries(JSON.parse(output || '{}')).map(
    ([name, { config, disabled, interfaces }]) => ({
      name,
      band: BANDS[config.band],
      country: /^[A-Z]{2}$/.exec(config.country)?.[0],
      inUse: !disabled && interfaces.length > 0,
      sections: interfaces.map(({ section }) => section)
    })
  )
}

/** Fails, with nothing changed, if the check cannot use this device. */
export async function reachDevice(command) {
  const shell = remoteShell(command, 'device')
  await shell.expectRoot()
  assert.ok(
    await shell.succeeds('test -f /etc/openwrt_release'),
    'The device does not run OpenWrt'
  )
  const hasAgent = () => shell.succeeds(`test -e ${AGENT}`)
  assert.ok(
    !(await hasAgent()),
    'The device already has the Sitewave agent. Use another, or run "sitewave uninstall" on it.'
  )
  assert.ok(
    !(await shell.run('uci changes')),
    'The device has unsaved settings, which "uci changes" lists. Commit or revert them.'
  )
  const radios = await readRadios(shell)
  assert.ok(
    radios.some(({ band }) => band),
    'The device has no radio for 2.4 or 5 GHz'
  )
  const lan = await shell.attempt('ubus call network.interface.lan status')
  const address = JSON.parse(lan.output || '{}')['ipv4-address']?.[0]?.address
  assert.ok(address, 'The device has no IPv4 address on an interface "lan"')
  const board = JSON.parse(await shell.run('ubus call system board'))

  const settings = async () => settingsIn(await shell.run('uci export'))

  /** What hostapd has on the air, as `{ ifname, ssid, bssid, frequency, band }`. */
  async function networks() {
    const lines = await shell.run(`
      for object in $(ubus list | grep '^hostapd\\.'); do
        status=$(ubus -S call $object get_status) && printf '["%s",%s]\\n' $object "$status"
      done; true`)
    return lines
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line))
      .filter(([, { status }]) => status === 'ENABLED')
      .map(([object, { ssid, bssid, freq }]) => ({
        ifname: object.replace('hostapd.', ''),
        ssid,
        bssid,
        frequency: freq,
        band: bandAt(freq)
      }))
  }

  return {
    shell,
    address,
    radios,
    description: `${board.model ?? board.hostname} with ${board.release.description}`,
    networks,

    /** A radio may listen for radar for a minute first. */
    network: (ssid, band) =>
      waitFor(
        `${ssid} to be on the air on ${band} GHz`,
        async () =>
          (await networks()).find((n) => n.ssid === ssid && n.band === band),
        120
      ),

    settings,

    async expectSettings(expected) {
      const changes = differences(expected, await settings())
      assert.ok(
        !changes.length,
        ["The device's settings differ:", ...changes.slice(0, 30)].join('\n')
      )
    },

    async uninstall() {
      if (await hasAgent()) await shell.run(`${AGENT} uninstall`)
    },

    async leftovers() {
      const files = await shell.attempt("find / /tmp -xdev -iname '*sitewave*'")
      // The brackets keep the search from finding itself. fw4 keeps emptied chains until it restarts.
      const running = await shell.attempt(
        "{ ps w; nft list ruleset; } | grep '[s]itewave' | grep -v 'chain .* {$'"
      )
      const lines = new Set((files.output + running.output).split('\n'))
      return [...lines].filter((line) => line && line !== SERVICE_LOCK)
    },

    /** Refuses the device's own calls to a port. The kernel lifts that after `seconds`, come what may. */
    cutOffPort: (port, seconds) =>
      shell.run('nft -f -', {
        input: `table ${CUT_TABLE} {
          set ports {
            type inet_service; flags timeout; elements = { ${port} timeout ${seconds}s }
          }
          chain output {
            type filter hook output priority 0; tcp dport @ports reject
          }
        }\n`
      }),

    liftCut: () =>
      shell.run(
        `! nft list table ${CUT_TABLE} >/dev/null 2>&1 || nft delete table ${CUT_TABLE}`
      ),

    // A crash of netifd or hostapd looks like any other drop.
    crashes: () =>
      shell.run(
        "dmesg | grep -iE 'segfault|SIGSEGV|traps:|out of memory' | tail -n 5"
      ),

    // hostapd also logs whole configurations, with their passwords.
    logAbout: (mac) =>
      shell.run(
        `logread | grep -E '${mac}|sitewave:|daemon.err hostapd|AP-(EN|DIS)ABLED|hostapd: Re(start|load)' | grep -vE 'passphrase|password|kernel:|MLME-(DELETE|SET)' | tail -n 30`
      )
  }
}
