import assert from 'node:assert/strict'
import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { checkObservations } from '#server/contracts/testing/check.js'
import { readSettings } from '#server/platform/settings.js'
import { startServer } from '#server/start.js'
import './check-traffic.js'
import { createMigratedDatabase } from './database.js'
import { httpClient } from './http-client.js'
import { freePort } from './ports.js'

export const PASSWORD = 'correct horse battery'

// The real cost takes a quarter of a second at each sign-up and sign-in.
const CHEAP_PASSWORD_COST = { N: 16, r: 1, p: 1 }

/** A clock that stands still until it is set or advanced. */
export function manualClock(start = '2027-01-05T12:00:00Z') {
  let now = new Date(start).getTime()
  return {
    now: () => now,
    set: (time) => (now = new Date(time).getTime()),
    advance: (ms) => (now += ms)
  }
}

export function peopleHelpers(url) {
  let count = 0

  /** A signed-in API client, with its `user`, `email` and `accountId`. */
  async function signUp(fields) {
    count += 1
    const { token, user } = await httpClient(url).post('/auth/signup', {
      name: `User ${count}`,
      email: `user${count}@example.com`,
      password: PASSWORD,
      ...fields
    })
    const api = httpClient(url, { token })
    return {
      ...api,
      user,
      email: user.email,
      accountId: user.accounts[0].id,
      addSite: (site) =>
        api.post('/sites', {
          name: 'Warehouse',
          timezone: 'Europe/Berlin',
          country: 'DE',
          ...site
        })
    }
  }

  /** A new person who joined the owner's account by invite. */
  async function addMember(owner, role, siteIds = []) {
    const invite = await owner.post(`/accounts/${owner.accountId}/invites`, {
      role,
      siteIds
    })
    return signUp({ invite: new URL(invite.url).hash.slice(1) })
  }

  return { signUp, addMember, anonymous: httpClient(url) }
}

/**
 * The real server on loopback, with an empty database. `options` holds a
 * `clock`, a `log`, and any settings. Call `close()` when done.
 */
export async function startTestServer({
  clock,
  log,
  commitWindowMs = 5,
  ...flags
} = {}) {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), 'sitewave-test-'))
  const database = await createMigratedDatabase(dataDir)
  const settings = readSettings(
    {
      dataDir,
      databaseUrl: database.url,
      port: await freePort(),
      tlsHost: '127.0.0.1',
      tlsPort: await freePort(),
      sshPort: 0,
      logLevel: 'error',
      ...flags
    },
    { WEB_DIR: process.env.WEB_DIR }
  )
  settings.commitWindowMs = commitWindowMs
  settings.passwordCost = CHEAP_PASSWORD_COST
  const contractFaults = new Set()
  async function start(changes) {
    const started = await startServer(
      { ...settings, ...changes },
      { clock, log }
    )
    // Benchmarks use this server too, and must not pay for the check.
    if (process.env.NODE_TEST_CONTEXT)
      checkObservations(started.services.live, contractFaults)
    return started
  }
  let running = await start()
  const { url, deviceUrl } = running
  // A restart comes back on the same ports.
  settings.port = running.ports.people
  settings.tlsPort = running.ports.controller

  return {
    url,
    deviceUrl,
    settings,
    contractFaults,
    get services() {
      return running.services
    },
    ...peopleHelpers(url),
    stop: () => running.close(),
    async start(changes) {
      running = await start(changes)
    },
    async close() {
      await running.close()
      await database.drop()
      rmSync(dataDir, { recursive: true, force: true })
      assert.equal([...contractFaults].join('\n'), '')
    }
  }
}
