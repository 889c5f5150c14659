// `npm run test:device`: a user's whole path, on a real OpenWrt device and station.
// See docs/manual/device-check.md.
import assert from 'node:assert/strict'
import { MINUTE } from '#rules/time.js'
import { bandAt, reachDevice } from './device.js'
import { gatherEvidence } from './evidence.js'
import { inventNetworks } from './networks.js'
import { readOptions } from './options.js'
import { expectNoEarlierRun, removeOwnNetwork } from './own-network.js'
import { runSteps } from './runner.js'
import { createSite, newPassword, startServer } from './site.js'
import { reachStation } from './station.js'
import { STEPS } from './steps/index.js'
import { insistOn, interrupt, isInterrupted } from './wait.js'

/** Tries every part, whatever became of the others. Resolves with whether all worked. */
async function cleanUp({ device, station, networks }, settingsAtStart) {
  const isOurs = ({ ssid }) =>
    Object.values(networks).some(({ name }) => ssid.startsWith(name))
  const parts = [
    () => station.restore(),
    () => device.liftCut(),
    () => device.uninstall(),
    () => removeOwnNetwork(device),
    () => device.expectSettings(settingsAtStart),
    () =>
      insistOn(
        "the check's networks to go off the air",
        async () => !(await device.networks()).some(isOurs)
      )
  ]
  let isClean = true
  for (const part of parts) {
    await part().catch((error) => {
      console.log(`FAILED  to clean up: ${error.message}`)
      isClean = false
    })
  }
  return isClean
}

function sharedBands(device, station) {
  const bands = ['2.4', '5'].filter(
    (band) =>
      device.radios.some((radio) => radio.band === band) &&
      station.frequencies.some((frequency) => bandAt(frequency) === band)
  )
  assert.ok(bands.length, 'The device and the station share no band')
  return bands
}

async function runCheck(options, server) {
  const device = await reachDevice(options.device)
  await expectNoEarlierRun(device)
  const station = await reachStation(
    options.station,
    options.interface,
    device.address
  )
  const country =
    options.country ?? device.radios.find((r) => r.country)?.country ?? 'US'
  const check = {
    options,
    device,
    station,
    country,
    bands: sharedBands(device, station),
    site: await createSite(server, { country, mac: station.mac }),
    networks: inventNetworks(),
    wrongPassword: newPassword(),
    // The events whose causes a step has accepted.
    explained: []
  }
  const steps = STEPS.filter(
    ({ name, vital }) => vital || (options.only?.includes(name) ?? true)
  )
  const settingsAtStart = await device.settings()

  console.log(`Device:  ${device.description}, country ${country}`)
  console.log(`Station: ${station.mac}`)
  console.log(`Server:  ${server.deviceUrl}\n`)
  let counts
  try {
    await station.prepare()
    counts = await runSteps(steps, check, gatherEvidence)
  } finally {
    const isClean = await cleanUp(check, settingsAtStart)
    if (counts && !isClean) counts.failed += 1
  }
  return counts
}

const options = readOptions(STEPS.map(({ name }) => name))
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    if (!isInterrupted()) console.log('\nInterrupted. Cleaning up first.')
    interrupt()
  })
}

let server
try {
  server = await startServer(options)
  const { passed, failed, skipped } = await runCheck(options, server)
  const minutes = (performance.now() / MINUTE).toFixed(1)
  console.log(
    `\n${passed} passed, ${failed} failed, ${skipped} skipped, in ${minutes} min`
  )
  process.exitCode = failed || isInterrupted() ? 1 : 0
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
} finally {
  await server?.close()
}
