import { pendingSetupCode } from '#server/accounts/sign-up-policy.js'
import { expect, expectAccessible, PASSWORD, test } from './support/fixtures.js'
import {
  button,
  chooseFromMenu,
  field,
  fillSignUp,
  linkTo,
  pathOf,
  signInByForm,
  titleOf
} from './support/shell.js'

async function inviteTo(owner, role) {
  const site = await owner.addSite()
  const { url } = await owner.post(`/accounts/${owner.accountId}/invites`, {
    role,
    siteIds: [site.id]
  })
  return pathOf(url)
}

test('a new server opens on sign-up, and its first person stays signed in over a reload, and signs out @smoke', async ({
  page,
  context
}) => {
  await page.goto('/')
  await expect(page).toHaveTitle('Create your account · Sitewave')

  await fillSignUp(page, { password: 'seven77' })
  await button(page, 'Create account').click()
  await expect(field(page, 'Password')).toBeFocused()
  await expect(field(page, 'Password')).toHaveAccessibleDescription(
    /at least 8 characters/
  )
  await expectAccessible(page)

  await field(page, 'Password').fill(PASSWORD)
  await page.keyboard.press('Enter')
  await expect(button(page, 'Create your first site')).toBeVisible()
  await page.reload()
  await expect(titleOf(page)).toHaveText('Sites')
  expect(await context.cookies()).toMatchObject([{ httpOnly: true }])

  await chooseFromMenu(page, 'Account of Owner', 'Sign out')
  await expect(page).toHaveURL('/app/sign-in')
  await expect(page).toHaveTitle('Sign in · Sitewave')
  await expectAccessible(page)
  expect(await context.cookies()).toEqual([])
})

test('password managers find a real form with the standard hints', async ({
  page,
  server
}) => {
  await server.signUp()
  await page.goto('/app/sign-in')
  await expect(page.locator('form input[autocomplete=username]')).toBeVisible()
  await expect(
    page.locator('form input[type=password][autocomplete=current-password]')
  ).toBeVisible()
  await page.goto('/app/sign-up')
  await expect(
    page.locator('form input[type=password][autocomplete=new-password]')
  ).toBeVisible()
  await button(page, 'Show what I typed').click()
  await expect(field(page, 'Password')).not.toHaveAttribute('type', 'password')
})

test('a wrong password is explained and the typing is kept', async ({
  page,
  server,
  consoleErrors
}) => {
  consoleErrors.allow(/401/)
  const { email } = await server.signUp()
  await page.goto('/app/sign-in')
  await signInByForm(page, email, 'not the password')
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password')
  await expect(field(page, 'Email')).toHaveValue(email)
  await signInByForm(page, email)
  await expect(titleOf(page)).toHaveText('Sites')
})

test("the server's 422 appears at its field, which takes the focus", async ({
  page,
  server,
  consoleErrors
}) => {
  consoleErrors.allow(/422/)
  await server.signUp({ email: 'owner@example.com' })
  await page.goto('/app/sign-up')
  await fillSignUp(page)
  await page.keyboard.press('Enter')
  await expect(field(page, 'Email')).toHaveAccessibleDescription(
    /already has an account/
  )
  await expect(field(page, 'Email')).toBeFocused()
})

test.describe('on a server with a public address', () => {
  test.use({ serverOptions: { publicUrl: 'https://sitewave.example.com' } })

  test('the first account needs the setup code, and later ones an invite', async ({
    page,
    server,
    consoleErrors
  }) => {
    consoleErrors.allow(/422/)
    await page.goto('/app/sign-up')
    await fillSignUp(page)
    await page.keyboard.press('Enter')
    await expect(field(page, 'Setup code')).toHaveAttribute(
      'aria-invalid',
      'true'
    )
    await field(page, 'Setup code').fill(
      await pendingSetupCode(server.services)
    )
    await page.keyboard.press('Enter')

    await chooseFromMenu(page, 'Account of Owner', 'Sign out')
    await page.getByRole('link', { name: 'Create an account' }).click()
    await expect(page.getByText('by invite only')).toBeVisible()
  })
})

test('an invite link signs a new person up, and works once', async ({
  page,
  server,
  consoleErrors
}) => {
  consoleErrors.allow(/4\d\d/)
  const link = await inviteTo(await server.signUp({ name: 'Owner' }), 'manager')
  await page.goto(link)
  await expect(page.getByText('Owner has invited you')).toBeVisible()
  await expect(page.getByText('Site manager')).toBeVisible()
  await expectAccessible(page)
  await page.reload()
  await fillSignUp(page)
  await page.keyboard.press('Enter')
  await expect(linkTo(page, /Warehouse/)).toBeVisible()

  await page.goto(link)
  await expect(page.getByRole('alert')).toContainText(/invite/i)
  await expectAccessible(page)
})

test('someone with an account signs in on the invite page and accepts', async ({
  page,
  server
}) => {
  const link = await inviteTo(await server.signUp(), 'viewer')
  const guest = await server.signUp()
  await page.goto(link)
  await button(page, 'Sign in').click()
  await signInByForm(page, guest.email)
  await button(page, 'Accept invite').click()
  await expect(linkTo(page, /Warehouse/)).toBeVisible()
})
