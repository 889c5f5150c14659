import { chooseFile, downloadedBy } from './support/files.js'
import {
  expect,
  expectAccessible,
  signInAsMember,
  test
} from './support/fixtures.js'
import { dialogOf } from './support/lists.js'
import { button, chooseFromMenu } from './support/shell.js'

const MENU = 'Export or import passwords'
const STAFF = { name: 'Café', password: 'staff password' }

async function openWifi(page, owner) {
  const site = await owner.addSite()
  await owner.post(`/sites/${site.id}/ssids`, STAFF)
  await page.goto(`/app/sites/${site.id}/wifi`)
  await expect(page.getByRole('heading', { name: STAFF.name })).toBeVisible()
  return site
}

async function drop(page, text) {
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer()
    transfer.items.add(new File([content], 'passwords.json'))
    return transfer
  }, text)
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer })
}

test('acceptance 5: an export warns first, and imports again as no changes', async ({
  page,
  owner
}) => {
  await openWifi(page, owner)
  await chooseFromMenu(page, MENU, 'Export passwords')
  await expect(dialogOf(page)).toContainText('in plain text')
  const { text } = await downloadedBy(page, () =>
    button(dialogOf(page), 'Export').click()
  )
  expect(JSON.parse(text)).toEqual({ version: 1, ssids: [STAFF] })

  const resaved = {
    name: 'saved on Windows.json',
    text: `\uFEFF${text.replaceAll('\n', '\r\n')}`
  }
  await chooseFile(page, resaved, () =>
    chooseFromMenu(page, MENU, 'Import passwords')
  )
  await expect(dialogOf(page)).toContainText('No changes')
})

test('a dropped file is previewed row by row', async ({ page, owner }) => {
  const site = await openWifi(page, owner)
  await drop(page, 'name,password')
  await expect(
    page.getByText('passwords.json is not a password file')
  ).toBeVisible()

  const ssids = [
    { ...STAFF, password: 'a new password' },
    { name: 'Guests', password: 'welcome all' },
    { name: 'Tills', password: 'not wanted here' },
    { name: 'Short', password: '1234567' }
  ]
  await drop(page, JSON.stringify({ version: 1, ssids }))
  await expect(
    page.getByRole('group', { name: 'Rejected rows' })
  ).toContainText('Row 4: ShortPassword must be 8 to 63 characters')
  await page.getByRole('checkbox', { name: 'Tills' }).click()
  await expectAccessible(page)
  await button(dialogOf(page), 'Import').click()

  await expect(page.getByRole('heading', { name: 'Guests' })).toBeVisible()
  const file = await owner.get(`/sites/${site.id}/ssids/export`)
  expect(file.ssids).toEqual(ssids.slice(0, 2))
})

test('a viewer is offered neither', async ({ page, owner, server }) => {
  const site = await openWifi(page, owner)
  await signInAsMember(page, server, owner, 'viewer', site)
  await page.reload()
  await expect(page.getByRole('heading', { name: STAFF.name })).toBeVisible()
  await expect(button(page, MENU)).toHaveCount(0)
})
