import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import {
  API_KEY,
  plainDriver,
  startPlainController
} from '#server/controllers/testing/plain-controller.js'
import { freePort } from '#server/testing/ports.js'
import {
  approveCertificate,
  signInToController,
  stepOf,
  testAddress
} from './support/controllers.js'
import { test as base, expect, expectAccessible } from './support/fixtures.js'
import { dialogOf, rowOf, rowsOf } from './support/lists.js'
import { button, field, linkTo, openScreen } from './support/shell.js'

const test = base.extend({
  async plain({ server, consoleErrors }, use) {
    // Chromium logs each refusal, and the test of a controller is made of them.
    consoleErrors.allow(/status of (409|422|428|502)/)
    server.services.controllers.drivers.unshift(plainDriver)
    let stop
    await use(await startPlainController({ after: (end) => (stop = end) }))
    await stop()
  },

  async linked({ server, owner, plain }, use) {
    const { controller } = await linkController(owner, {
      port: plain.port,
      credentials: { apiKey: API_KEY }
    })
    const [site] = await importSites(owner, controller, ['shop'])
    await use({
      site,
      address: `/app/controllers/${controller.id}`,
      sync: () => server.services.controllers.sync(controller.id)
    })
  }
})

test('acceptance 12: an unreachable controller shows the message, is kept offline and imports nothing', async ({
  page,
  owner,
  plain
}) => {
  const port = await freePort()
  await page.goto('/app/sites')
  await testAddress(page, { port, name: 'Back office' })
  await expect(dialogOf(page)).toContainText(
    `Controller unreachable at 127.0.0.1:${port}`
  )
  await expect(stepOf(page, /^Port/)).toContainText('Failed')
  await expectAccessible(page)
  expect((await owner.get('/sites')).total).toBe(0)

  await button(page, 'Retry').click()
  await expect(stepOf(page, /^Port/)).toContainText('Failed')
  await button(page, 'Close').click()
  await openScreen(page, 'Controllers')
  await expect(rowsOf(page)).toHaveCount(1)
  await expect(rowOf(page, 'Back office')).toContainText('Offline')
  await expectAccessible(page)

  await page.getByRole('link', { name: /Back office/ }).click()
  await button(page, 'Edit').click()
  await field(page, 'Port').fill(String(plain.port))
  await button(page, 'Save').click()
  await approveCertificate(page)
  await signInToController(page, { 'API key': API_KEY })
  await button(page, 'Import').click()
  await expect(linkTo(page, /Depot/)).toBeVisible()
  expect((await owner.get('/controllers')).total).toBe(1)
})

test('a pasted URL leads step by step to the sites, and more can be imported later @smoke', async ({
  page,
  owner,
  plain
}) => {
  await page.goto('/app/controllers')
  await testAddress(page, {
    host: `https://127.0.0.1:${plain.port}/manage`,
    name: 'Back office'
  })
  await expect(stepOf(page, 'Certificate')).toContainText('Needs you')
  await expectAccessible(page)
  await approveCertificate(page)

  await signInToController(page, { 'API key': 'mistyped' })
  await expect(dialogOf(page)).toContainText('The key was refused')
  await expectAccessible(page)
  await signInToController(page, { 'API key': API_KEY })
  await page.getByRole('checkbox', { name: 'Depot' }).click()
  await expectAccessible(page)
  await button(page, 'Import').click()
  await expect(dialogOf(page)).toBeHidden()
  expect((await owner.get('/sites')).total).toBe(1)

  await page.getByRole('link', { name: /Back office/ }).click()
  await button(page, 'Import sites').click()
  await expect(
    page.getByRole('checkbox', { name: 'Shop (imported)' })
  ).toBeDisabled()
  await button(page, 'Import').click()
  await expect(linkTo(page, /Depot/)).toBeVisible()
  await expectAccessible(page)
})

test('a changed certificate and a refused key each have their repair', async ({
  page,
  plain,
  linked
}) => {
  await plain.replaceCertificate()
  await linked.sync()
  await linked.sync()
  await page.goto('/app/sites')
  await expect(rowOf(page, 'Shop')).toContainText('Controller unauthorized')
  await linkTo(page, /Shop/).click()
  await page.getByRole('link', { name: 'Controller', exact: true }).click()
  await expect(button(page, 'Review certificate')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Review certificate').click()
  await expect(dialogOf(page)).toContainText('The certificate has changed')
  await approveCertificate(page)
  await expect(page.getByText('Back office is online.')).toBeVisible()

  plain.apiKey = 'a newer key'
  await linked.sync()
  await page.reload()
  await expect(page.getByText('Sign-in refused')).toBeVisible()
  await button(page, 'Change sign-in').click()
  await signInToController(page, { 'API key': plain.apiKey })
  await expect(page.getByText('Back office is online.')).toBeVisible()
})

test('a different controller at the new address brings a warning', async ({
  page,
  plain,
  linked
}) => {
  await plain.stop()
  plain.identity = 'another'
  await plain.start(0)
  await page.goto(linked.address)
  await button(page, 'Edit').click()
  await field(page, 'Port').fill(String(plain.port))
  await button(page, 'Save').click()
  await expect(dialogOf(page)).toContainText(
    'A different controller answers at this address'
  )
  await page
    .getByRole('checkbox', { name: 'It replaces the old controller' })
    .click()
  await button(page, 'Use this controller').click()
  await expect(page.getByText('Back office was saved.')).toBeVisible()
})

test('its sites are read-only until changes are on, and outlive it', async ({
  page,
  linked
}) => {
  const wifi = `/app/sites/${linked.site.id}/wifi`
  await page.goto(wifi)
  await expect(page.getByText('Plain is read-only')).toBeVisible()
  await expect(button(page, 'Add network')).toBeHidden()
  await expectAccessible(page)

  await page.getByRole('link', { name: 'Controller', exact: true }).click()
  await page.getByRole('switch').click()
  await button(page, 'Turn on changes').click()
  await expect(page.getByRole('switch')).toBeChecked()
  await page.goto(wifi)
  await expect(button(page, 'Add network')).toBeVisible()

  await page.goto(linked.address)
  await button(page, 'Remove').click()
  await expect(dialogOf(page)).toContainText(
    'Its site is kept here, with its history'
  )
  await button(page, 'Remove controller').click()
  await expect(page.getByText('No local controllers')).toBeVisible()

  await openScreen(page, 'Sites')
  await expect(rowOf(page, 'Shop')).toBeVisible()
})
