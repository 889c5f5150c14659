// Google, as an OpenID Connect provider.
import {
  ApiError,
  notFound,
  unauthorized
} from '#server/platform/http/errors.js'

const TIMEOUT_S = 8
const CLOCK_TOLERANCE_S = 120

const refused = () =>
  unauthorized('Google did not confirm this sign-in. Try again.')

/** Null until one of the client IDs is set, and only then are its libraries loaded. */
export async function createGoogle({ settings, log }) {
  const { googleIssuer: issuer, googleClientId: webClientId } = settings
  const { googleIosClientId: ios, googleAndroidClientId: android } = settings
  const audience = [webClientId, ios, android].filter(Boolean)
  if (audience.length === 0) return null
  const { createRemoteJWKSet, errors, jwtVerify } = await import('jose')
  const oidc = await import('openid-client')

  function unreachable(error) {
    log.warn({ reason: error.message }, 'Google cannot be reached')
    return new ApiError(
      502,
      'This server cannot reach Google. Try again later.'
    )
  }

  async function discover() {
    const client = await oidc.discovery(
      new URL(issuer),
      audience[0],
      settings.googleClientSecret,
      undefined,
      {
        timeout: TIMEOUT_S,
        // The setting allows plain HTTP on loopback alone.
        execute: issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : []
      }
    )
    const keys = createRemoteJWKSet(new URL(client.serverMetadata().jwks_uri))
    return { client, keys }
  }

  let discovered
  const provider = () =>
    (discovered ??= discover().catch((error) => {
      discovered = undefined
      throw unreachable(error)
    }))

  async function webClient() {
    if (!webClientId) throw notFound('Google sign-in is off for browsers')
    return (await provider()).client
  }

  return {
    /** What an app needs in order to offer it. */
    offer: { issuer, web: Boolean(webClientId), ios, android },

    /** The claims of an ID token that Google made for one of our clients. */
    async verify(idToken, now) {
      const { keys } = await provider()
      try {
        const { payload } = await jwtVerify(idToken, keys, {
          // Google writes its name both with and without the scheme.
          issuer: [issuer, new URL(issuer).host],
          audience,
          algorithms: ['RS256'],
          requiredClaims: ['sub', 'exp'],
          maxTokenAge: '10 minutes',
          clockTolerance: CLOCK_TOLERANCE_S,
          currentDate: new Date(now)
        })
        return payload
      } catch (error) {
        const isTokenAtFault =
          error instanceof errors.JOSEError &&
          !['ERR_JWKS_TIMEOUT', 'ERR_JOSE_GENERIC'].includes(error.code)
        throw isTokenAtFault ? refused() : unreachable(error)
      }
    },

    /** Where to send a browser, and the `checks` that its return must pass. */
    async begin(redirectUri) {
      const checks = {
        pkceCodeVerifier: oidc.randomPKCECodeVerifier(),
        expectedState: oidc.randomState(),
        expectedNonce: oidc.randomNonce()
      }
      const url = oidc.buildAuthorizationUrl(await webClient(), {
        redirect_uri: redirectUri,
        scope: 'openid email profile',
        prompt: 'select_account',
        state: checks.expectedState,
        nonce: checks.expectedNonce,
        code_challenge_method: 'S256',
        code_challenge: await oidc.calculatePKCECodeChallenge(
          checks.pkceCodeVerifier
        )
      })
      return { url: url.href, checks }
    },

    /** Exchanges the address that a browser came back to for an ID token. */
    async finish(url, checks) {
      const client = await webClient()
      try {
        return (await oidc.authorizationCodeGrant(client, url, checks)).id_token
      } catch (error) {
        // A failed fetch is a TypeError.
        if (error instanceof TypeError || error.code === 'OAUTH_TIMEOUT') {
          throw unreachable(error)
        }
        log.warn(
          { reason: error.error ?? error.message },
          'Google refused a sign-in'
        )
        throw refused()
      }
    }
  }
}
