import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import { expect, expectAccessible, test } from './support/fixtures.js'
import { dialogOf } from './support/lists.js'
import { button } from './support/shell.js'

test('an operator pairs from Settings, sees who manages the site, and takes it back', async ({
  page,
  server,
  owner,
  secondServer: backend
}) => {
  const site = await owner.addSite({ name: 'Corner shop' })
  await page.goto('/app/settings')
  await button(page, 'Create pairing code').click()
  const shown = (name) => page.getByTestId(name).innerText()
  expect(await shown('Fingerprint')).toBe(server.services.authority.fingerprint)
  await expectAccessible(page)

  const [host, port] = (await shown('Host and port')).split(':')
  const manager = await backend.signUp()
  const { controller } = await linkController(manager, {
    host,
    port: Number(port),
    credentials: { pairingCode: await shown('Pairing code') }
  })
  await importSites(manager, controller, [site.id])

  const name = new URL(backend.deviceUrl).host
  await page.goto(`/app/sites/${site.id}/wifi`)
  await expect(page.getByText(`managed from ${name}`)).toBeVisible()

  await page.goto('/app/settings')
  await expect(page.getByText(name, { exact: true })).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Unlink and take over').click()
  await dialogOf(page).getByRole('button', { name: 'Unlink' }).click()
  await expect(page.getByText('You manage these sites here now')).toBeVisible()
  await expect(page.getByText(name, { exact: true })).toBeHidden()
  expect((await owner.get(`/sites/${site.id}`)).limits).toEqual({})
})
