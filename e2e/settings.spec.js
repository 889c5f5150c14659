import { httpClient } from '#server/testing/http-client.js'
import {
  expect,
  expectAccessible,
  PASSWORD,
  signInAs,
  test
} from './support/fixtures.js'
import { confirmFromMenu, dialogOf } from './support/lists.js'
import {
  button,
  chooseFromMenu,
  field,
  radio,
  titleOf
} from './support/shell.js'

test('name and password are changed, and the new password signs in', async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/422/)
  await page.goto('/app/settings')
  await field(page, 'Name').fill('Account Owner')
  await page.keyboard.press('Enter')
  await expect(button(page, 'Account of Account Owner')).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Change password').click()
  await field(page, 'Current password').fill('a wrong guess')
  await field(page, 'New password').fill('a new password')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toHaveText(
    'This is not your current password'
  )
  await field(page, 'Current password').fill(PASSWORD)
  await page.keyboard.press('Enter')
  await expect(page.getByText('Your password is changed.')).toBeVisible()

  await button(page, 'Sign out').click()
  await expect(titleOf(page)).toHaveText('Sign in')
  const { user } = await server.anonymous.post('/auth/login', {
    email: owner.email,
    password: 'a new password'
  })
  expect(user.name).toBe('Account Owner')
})

test('an API token is shown once, works, and stops when revoked', async ({
  page,
  server,
  owner
}) => {
  await page.goto('/app/settings')
  await button(page, 'New API token').click()
  await field(page, 'Label').fill('Backup script')
  await page.keyboard.press('Enter')
  const token = await page.getByTestId('API token').textContent()
  await expectAccessible(page)
  const script = httpClient(server.url, { token })
  expect((await script.get('/me')).email).toBe(owner.email)

  await button(page, 'Done').click()
  await expect(page.locator('body')).not.toContainText(token)
  await button(page, 'Revoke Backup script').click()
  await button(dialogOf(page), 'Revoke').click()
  await expect(page.getByText('Backup script was revoked.')).toBeVisible()
  expect((await script.request('GET', '/me')).status).toBe(401)
})

test('the operator chooses who may sign up', async ({ page, owner }) => {
  await page.goto('/app/settings')
  await radio(page, 'Invited people').click()
  await expect(radio(page, 'Invited people')).toBeChecked()
  expect((await owner.get('/server/settings')).signUp).toBe('closed')
})

test('nobody else is offered that choice', async ({ page, server }) => {
  await server.signUp()
  const other = await server.signUp()
  await signInAs(page, server, other)
  await page.goto('/app/settings')
  await expect(page.getByText(other.email)).toBeVisible()
  await expect(page.getByText('Who may sign up')).toHaveCount(0)
})

test('someone is invited, given another role, and removed @smoke', async ({
  page,
  server,
  owner
}) => {
  await owner.addSite({ name: 'Shop' })
  await owner.addSite({ name: 'Depot' })
  await page.goto('/app/settings/members')
  await button(page, 'Invite someone').click()
  await button(page, 'Create invite link').click()
  await expect(page.getByRole('alert')).toHaveText('Choose at least one site')
  await page.getByRole('checkbox', { name: 'Shop' }).click()
  await expectAccessible(page)
  await button(page, 'Create invite link').click()
  const link = new URL(await page.getByTestId('Invite link').textContent())
  await button(page, 'Done').click()
  await expect(page.getByText('Viewer · Shop')).toBeVisible()

  const member = await server.signUp({
    name: 'New Member',
    invite: link.hash.slice(1)
  })
  const sitesOfMember = async () =>
    (await member.get('/sites')).items.map(
      ({ name, role }) => `${name}: ${role}`
    )
  await page.reload()
  await chooseFromMenu(page, 'Actions for New Member', 'Change access')
  await radio(page, 'Manager').click()
  await page.getByRole('checkbox', { name: 'Depot' }).click()
  await button(page, 'Save').click()
  await expect.poll(sitesOfMember).toEqual(['Depot: manager', 'Shop: manager'])
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expectAccessible(page)

  await confirmFromMenu(page, 'New Member', 'Remove member')
  await expect.poll(sitesOfMember).toEqual([])
})

test('the last owner is told why they cannot leave', async ({
  page,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/409/)
  await page.goto('/app/settings/members')
  await confirmFromMenu(page, owner.user.name, 'Remove member')
  await expect(page.getByText('An account needs an owner')).toBeVisible()
})

test('a phone is given the address, the authority and its fingerprint', async ({
  page,
  owner
}) => {
  const { url, authorityUrl, fingerprint } = await owner.get('/server/connect')
  await page.goto('/app/connect-phone')
  for (const text of [url, authorityUrl, fingerprint]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible()
  }
  await radio(page, 'Android').click()
  await expect(
    page.getByText(/Install a certificate › CA certificate/)
  ).toBeVisible()
  await expectAccessible(page)
})
