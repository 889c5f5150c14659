import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import { pairingCredentials } from '#server/link/on-site/testing/backend.js'
import { newPublicKey } from '#server/link/ssh/testing/keys.js'
import { onlineDevice } from '#server/testing/equipment.js'
import { expect, expectAccessible, test } from './support/fixtures.js'
import { dialogOf } from './support/lists.js'
import { button, field } from './support/shell.js'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

test('a key is pasted, shown where it is installed, and removed @smoke', async ({
  page,
  owner,
  secondServer: onSite
}) => {
  const operator = await onSite.signUp()
  const site = await operator.addSite()
  await onlineDevice(onSite, operator, site, { hostname: 'Loading bay' })
  const { controller } = await linkController(owner, {
    port: onSite.settings.tlsPort,
    credentials: await pairingCredentials(operator)
  })
  await importSites(owner, controller, [site.id])
  const sent = []
  page.on('request', (request) => sent.push(request.postData()))

  await page.goto(`/app/controllers/${controller.id}`)
  await expect(page.getByText('None, so the SSH port is closed')).toBeVisible()
  await button(page, 'Add SSH key').click()
  await field(page, 'Public key').fill(
    '-----BEGIN OPENSSH PRIVATE KEY-----\nabc'
  )
  await button(page, 'Add key').click()
  await expect(dialogOf(page).getByText('This is a private key')).toBeVisible()
  expect(sent.join()).not.toContain('PRIVATE')
  await expectAccessible(page)

  const line = `${newPublicKey()} admin@laptop\n`
  await page.evaluate((text) => navigator.clipboard.writeText(text), line)
  await button(page, 'Paste from clipboard').click()
  await expect(field(page, 'Public key')).toHaveValue(line.trim())
  await button(page, 'Add key').click()

  await expect(page.getByText('Opens the console')).toBeVisible()
  const { items } = await owner.get(`/controllers/${controller.id}/ssh-keys`)
  await expect(page.getByText(items[0].fingerprint)).toBeVisible()
  await expect(page.getByText(/^ssh -p \d+ 127\.0\.0\.1$/)).toBeVisible()
  await button(page, 'Installed on 0 of 1 device').click()
  await expect(page.getByRole('link', { name: 'Loading bay' })).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Remove key: admin@laptop').click()
  await button(dialogOf(page), 'Remove key').click()
  await expect(page.getByText('None, so the SSH port is closed')).toBeVisible()
})
