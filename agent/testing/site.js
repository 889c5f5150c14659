import assert from 'node:assert/strict'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'
import { manualClock, startTestServer } from '#server/testing/server.js'
import { shellQuote } from '../bundle.js'
import { createDevice } from './device.js'
import { flashFiles } from './folder.js'

export const PHONE = '02:00:00:00:00:01'
export const LAPTOP = '02:00:00:00:00:02'

/** A real server with one site, and a device that has not met it yet. */
export async function siteAndDevice(t, deviceOptions) {
  const clock = manualClock()
  const server = await startTestServer({ clock })
  const device = await createDevice({ clock, ...deviceOptions })
  t.after(async () => {
    await device.close()
    await server.close()
  })
  const owner = await server.signUp()
  const site = `/sites/${(await owner.addSite()).id}`
  const { installLine } = await owner.post(`${site}/enrolment`, {})
  return { clock, server, device, owner, site, installLine }
}

/** The same with the device adopted and reporting. `item` is its path in the API. */
export async function adoptedDevice(t, deviceOptions) {
  const setting = await siteAndDevice(t, deviceOptions)
  const { device, owner, site, installLine } = setting
  const { id } = await owner.post(`${site}/devices`, { serial: device.serial })
  const { code, stderr } = await device.run(installLine)
  assert.equal(code, 0, stderr)
  await device.advance(12)

  async function deploy(fields) {
    const ssid = await owner.post(`${site}/ssids`, {
      name: 'Shop',
      security: 'wpa2',
      password: 'till and scanner',
      bands: ['2.4', '5'],
      ...fields
    })
    const path = `/ssids/${ssid.id}`
    await owner.post(`${path}/deploy`, {})
    const progress = async () => (await owner.get(path)).deployment.devices[0]
    return { path, progress }
  }

  /** "code: text" of a client's events of one type, oldest first. */
  async function causesOf(mac, type = 'disconnect') {
    const { items } = await owner.get(
      `${site}/clients/${mac}/events?range=24h&type=${type}`
    )
    return items.reverse().map(({ cause }) => `${cause.code}: ${cause.text}`)
  }

  return { ...setting, item: `/devices/${id}`, deploy, causesOf }
}

export const sentTexts = (device) =>
  device.requests
    .filter(({ body }) => body)
    .map(({ body }) => String(gunzipSync(body)))

/** Shell text that loads one of the agent's files, to call its functions directly. */
export const using = (name) =>
  `RAM=$SITEWAVE_ROOT/tmp/sitewave; . ${shellQuote(fileURLToPath(new URL(`../${name}`, import.meta.url)))}`

export const ssidsOnAir = (device) => device.networks().map(({ ssid }) => ssid)

export const flashContents = ({ files }) =>
  Object.fromEntries(flashFiles(files).map((file) => [file, files.read(file)]))

/** Every package, whatever the order of its options. */
export const settingsOf = (device) =>
  ['wireless', 'network', 'system'].map(device.uci)

/** Lets time pass, a second at a time, until something is true. */
export async function advanceUntil(device, isTrue, limitS = 60) {
  for (let passed = 0; !(await isTrue()); passed += 1) {
    assert.ok(passed < limitS, `Not within ${limitS} s: ${isTrue}`)
    await device.advance(1)
  }
}
