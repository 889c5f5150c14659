import https from 'node:https'
import { HOUR } from '#rules/time.js'
import { readValue, writeValue } from '#server/platform/db/values.js'
import { advertisedHosts, hostOf } from './addresses.js'

const RENEW_EVERY_MS = HOUR

// Longer than the pause between a backend's syncs, which then share one handshake.
const KEEP_ALIVE_MS = 20_000

// Every report is a full handshake, and larger curves triple its cost.
const KEY_EXCHANGE_CURVES = 'X25519:P-256'

const REMEMBERED_HOSTS = 8

/** A device learns of a new DEVICE_URL by calling the old one, which must stay valid. */
async function rememberDeviceHosts(db, { deviceUrl }) {
  const earlier = JSON.parse((await readValue(db, 'deviceHosts')) ?? '[]')
  if (!deviceUrl || earlier[0] === hostOf(deviceUrl)) return earlier
  const hosts = [...new Set([hostOf(deviceUrl), ...earlier])].slice(
    0,
    REMEMBERED_HOSTS
  )
  await writeValue(db, 'deviceHosts', JSON.stringify(hosts))
  return hosts
}

/**
 * The HTTPS server that devices call, under our own authority. Its certificate
 * is renewed in place, which also picks up new addresses of this machine.
 */
export async function createControllerServer(
  { db, authority, settings, log },
  handler
) {
  const deviceHosts = await rememberDeviceHosts(db, settings)
  const hosts = () => new Set([...advertisedHosts(settings), ...deviceHosts])
  const issue = async () => ({
    ...(await authority.issue([...hosts()])),
    ecdhCurve: KEY_EXCHANGE_CURVES
  })

  const server = https.createServer(
    {
      ...(await issue()),
      handshakeTimeout: 20_000,
      requestTimeout: 60_000,
      keepAliveTimeout: KEEP_ALIVE_MS
    },
    (request, response) => {
      request.onControllerPort = true
      handler(request, response)
    }
  )
  const renewal = setInterval(() => {
    issue()
      .then((context) => server.setSecureContext(context))
      .catch((err) => log.error({ err }, 'Certificate renewal failed'))
  }, RENEW_EVERY_MS).unref()
  server.on('close', () => clearInterval(renewal))
  return server
}
