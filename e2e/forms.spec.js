import {
  expect,
  expectAccessible,
  NO_SERVER,
  test
} from './support/fixtures.js'
import {
  button,
  chooseFromMenu,
  field,
  linkTo,
  openScreen,
  titleOf
} from './support/shell.js'

const question = (page) =>
  page.getByRole('dialog', { name: 'Discard your changes?' })

/** Arrives from Settings, so that Back has somewhere to go. */
async function editSite(page, owner) {
  const site = await owner.addSite()
  await page.goto('/app/settings')
  await openScreen(page, 'Sites')
  await chooseFromMenu(page, 'Actions for Warehouse', 'Edit site')
  await expect(field(page, 'Name')).toBeFocused()
  return site
}

test('an error sits at its field and takes the focus, and Enter saves', async ({
  page,
  owner
}) => {
  await editSite(page, owner)
  await field(page, 'Name').fill('')
  await button(page, 'Save').click()
  await expect(field(page, 'Name')).toBeFocused()
  await expect(field(page, 'Name')).toHaveAccessibleDescription(
    'Name is required'
  )
  await expectAccessible(page)

  await page.keyboard.type('Depot')
  await expect(page.getByRole('alert')).toHaveCount(0)
  await page.keyboard.press('Enter')
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(linkTo(page, /Depot/)).toBeVisible()
})

test('a form that its address opens starts in its first field', async ({
  page,
  owner
}) => {
  const site = await owner.addSite()
  await page.goto(`/app/sites/${site.id}/wifi?ssid=new`)
  await expect(field(page, 'Name')).toBeFocused()
  await page.keyboard.type('Guests')
  await expect(field(page, 'Name')).toHaveValue('Guests')
})

test('Escape closes an untouched form at once, and asks about a changed one', async ({
  page,
  owner
}) => {
  await editSite(page, owner)
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await chooseFromMenu(page, 'Actions for Warehouse', 'Edit site')
  await field(page, 'Name').fill('Depot')
  await page.keyboard.press('Escape')
  await expect(question(page)).toBeVisible()
  await expectAccessible(page)
  await page.keyboard.press('Escape')
  await expect(field(page, 'Name')).toHaveValue('Depot')
  await expect(field(page, 'Name')).toBeFocused()

  await page.keyboard.press('Escape')
  await button(page, 'Discard').click()
  await expect(field(page, 'Name')).toHaveCount(0)
  await expect(button(page, 'Actions for Warehouse')).toBeFocused()
})

test("the browser's Back and reload ask before losing edits", async ({
  page,
  owner
}) => {
  await editSite(page, owner)
  await page.keyboard.type(' two')

  const asking = page.waitForEvent('dialog')
  await page.evaluate(() => setTimeout(() => location.reload()))
  await (await asking).dismiss()

  await page.evaluate(() => history.back())
  await button(question(page), 'Keep editing').click()
  await expect(page).toHaveURL('/app/sites')
  await expect(field(page, 'Name')).toHaveValue(/two/)

  await page.evaluate(() => history.back())
  await button(question(page), 'Discard').click()
  await expect(titleOf(page)).toHaveText('Settings')
  await expect(page).toHaveURL('/app/settings')
})

test('a link asks before leaving a form on the page, but not once it is saved', async ({
  page,
  owner
}) => {
  await page.goto('/app/settings')
  await field(page, 'Name').fill('Second owner')
  await openScreen(page, 'Sites')
  await button(question(page), 'Keep editing').click()
  await field(page, 'Name').press('Enter')
  await expect(button(page, 'Account of Second owner')).toBeVisible()

  await openScreen(page, 'Sites')
  await expect(titleOf(page)).toHaveText('Sites')
  expect((await owner.get('/me')).name).toBe('Second owner')
})

test("the second editor is told, keeps their typing, and does not undo the first's", async ({
  page,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/409/)
  const site = await editSite(page, owner)
  await field(page, 'Name').fill('Mine')
  await owner.put(`/sites/${site.id}`, {
    name: 'Theirs',
    timezone: 'Europe/Paris'
  })
  await page.keyboard.press('Enter')

  await expect(page.getByRole('alert')).toContainText(
    'They set Name to Theirs.'
  )
  await expect(field(page, 'Name')).toHaveValue('Mine')
  await expect(field(page, 'Time zone')).toHaveValue('Europe/Paris')
  await expectAccessible(page)

  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  expect(await owner.get(`/sites/${site.id}`)).toMatchObject({
    name: 'Mine',
    timezone: 'Europe/Paris'
  })
})

test('a save that meets no server loses nothing, and works once it is back', async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(NO_SERVER)
  const site = await editSite(page, owner)
  await field(page, 'Name').fill('Depot')
  await server.stop()
  await page.keyboard.press('Enter')
  await expect(page.getByText('What you typed stays here')).toBeVisible()
  await expect(button(page, 'Save')).toBeDisabled()

  await server.start()
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  expect((await owner.get(`/sites/${site.id}`)).name).toBe('Depot')
})
