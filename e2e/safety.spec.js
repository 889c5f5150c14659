import { once } from 'node:events'
import { createServer } from 'node:http'
import { expect, test } from './support/fixtures.js'
import { titleOf } from './support/shell.js'

test('the page runs no inline script, and scripts cannot read the cookie @smoke', async ({
  page,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/Content Security Policy/)
  await owner.addSite()
  await page.goto('/app/sites')
  await expect(titleOf(page)).toHaveText('Sites')
  const seen = await page.evaluate(() => {
    const script = document.createElement('script')
    script.textContent = 'document.body.dataset.ran = "yes"'
    document.head.append(script)
    return { ran: document.body.dataset.ran, cookie: document.cookie }
  })
  expect(seen).toEqual({ ran: undefined, cookie: '' })
})

test("another origin cannot act with the person's cookie", async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/status of 403|ERR_BLOCKED_BY_RESPONSE/)
  await owner.addSite()
  // Another port of the same host shares the cookie, whatever its SameSite.
  const neighbour = createServer((request, response) =>
    response.end(request.headers.cookie)
  )
  await once(neighbour.listen(0, '127.0.0.1'), 'listening')
  await page.goto(`http://127.0.0.1:${neighbour.address().port}`)

  const [cookie] = await page.context().cookies()
  await expect(page.locator('body')).toContainText(cookie.name)

  await page.evaluate(
    (url) =>
      fetch(url, {
        method: 'POST',
        mode: 'no-cors',
        credentials: 'include'
      }).catch(() => {}),
    `${server.url}/auth/logout`
  )
  await page.goto('/app/sites')
  neighbour.close()
  await expect(
    page.getByRole('link', { name: /Warehouse/ }).first()
  ).toBeVisible()
})
