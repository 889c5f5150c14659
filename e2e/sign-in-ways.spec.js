import { GOOGLE_PERSON, startGoogle } from '#server/accounts/testing/google.js'
import { expect, expectAccessible, test } from './support/fixtures.js'
import { button, field, pathOf, titleOf } from './support/shell.js'

test("an owner's reset link sets a member's password, once", async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/422/)
  const member = await server.addMember(owner, 'owner')
  await page.goto('/app/settings/members')
  await button(page, `Actions for ${member.user.name}`).click()
  await page.getByRole('menuitem', { name: 'Reset password' }).click()
  await button(page, 'Create reset link').click()
  const link = pathOf(await page.getByTestId('Reset link').innerText())
  await expectAccessible(page)

  await page.goto(link)
  await expect(page.getByText(`For ${member.email}.`)).toBeVisible()
  await field(page, 'New password').fill('a new password')
  await expectAccessible(page)
  await button(page, 'Set password').click()
  await expect(button(page, `Account of ${member.user.name}`)).toBeVisible()

  await page.goto(link)
  await expect(page.getByText('expired or was already used')).toBeVisible()
})

const withGoogle = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  async google({}, use) {
    const google = await startGoogle()
    await use(google)
    await google.stop()
  },
  serverOptions: ({ google }, use) => use(google.settings)
})

const continueWithGoogle = (page) =>
  button(page, 'Continue with Google').click()

withGoogle(
  'Google signs someone in, back to where they were going',
  async ({ page }) => {
    await page.goto('/app/settings')
    await expect(button(page, 'Continue with Google')).toBeVisible()
    await expectAccessible(page)
    await continueWithGoogle(page)
    await expect(titleOf(page)).toHaveText('Settings')
    await expect(page.getByText('google.user@example.com')).toBeVisible()
    await expect(button(page, 'Change password')).toHaveCount(0)
    await page.reload()
    await expect(titleOf(page)).toHaveText('Settings')
  }
)

withGoogle(
  'Google accepts an invite where sign-up is closed',
  async ({ page, server }) => {
    const owner = await server.signUp()
    await owner.addSite()
    await owner.put('/server/settings', { signUp: 'closed' })
    const { url } = await owner.post(`/accounts/${owner.accountId}/invites`, {
      role: 'owner'
    })
    await page.goto(pathOf(url))
    await continueWithGoogle(page)
    await expect(titleOf(page)).toHaveText('Sites')
    await expect(page.getByRole('main')).toContainText('Warehouse')
  }
)

withGoogle(
  'a password account is not opened, and a cancelled trip says so',
  async ({ page, server, google, consoleErrors }) => {
    consoleErrors.allow(/409/)
    await server.signUp({ email: GOOGLE_PERSON.email })
    await page.goto('/app/')
    await continueWithGoogle(page)
    await expect(page.getByText('Sign in with its password')).toBeVisible()
    await expectAccessible(page)

    google.service.once('beforeAuthorizeRedirect', ({ url }) => {
      url.searchParams.delete('code')
      url.searchParams.set('error', 'access_denied')
    })
    await page.getByRole('link', { name: 'Back to sign-in' }).click()
    await continueWithGoogle(page)
    await expect(page.getByText('was not completed')).toBeVisible()
  }
)
