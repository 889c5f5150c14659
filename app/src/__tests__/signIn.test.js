import { screen } from '@testing-library/react-native'
import { authorize } from 'react-native-app-auth'

import { api } from 'api'
import { expectText, fill, launchSignedOut, press } from 'testing/phone'

const expectSignedIn = async () =>
  expect(
    await screen.findByRole('heading', { name: 'Sites' })
  ).toBeOnTheScreen()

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
