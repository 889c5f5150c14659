import AxeBuilder from '@axe-core/playwright'
import { test as base, expect } from '@playwright/test'
import { PASSWORD, startTestServer } from '#server/testing/server.js'
import { isPhone } from './shell.js'

export { expect, PASSWORD }

/** What Chromium logs while the server is away. */
export const NO_SERVER = /ERR_CONNECTION|ERR_EMPTY_RESPONSE|ERR_FAILED/

/** Gives the page's browser the cookie of someone from `server.signUp()`. */
export async function signInAs(page, server, person) {
  const response = await page.request.post(`${server.url}/auth/login`, {
    data: { email: person.email, password: PASSWORD, cookie: true }
  })
  expect(response.status()).toBe(200)
}

/** Signs the page in as a new member of the owner's account, with a role on one site. */
export async function signInAsMember(page, server, owner, role, site) {
  await signInAs(page, server, await server.addMember(owner, role, [site.id]))
}

/** Runs axe on the page as it is, in light and in dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme })
    // The theme changes on the next render.
    await page.evaluate(
      () =>
        new Promise((done) =>
          requestAnimationFrame(() => requestAnimationFrame(done))
        )
    )
    // Legacy mode only leaves out frames, which the app has none of, and opens no second page.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .analyze()
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${colorScheme} ${id}: ${node.html.slice(0, 200)}`)
    )
    expect(faults).toEqual([])
  }
}

export const test = base.extend({
  /** Set with `test.use({ serverOptions })`. */
  serverOptions: [{}, { option: true }],

  /** Each test has a real server of its own. */
  async server({ serverOptions }, use) {
    const server = await startTestServer(serverOptions)
    await use(server)
    await server.close()
  },

  /** Another installation, to link with the first. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  async secondServer({}, use) {
    const server = await startTestServer()
    await use(server)
    await server.close()
  },

  baseURL: ({ server }, use) => use(server.url),

  /** An API client of a new owner, as whom the page is signed in. */
  async owner({ server, page }, use) {
    const owner = await server.signUp()
    await signInAs(page, server, owner)
    await use(owner)
  },

  onPhone: ({ page }, use) => use(isPhone(page)),

  /** Any console error fails the test, unless it is first allowed: `consoleErrors.allow(/422/)`. */
  consoleErrors: [
    async ({ context }, use) => {
      const errors = []
      const allowed = []
      context.on('weberror', (event) => errors.push(String(event.error())))
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text())
      })
      await use({ allow: (...patterns) => allowed.push(...patterns) })
      const isAllowed = (text) => allowed.some((pattern) => pattern.test(text))
      expect(errors.filter((text) => !isAllowed(text))).toEqual([])
    },
    { auto: true }
  ]
})
