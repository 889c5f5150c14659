import { isDeepStrictEqual } from 'node:util'
import { originalConfig, reloadWifi, runBatch } from '../openwrt/config.js'
import { reachesInternet, writeLog } from '../world/devices.js'
import { restart, setBans } from '../world/networks.js'
import { readDowntime } from './downtime.js'
import { linesOf, parseReply } from './reply.js'
import { createReporter, uptimeAt } from './reporter.js'

const REPORTS_PER_REQUEST = 120

/** The agent on one simulated device, as docs/maintainers/agent-protocol.md describes it. */
export function createAgent(world, device, { clock, existingSsid }) {
  const original = originalConfig(device, existingSsid)
  const envelope = { protocol: 1, key: world.random.hex(32), agent: 'unknown' }
  let reporter = null
  let probeHost = null
  let installed = true
  let config = original
  let parts = []
  let blockedMacs = []
  let offAt = readDowntime()
  let off = offAt(0)
  reloadWifi(world, device, original, 0)

  // The queue is in RAM, so a restart empties it.
  function currentReporter() {
    if (reporter?.bootId !== device.bootId) {
      reporter = createReporter(world, device, original)
    }
    return reporter
  }

  async function post(transport, path, extraFields) {
    const fields = {
      ...envelope,
      boot: device.bootId,
      uptime: uptimeAt(device, clock.now()),
      ...extraFields
    }
    const lines = Object.entries(fields).map((pair) => `${pair.join(' ')}\n`)
    const reports = currentReporter().oldest(REPORTS_PER_REQUEST)
    const message = [...lines, ...reports, '@end\n'].join('')
    const reply = parseReply(await transport.post(path, message))
    if (reply.fields.status === 'error') {
      throw new Error(`${device.name}: ${reply.fields.message}`)
    }
    return reply
  }

  function enforce(wanted, occasion) {
    const switched = structuredClone(wanted)
    for (const section of off.sections)
      if (switched.wireless[section]) switched.wireless[section].disabled = '1'
    if (!isDeepStrictEqual(switched.wireless, device.config.wireless)) {
      writeLog(world, device, `sitewave: Wi-Fi: reloading for ${occasion}`)
    }
    reloadWifi(world, device, switched)
    setBans(world, device, [...blockedMacs, ...off.macs])
    config = wanted
  }

  function followDowntime() {
    const offNow = offAt(world.now())
    if (isDeepStrictEqual(offNow, off)) return
    off = offNow
    enforce(config, 'a schedule')
  }

  function tryConfig(token, sections) {
    const offered = sections.flatMap((section) =>
      section.name === 'keep'
        ? parts.filter(({ argument }) => argument === section.argument)
        : section
    )
    const before = { offAt, off }
    const { deployFailure } = device
    delete envelope.failed
    try {
      if (deployFailure) throw new Error(deployFailure)
      offAt = readDowntime(linesOf(offered, 'downtime'))
      off = offAt(world.now())
      enforce(runBatch(original, linesOf(offered, 'uci')), 'a deploy')
      parts = offered
      envelope.trying = token
    } catch (error) {
      offAt = before.offAt
      off = before.off
      envelope.failed = `${token} ${error.message}`
    }
  }

  function confirmConfig() {
    envelope.applied = envelope.trying
    delete envelope.trying
  }

  function obey({ fields, sections }) {
    const section = (wanted) => sections.find(({ name }) => name === wanted)
    const [bans, offer] = [section('bans'), section('config')]
    if (fields.ack) reporter.acknowledge(Number(fields.ack))
    if ('refresh' in fields) reporter.refresh()
    if (fields.update) envelope.agent = fields.update
    if (fields.status === 'adopted') probeHost = fields.probe ?? null
    if (envelope.trying && device.networks.every(({ up }) => up))
      confirmConfig()
    if (bans) {
      blockedMacs = bans.lines
      setBans(world, device, [...blockedMacs, ...off.macs])
      envelope.bans = bans.argument
    }
    if (offer) tryConfig(offer.argument, sections)
    if ('uninstall' in fields) {
      installed = false
      setBans(world, device, [])
      reloadWifi(world, device, original)
    }
    if ('restart' in fields) restart(world, device)
  }

  const isRunning = () => installed && device.powered
  const canSend = () =>
    isRunning() && !world.serverLost && reachesInternet(world, device)

  return {
    takeReport() {
      if (!isRunning()) return
      followDowntime()
      currentReporter().take(probeHost)
    },

    async enrol(transport, code) {
      currentReporter().refresh()
      reporter.take(null)
      await post(transport, '/agent/enrol', { code, serial: device.mac })
      reporter = null
    },

    /** Sends the whole queue if it can. Resolves with the last reply's fields. */
    async send(transport) {
      let fields = null
      while (canSend() && currentReporter().backlog() > 0) {
        const backlog = reporter.backlog()
        const reply = await post(transport, '/agent/report')
        obey(reply)
        fields = reply.fields
        if (reporter.backlog() >= backlog) break
      }
      return fields
    }
  }
}
