import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { after, before, test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { DateTime } from 'luxon'
import { httpClient } from '#server/testing/http-client.js'

const DAY_S = 86_400
const scratch = mkdtempSync(path.join(os.tmpdir(), 'sitewave-demo-test-'))
const demo = spawn(
  process.execPath,
  [fileURLToPath(new URL('run.js', import.meta.url))],
  {
    // It must not use a database that the environment names for the real server.
    env: { TMPDIR: scratch, PORT: 0, TLS_PORT: 0, DATABASE_URL: 'not for it' },
    stdio: ['ignore', 'pipe', 'inherit']
  }
)
let api, sites, linked

async function signIn() {
  let url
  for await (const line of createInterface({ input: demo.stdout })) {
    url ??= /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0]
    const [, email, password] = /^Sign in: (\S+) (\S+)$/.exec(line) ?? []
    if (!email) continue
    const session = await httpClient(url).post('/auth/login', {
      email,
      password
    })
    return httpClient(url, session)
  }
  throw new Error('The demo stopped before it was ready')
}

const list = async (path) => (await api.get(path)).items
const pathOf = (word) =>
  `/sites/${sites.find(({ name }) => name.includes(word)).id}`

before(async () => {
  api = await signIn()
  const all = await list('/sites')
  sites = all.filter(({ controller }) => !controller)
  linked = all.find(({ controller }) => controller)
})

after(() => {
  demo.kill()
  rmSync(scratch, { recursive: true, force: true })
})

test('has three simulated sites, each with a month of history and deployed Wi-Fi', async () => {
  assert.equal(sites.length, 3)
  for (const { id, name } of sites) {
    assert.match(name, /simulated/)
    const { totals } = await api.get(`/sites/${id}/telemetry?range=30d`)
    assert.ok(totals.coveredS > 29.9 * DAY_S, `${name}: ${totals.coveredS} s`)
    assert.ok(totals.rxBytes > 1e9)
    const ssids = await list(`/sites/${id}/ssids`)
    assert.deepEqual(
      ssids.map(({ deployState }) => deployState),
      ['deployed', 'deployed']
    )
  }
})

test('has a site on a linked controller, with its week of history', async () => {
  const { id, controller, deviceCounts } = linked
  assert.deepEqual(
    [controller.product, controller.status, deviceCounts.online],
    ['sitewave', 'online', 2]
  )
  const { totals } = await api.get(`/sites/${id}/telemetry?range=7d`)
  assert.ok(totals.coveredS > 6.9 * DAY_S, `${totals.coveredS} s`)
})

test('has one device offline and a switch near its budget', async () => {
  assert.deepEqual(
    sites.map(({ deviceCounts }) => deviceCounts.offline),
    [1, 0, 0]
  )
  const silentMs = Date.now() - Date.parse(sites[0].problems[0].since)
  assert.ok(silentMs > 38 * 60_000 && silentMs < 60 * 60_000)
  const [rack] = await list(`${pathOf('Warehouse')}/devices?type=switch`)
  assert.deepEqual([rack.poeUsedW, rack.poeBudgetW], [140, 150])
})

test('answers why the card reader dropped yesterday at 14:10', async () => {
  const [reader] = await list(`${pathOf('Café')}/clients?q=Terrace-Card-Reader`)
  const drops = await list(
    `${pathOf('Café')}/clients/${reader.mac}/events?type=disconnect&range=7d`
  )
  const first = drops.findLast(({ cause }) => cause.code === 'weakSignal')
  const local = DateTime.fromISO(first.at, { zone: 'Europe/London' })
  assert.equal(local.toFormat('HH:mm'), '14:10')
  assert.ok(local.diffNow().as('days') > -1.5)
  assert.equal(reader.flag, 'dropping')
})

test('answers why the homework tablet drops every evening', async () => {
  const [tablet] = await list(`${pathOf('Home')}/clients?q=Homework-iPad`)
  const drops = await list(
    `${pathOf('Home')}/clients/${tablet.mac}/events?type=disconnect&range=7d`
  )
  assert.match(drops[0].cause.text, /^The schedule Bedtime/)
})

test('has the staged outage and wrong password, and no made-up outages', async () => {
  const eventsAt = (word, type) =>
    list(`${pathOf(word)}/events?range=30d&type=${type}`)
  assert.equal((await eventsAt('Café', 'wanDown')).length, 1)
  assert.deepEqual(await eventsAt('Home', 'offline'), [])
  const [refusal] = await eventsAt('Home', 'failedJoin')
  assert.equal(refusal.cause.code, 'wrongPassword')
})

test('removes its folder when it is stopped', async () => {
  assert.equal(readdirSync(scratch).length, 1)
  demo.kill('SIGINT')
  await once(demo, 'exit')
  assert.deepEqual(readdirSync(scratch), [])
})
