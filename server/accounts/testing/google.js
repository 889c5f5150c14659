import { OAuth2Server } from 'oauth2-mock-server'

export const GOOGLE_PERSON = {
  sub: '1001',
  email: 'Google.User@example.com',
  email_verified: true,
  name: 'Google User'
}

/** A real OpenID Connect provider on loopback, which signs in whoever `person` is. */
export async function startGoogle() {
  const provider = new OAuth2Server()
  await provider.issuer.keys.generate('RS256')
  await provider.start(0, '127.0.0.1')
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`
  const google = {
    person: GOOGLE_PERSON,
    service: provider.service,
    settings: {
      googleIssuer: provider.issuer.url,
      googleClientId: 'web-client',
      googleClientSecret: 'web-secret',
      googleIosClientId: 'ios-client'
    },
    /** The ID token that a phone would get. */
    idToken: (claims) =>
      provider.issuer.buildToken({
        scopesOrTransform: (header, payload) =>
          Object.assign(payload, GOOGLE_PERSON, { aud: 'ios-client' }, claims)
      }),
    stop: () => provider.listening && provider.stop()
  }
  provider.service.on('beforeTokenSigning', ({ payload }) =>
    Object.assign(payload, google.person)
  )
  return google
}
