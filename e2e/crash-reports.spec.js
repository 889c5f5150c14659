import { once } from 'node:events'
import http from 'node:http'
import { text } from 'node:stream/consumers'
import { expect, PASSWORD, test } from './support/fixtures.js'
import { field, signInByForm, titleOf } from './support/shell.js'

const withSentry = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  async sentry({}, use) {
    const received = []
    const receiver = http.createServer(async (request, response) => {
      received.push({ headers: request.headers, body: await text(request) })
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}')
    })
    await once(receiver.listen(0, '127.0.0.1'), 'listening')
    const stop = () => receiver.close().closeAllConnections()
    await use({
      received,
      stop,
      dsn: `http://key@127.0.0.1:${receiver.address().port}/1`
    })
    stop()
  },
  serverOptions: ({ sentry }, use) => use({ sentryDsn: sentry.dsn })
})

const throwInPage = (page, message) =>
  page.evaluate((words) => {
    setTimeout(() => {
      throw new TypeError(words)
    })
  }, message)

withSentry(
  'errors arrive, with nothing that was typed or shown',
  async ({ page, server, sentry, consoleErrors }) => {
    consoleErrors.allow(/TypeError|Refused|Object/)
    const owner = await server.signUp({ name: 'Account Owner' })
    const site = await owner.addSite()
    // An answer that no screen expects, to crash one in the app's own code.
    await page.route('**/me/sessions', (route) =>
      route.fulfill({ json: { items: null } })
    )
    await page.goto('/app/settings?q=Warehouse')
    await signInByForm(page, owner.email)
    await expect.poll(() => sentry.received.length).toBe(1)
    await throwInPage(
      page,
      `Cannot save "${PASSWORD}"\n    at ${owner.email} (Warehouse:1:1)`
    )
    await page.evaluate(
      (password) => void Promise.reject({ Refused: password }),
      PASSWORD
    )
    await expect.poll(() => sentry.received.length).toBe(3)

    const event = JSON.parse(sentry.received[0].body.split('\n').at(-1))
    const [{ type, value, stacktrace }] = event.exception.values
    expect([type, value]).toEqual([
      'TypeError',
      'Cannot read properties of null'
    ])
    expect(stacktrace.frames.at(-1).filename).toMatch(/^app:\/\/\/[\w-]+\.js$/)
    const everything = JSON.stringify(sentry.received)
    const secrets = [
      PASSWORD,
      owner.email,
      'Account Owner',
      'Warehouse',
      site.id,
      'Refused',
      'cookie'
    ]
    expect(secrets.filter((secret) => everything.includes(secret))).toEqual([])
  }
)

withSentry(
  'the app carries on when Sentry is unreachable',
  async ({ page, server, sentry, consoleErrors }) => {
    consoleErrors.allow(/TypeError: broken|ERR_CONNECTION_REFUSED/)
    const owner = await server.signUp()
    sentry.stop()
    await page.goto('/app/')
    const failed = page.waitForEvent('requestfailed')
    await throwInPage(page, 'broken')
    expect((await failed).url()).toContain('/api/1/envelope/')
    await signInByForm(page, owner.email)
    await expect(titleOf(page)).toHaveText('Sites')
    await expect(page.getByRole('alert')).toHaveCount(0)
  }
)

test('without a DSN the library is not even loaded', async ({ page }) => {
  const urls = []
  page.on('request', (request) => urls.push(request.url()))
  await page.goto('/app/')
  await expect(field(page, 'Password')).toBeVisible()
  await page.waitForLoadState('networkidle')
  expect(urls.filter((url) => url.includes('browserSdk'))).toEqual([])
})
