import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { expect, NO_SERVER, test } from './support/fixtures.js'
import { addOffice } from './support/office.js'
import { openScreen, titleOf } from './support/shell.js'

test.use({ serviceWorkers: 'allow' })

/** Opens a dashboard, and waits until both the app and its data are saved. */
async function openAndKeep({ page, server, owner }) {
  const site = await addOffice(server, owner)
  await page.goto(site.url)
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
  await page.evaluate(() => navigator.serviceWorker.ready)
}

function anotherBuild(webDir, copy) {
  cpSync(webDir, copy, { recursive: true })
  const index = path.join(copy, 'index.html')
  const html = readFileSync(index, 'utf8')
  writeFileSync(index, html.replace('<body>', '<body data-build="next">'))
  for (const suffix of ['br', 'gz']) rmSync(`${index}.${suffix}`)
  return copy
}

test('a reload without the server shows the saved dashboard, and recovers', async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(NO_SERVER)
  await openAndKeep({ page, server, owner })

  await server.stop()
  await page.reload()
  const banner = page.getByText(/^Offline\. Last updated/)
  await expect(banner).toBeVisible()
  await expect(page.getByText('Clients online')).toBeVisible()
  await expect(page.getByText('Live', { exact: true })).toBeHidden()
  await openScreen(page, 'Settings')
  await expect(titleOf(page)).toHaveText('Settings')

  await server.start()
  await expect(banner).toBeHidden()
})

test('the saved app holds no data, and never hides a newer build', async ({
  page,
  server,
  owner,
  consoleErrors
}, testInfo) => {
  consoleErrors.allow(NO_SERVER)
  await openAndKeep({ page, server, owner })

  await server.stop()
  const webDir = anotherBuild(
    server.settings.webDir,
    testInfo.outputPath('next')
  )
  await server.start({ webDir })
  await page.goto('/app/')
  await expect(page.locator('body')).toHaveAttribute('data-build', 'next')
  await expect(titleOf(page)).toHaveText('Sites')

  const saved = await page.evaluate(async () => {
    const [name] = await caches.keys()
    const requests = await (await caches.open(name)).keys()
    return requests.map(({ url }) => new URL(url).pathname)
  })
  expect(saved.filter((file) => !file.startsWith('/app/assets/'))).toEqual([
    '/app/index.html'
  ])
})
