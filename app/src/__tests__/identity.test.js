import Clipboard from '@react-native-clipboard/clipboard'
import { screen } from '@testing-library/react-native'
import { authorize } from 'react-native-app-auth'

import { api } from 'api'
import { aController } from 'testing/fixtures'
import {
  expectText,
  fill,
  launchAt,
  launchSignedOut,
  press
} from 'testing/phone'

const KEY = `ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAI${'A'.repeat(43)}`

function launchAtController(product) {
  const controller = aController({ product })
  return launchAt('Controller', {
    controllers: [controller],
    params: { controllerId: controller.id }
  })
}

const expectSignedIn = async () =>
  expect(
    await screen.findByRole('heading', { name: 'Sites' })
  ).toBeOnTheScreen()

test('an SSH key is added from the clipboard and removed; options are refused', async () => {
  const fake = await launchAtController('sitewave')
  await press('Add SSH key')
  await fill({ 'Public key': `no-pty ${KEY}` })
  await press('Add key')
  await expectText(/Key options/)
  expect(api.sshKeys.create).not.toHaveBeenCalled()

  Clipboard.getString.mockResolvedValueOnce(`${KEY} admin@laptop\n`)
  await press('Paste from clipboard')
  await press('Add key')
  await expectText('Opens the console')
  expect(fake.data.sshKeys).toMatchObject([
    { publicKey: KEY, label: 'admin@laptop' }
  ])

  await press('Remove key: admin@laptop')
  await press('Remove key')
  await expectText(/the SSH port is closed/)
})

test('a UniFi controller says that it takes no keys', async () => {
  await launchAtController('unifi')
  await expectText(/cannot install SSH keys on a UniFi/)
  expect(screen.queryByRole('button', { name: 'Add SSH key' })).toBeNull()
})

test('a pasted reset link sets a password and signs in', async () => {
  await launchSignedOut()
  await press('Forgot your password?', 'link')
  expect(screen.queryByText('Continue with Google')).toBeNull()
  await fill({ 'Reset link': ' https://sitewave.test/app/reset-password#abc ' })
  await press('Open link')
  await fill({ 'New password': 'a new password' })
  await press('Set password')
  await expectSignedIn()
  expect(api.auth.resetPassword).toHaveBeenCalledWith({
    token: 'abc',
    password: 'a new password'
  })
})

test('Google sign-in survives a cancel, and names this server in its nonce', async () => {
  await launchSignedOut({
    google: { issuer: 'https://issuer.test', ios: 'ios-client' }
  })
  authorize.mockRejectedValueOnce(new Error('User cancelled flow'))
  await press('Continue with Google')
  await expectText(/was not completed/)

  authorize.mockResolvedValueOnce({ idToken: 'id-token' })
  await press('Continue with Google')
  await expectSignedIn()
  expect(api.auth.google).toHaveBeenCalledWith({ idToken: 'id-token' })
  expect(authorize.mock.lastCall[0]).toMatchObject({
    clientId: 'ios-client',
    additionalParameters: {
      nonce: expect.stringContaining(' https://sitewave.test ')
    }
  })
})
