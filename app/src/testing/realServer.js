import { fork } from 'node:child_process'
import { once } from 'node:events'
import { timeoutManager } from '@tanstack/react-query'
import { configure, screen } from '@testing-library/react-native'

import { fill, launch, press, signUp } from './phone'

const polls = new Map()

// The cache's timers run for days, and must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (...timer) => setTimeout(...timer).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval(poll, ms) {
    const timer = setInterval(poll, ms).unref()
    polls.set(timer, poll)
    return timer
  },
  clearInterval(timer) {
    polls.delete(timer)
    clearInterval(timer)
  }
})

/** The real server in a process of its own, for all tests of a file. */
export function withRealServer() {
  let server, address
  let people = 0

  beforeAll(async () => {
    // Real answers arrive when they like, not inside React's act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false
    configure({ asyncUtilTimeout: 60_000 })
    server = fork(require.resolve('./serve.mjs'))
    address = (await once(server, 'message'))[0]
  })
  afterAll(async () => {
    server.disconnect()
    await once(server, 'exit')
  })

  async function post(path, body, token) {
    const response = await fetch(address + path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` })
      },
      body: JSON.stringify(body)
    })
    expect(response.ok).toBe(true)
    return response.json()
  }

  return {
    /** Gives an order of serve.mjs, and has the app poll at once. */
    async tell(order, details) {
      server.send({ order, ...details })
      const [{ result }] = await once(server, 'message')
      for (const poll of [...polls.values()]) poll()
      return result
    },

    /** Takes a new phone through connecting and signing up. */
    async signUpOnNewPhone() {
      await launch()
      await fill({ 'Server address': address })
      await press('Connect')
      // A server with no accounts opens on sign-up.
      if (people++) await press('Create an account', 'link')
      await signUp({
        name: 'Account Owner',
        email: `Owner${people}@Example.com `
      })
    },

    /** Starts signed in as a new owner of sites of those names, and returns the sites. */
    async launchWithSites(...names) {
      const session = await post('/auth/signup', {
        name: 'Account Owner',
        email: `owner${++people}@example.com`,
        password: 'correct horse'
      })
      const sites = []
      for (const name of names) {
        const site = { name, timezone: 'Europe/Berlin', country: 'DE' }
        sites.push(await post('/sites', site, session.token))
      }
      await launch({ serverUrl: address, ...session })
      await screen.findByRole('heading', { name: 'Sites' })
      return sites
    }
  }
}
