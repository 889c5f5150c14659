import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { openRelay } from '#server/controllers/testing/relay.js'
import { startUnifi } from '#server/drivers/unifi/testing/stand-in.js'
import { pairingCredentials } from '#server/link/on-site/testing/backend.js'
import { httpClient } from '#server/testing/http-client.js'
import { freePort } from '#server/testing/ports.js'
import { serveInProcess } from '#server/testing/process.js'
import { adoptSimulatedSite } from '../simulator/adopt.js'
import {
  approveCertificate,
  signInToController,
  testAddress
} from './support/controllers.js'
import { test as base, expect, PASSWORD } from './support/fixtures.js'
import { dialogOf, rowOf } from './support/lists.js'
import { button, field, linkTo, openScreen } from './support/shell.js'

// A process of its own keeps real time, and its devices report every 10 s.
const REPORTS = { timeout: 60_000 }
const SLOT_MS = 10_000

const test = base.extend({
  /** A second Sitewave process with one simulated site, behind a link that can be cut. */
  // eslint-disable-next-line no-empty-pattern
  async onSite({}, use) {
    const DATA_DIR = mkdtempSync(path.join(os.tmpdir(), 'sitewave-on-site-'))
    let running = await serveInProcess({ DATA_DIR })
    const { token } = await httpClient(running.url).post('/auth/signup', {
      name: 'Operator',
      email: 'operator@example.com',
      password: PASSWORD
    })
    const api = httpClient(running.url, { token })
    const { id: siteId } = await api.post('/sites', {
      name: 'Bakery',
      country: 'DE'
    })
    const shop = await adoptSimulatedSite({
      api,
      siteId,
      devices: [
        { kind: 'router', name: 'Router' },
        { kind: 'wifi6', name: 'Front' }
      ],
      clients: [{ kind: 'till', count: 2 }],
      rhythm: 'nonStop'
    })
    const devices = new AbortController()
    const reporting = shop.run({
      signal: devices.signal,
      onError: console.error
    })
    const link = await openRelay(new URL(running.deviceUrl).port)

    async function stop() {
      devices.abort()
      await Promise.all([reporting, link.cut()])
      await running.stop()
    }
    async function restartOn(TLS_PORT) {
      await stop()
      running = await serveInProcess({ DATA_DIR, TLS_PORT })
    }
    await use({ api, siteId, link, restartOn })
    await stop()
    rmSync(DATA_DIR, { recursive: true, force: true })
  },

  // eslint-disable-next-line no-empty-pattern
  async unifi({}, use) {
    const unifi = await startUnifi()
    await use(unifi)
    await unifi.close()
  }
})

async function openController(page) {
  await openScreen(page, 'Controllers')
  await linkTo(page, /Back room/).click()
}

async function pointsOf(api, siteId, from) {
  const { points } = await api.get(
    `/sites/${siteId}/telemetry?range=1h&points=360`
  )
  return points.filter(({ at }) => Date.parse(at) >= from)
}

// One width, since it runs in real time. Its screens have their own tests at both.
test(
  'Sitewave on site and UniFi share one board, through an outage and a move',
  { tag: '@desktopOnly' },
  async ({ page, owner, onSite, unifi, consoleErrors }) => {
    test.setTimeout(300_000)
    consoleErrors.allow(/status of (428|502)/)

    await test.step('link and import', async () => {
      const { pairingCode } = await pairingCredentials(onSite.api)
      const { fingerprint } = await onSite.api.get('/server/connect')
      await page.goto('/app/sites')
      await testAddress(page, { port: onSite.link.port, name: 'Back room' })
      await expect(page.getByTestId('fingerprint')).toHaveText(
        new RegExp(fingerprint.replaceAll(':', ':\\s?'))
      )
      await approveCertificate(page)
      await signInToController(page, { 'Pairing code': pairingCode })
      await button(page, 'Import').click()
      await expect(rowOf(page, 'Bakery')).toContainText(
        /2 (devices )?online/,
        REPORTS
      )
    })
    const [site] = (await owner.get('/sites')).items

    await test.step('deploy an SSID through it', async () => {
      await linkTo(page, /Bakery/).click()
      await openScreen(page, 'Wi-Fi')
      await button(page, 'Create your first network').click()
      await field(page, 'Name').fill('Staff')
      await field(page, 'Password').fill('staff password')
      await button(page, 'Save').click()
      await button(page, 'Deploy Staff').click()
      await expect(page.getByText(/(\d) of \1 applied/)).toBeVisible(REPORTS)
      const { items } = await onSite.api.get(`/sites/${onSite.siteId}/ssids`)
      expect(items).toMatchObject([{ name: 'Staff', deployState: 'deployed' }])
    })

    await test.step('cut and restore the link, with no gap left', async () => {
      const from = Math.floor(Date.now() / SLOT_MS) * SLOT_MS - SLOT_MS
      const atTheSite = () => pointsOf(onSite.api, onSite.siteId, from)
      await onSite.link.cut()
      await openScreen(page, 'Sites')
      await expect(rowOf(page, 'Bakery')).toContainText(
        'Controller offline',
        REPORTS
      )
      await expect
        .poll(async () => (await atTheSite()).length, REPORTS)
        .toBeGreaterThan(3)
      const complete = (await atTheSite()).slice(0, 3)
      expect((await pointsOf(owner, site.id, from)).length).toBeLessThan(3)

      await onSite.link.restore()
      await openController(page)
      await page.getByRole('button', { name: /^(Retry|Test)$/ }).click()
      await expect(page.getByText('Back room is online.')).toBeVisible()
      await expect(page.getByText('Unreachable', { exact: true })).toBeVisible()
      await expect
        .poll(async () => (await pointsOf(owner, site.id, from)).slice(0, 3))
        .toEqual(complete)
      expect(
        complete.map(({ at }) => (Date.parse(at) - from) / SLOT_MS)
      ).toEqual([0, 1, 2])
    })

    await test.step('move it to another port', async () => {
      const port = await freePort()
      await onSite.restartOn(port)
      await button(page, 'Edit').click()
      await field(page, 'Port').fill(String(port))
      await button(page, 'Save').click()
      await expect(dialogOf(page)).toBeHidden()
      await expect(
        page.getByText(`Sitewave on site · 127.0.0.1:${port}`)
      ).toBeVisible()
      expect((await owner.get('/controllers')).items).toMatchObject([
        { status: 'online', sites: [{ id: site.id }] }
      ])
    })

    await test.step('import a UniFi site onto the same board', async () => {
      const [imported, left] = unifi.sites.map(({ desc }) => desc)
      await openScreen(page, 'Sites')
      await testAddress(page, { port: unifi.port, name: 'UniFi console' })
      await approveCertificate(page)
      await signInToController(page, { 'API key': unifi.apiKey })
      await page.getByRole('checkbox', { name: left }).click()
      await button(page, 'Import').click()
      await expect(rowOf(page, 'UniFi console')).toContainText(imported)
      await expect(rowOf(page, 'UniFi console')).toContainText(/[1-9] online/)
      await expect(rowOf(page, 'Bakery')).toContainText('Back room')
    })
  }
)
