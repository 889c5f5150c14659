import { randomUUID } from 'node:crypto'
import { EventEmitter } from 'node:events'
import { mkdtempSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import { systemBoard } from './board.js'
import { createFirewall } from './firewall.js'
import {
  deviceFiles,
  installProgram,
  upgradeFirmware,
  writeFirmware,
  writePrograms
} from './folder.js'
import { createLog } from './log.js'
import { createProcd } from './procd.js'
import { createProcesses } from './processes.js'
import { serveStandIns } from './stand-ins.js'
import { realTime, steppedTime } from './time.js'
import { ubus } from './ubus.js'
import { liveSections, uci } from './uci.js'
import { createUcode } from './ucode/index.js'
import { uplinkPrograms } from './uplink.js'
import { createWifi } from './wifi.js'
import { createWired } from './wired.js'

const BOOT_MS = 20_000

/**
 * An OpenWrt device in a folder: real BusyBox, with OpenWrt's own programs
 * played in JavaScript. It needs no privileges and reaches only loopback.
 *
 * - `clock`: the test server's manual clock. Time then moves only in `advance`,
 *   `run` and the like. Without it the device runs in real time.
 * - `ownNetwork`: the owner already runs a WPA2 network. Otherwise Wi-Fi is off.
 * - `router`: it has a WAN port.
 * - `release`: '24.10', or '25.12' with its Wi-Fi scripts.
 * - `clockErrorMs`: how wrong the device's own clock is.
 * - `env`: variables for all its processes.
 */
export async function createDevice({
  serial = '02:00:5e:00:53:a1',
  clock,
  ownNetwork = false,
  router = false,
  release = '24.10',
  clockErrorMs = 0,
  env
} = {}) {
  const hardware = { serial, ownNetwork, router, release }
  const files = deviceFiles(mkdtempSync(path.join(os.tmpdir(), 'openwrt-')))
  const processes = createProcesses(files, env)
  const requests = []
  const errors = []
  const serviceCalls = []
  const otherServices = {}
  const faults = {
    uplink: 'up', // or 'down', or 'stalled': connections hang
    cutOffBySsid: null, // the uplink is down while this network is on the air
    silentHost: null, // it answers no pings
    deadRadio: null,
    firewallWarnings: {}, // what `fw4 check` says of a section, by its name
    offloading: false,
    nftError: '',
    fullFlash: false, // `sync` fails, and with it every save
    tunnelStatus: '', // what `swanctl --list-sas` prints
    freeFlashKb: 8000,
    radarWaits: 0, // how many minutes a 5 GHz radio listens before it starts
    rewriteAnswer: null, // (path, text) => text
    powerCutAtSync: null // restart at this many more `sync` calls
  }
  let bootedAt
  let notedWireless
  let switching = 0

  const time = {
    ...(clock
      ? steppedTime(clock, processes, () => switching || ucode.isRestarting())
      : realTime()),
    uptimeMs: () => time.now() - bootedAt
  }
  const deviceClock = () => time.now() + clockErrorMs
  const log = createLog(deviceClock)
  const radio = new EventEmitter().setMaxListeners(0)
  const wifi = createWifi({
    faults,
    errors,
    log: log.write,
    time,
    radio,
    release
  })
  const wired = createWired({ files, router, serial, time })
  const ucode = createUcode({ ubusObjects, clock: deviceClock, time, radio })
  const procd = createProcd({ start, time, errors })
  const readUci = (name) => liveSections(files, name)
  const firewall = createFirewall({ files, faults, readUci, serviceCalls })

  function start(command) {
    writeUptime()
    return processes.start(command, standIns.port)
  }

  function writeUptime() {
    const seconds = (time.uptimeMs() / 1000).toFixed(2)
    // In place and of one length, so that a reader never finds it empty.
    files.write('/proc/uptime', `${`${seconds} 0.00`.padEnd(20)}\n`, {
      flag: 'r+'
    })
  }

  /** Like the real one, it acts only on what has changed since its last run. */
  function reloadConfig() {
    const wireless = readUci('wireless')
    if (!isDeepStrictEqual(wireless, notedWireless)) wifi.reload(wireless)
    notedWireless = wireless
  }

  async function powerOff() {
    procd.forget()
    await processes.endAll()
    ucode.powerOff()
    wifi.powerOff()
    firewall.powerOff()
  }

  async function powerOn() {
    bootedAt = time.now() - BOOT_MS
    files.remove('/tmp')
    files.write('/tmp/TZ', 'UTC\n')
    files.write('/proc/sys/kernel/random/boot_id', `${randomUUID()}\n`)
    files.write('/proc/uptime', '')
    log.restart()
    log.write('procd: - init -')
    wired.powerOn()
    // OpenWrt runs reload_config early in the boot, ahead of our service.
    notedWireless = readUci('wireless')
    for (const link of files.list('/etc/rc.d')) {
      await start([files.at(link), 'boot']).ended
    }
    wifi.reload(readUci('wireless'))
  }

  /** Nothing is shut down first, so this is also a power cut. */
  async function reboot(whileOff) {
    switching += 1
    await powerOff()
    whileOff?.()
    await powerOn()
    switching -= 1
  }

  function ubusObjects() {
    return {
      system: {
        board: () => systemBoard(hardware),
        reboot: () => void reboot()
      },
      ...otherServices,
      ...procd.objects(),
      ...log.objects(),
      ...wifi.objects(),
      ...wired.objects()
    }
  }

  const programs = {
    ...uplinkPrograms({ faults, requests, time, wifi }),
    ...wired.programs,
    ...firewall.programs,
    ubus: (args) => ubus(ubusObjects(), args),
    uci: (args, { input }) => uci(files, args, input),
    ucode: ucode.ucode,
    df: () => ({
      stdout: `overlayfs:/overlay 9000 1000 ${faults.freeFlashKb} 11% /\n`
    }),
    procd: procd.command,
    reload_config: reloadConfig,
    wifi: () => wifi.reload(readUci('wireless')),
    swanctl: () => ({ stdout: faults.tunnelStatus }),
    service: (args) => void serviceCalls.push(args.join(' ')),
    date: () => ({ stdout: `${Math.floor(deviceClock() / 1000)}\n` }),
    logger: (args) => log.write(`sitewave: ${args.at(-1)}`),
    sleep: ([seconds], caller) => time.sleep(Number(seconds), caller),
    async sync() {
      if (faults.powerCutAtSync && --faults.powerCutAtSync === 0) await reboot()
      return { code: faults.fullFlash ? 1 : 0 }
    }
  }

  const standIns = await serveStandIns(async (name, args, caller) => {
    if (!processes.groups().includes(caller.group)) return { code: 1 }
    // A ucode program reads the uptime as it starts.
    writeUptime()
    const result = await programs[name](args, caller)
    if (processes.groups().includes(caller.group)) writeUptime()
    return result
  })
  writePrograms(files)
  writeFirmware(files, hardware)
  await powerOn()

  return {
    serial,
    files,
    faults,
    requests,
    errors,
    serviceCalls,
    log,
    advance: time.advance,

    /** Types a line at the device's shell. Gives `{ code, stdout, stderr }`. */
    run: (line) => time.during(start([files.at('/bin/sh'), '-c', line]).ended),
    reboot,
    sysupgrade: () => reboot(() => upgradeFirmware(files, hardware)),
    install: (name) => installProgram(files, name),
    /** Runs the hooks, as ntpd does once it has set the clock. */
    async syncClock() {
      clockErrorMs = 0
      for (const hook of files.list('/etc/hotplug.d/ntp')) {
        await this.run(`ACTION=stratum; . ${files.at(hook)}`)
      }
    },
    /** As its owner would, by hand. The section is named after the SSID. */
    addOwnNetwork(options) {
      const section = `wireless.${options.ssid}`
      const settings = Object.entries({
        mode: 'ap',
        encryption: 'psk2',
        ...options
      }).map(([name, value]) => `uci set ${section}.${name}=${value};`)
      return this.run(
        `uci set ${section}=wifi-iface; ${settings.join(' ')} uci commit; wifi`
      )
    },
    agentIsRunning: procd.isRunning,

    uci: readUci,
    nft: firewall,
    networks: wifi.networks,
    everBroadcast: wifi.everBroadcast,
    plugIn: wired.plugIn,
    join: wifi.join,
    leave: wifi.leave,
    askSubscribers: wifi.askSubscribers,
    startService(name) {
      otherServices[name] = {}
      radio.emit('ubus.object.add', { path: name })
    },
    isConnected: (mac) => Boolean(wifi.station(mac)),
    /** Bytes as the client sees them. */
    transfer(mac, { down = 0, up = 0 }) {
      for (const counters of [wifi.station(mac), wired.uplinkCounters()]) {
        counters.down += down
        counters.up += up
      }
    },

    async close() {
      await powerOff()
      standIns.close()
      files.remove('/')
    }
  }
}
