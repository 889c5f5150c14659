import { Platform } from 'react-native'
import { authorize } from 'react-native-app-auth'
import uuid from 'react-native-uuid'

import { phoneNonce } from '#rules/google.js'
import { api } from 'api'

// Google allows an app's own id as the scheme. The native projects register it.
const REDIRECT_URL = 'app.sitewave:/oauth2redirect'

/** Signs in through the system's browser, and resolves with what the server answered. */
export async function enterWithGoogle({ google, serverUrl, invite }) {
  const { idToken } = await authorize({
    issuer: google.issuer,
    clientId: google[Platform.OS],
    redirectUrl: REDIRECT_URL,
    scopes: ['openid', 'email', 'profile'],
    additionalParameters: {
      prompt: 'select_account',
      nonce: phoneNonce(serverUrl, uuid.v4())
    }
  })
  return api.auth.google({ idToken, invite })
}
