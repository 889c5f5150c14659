import { once } from 'node:events'
import net from 'node:net'
import tls from 'node:tls'
import { certificateOf } from './certificates.js'
import { within } from './deadline.js'
import { ControllerFailure, addressRefused, unreachable } from './failures.js'
import { lookUp } from './lookup.js'
import { refusalOf } from './reach.js'
import { mayReachPrivate } from '#server/accounts/reach-policy.js'

const DIAL_LIMIT_MS = 6000

const NO_ANSWER =
  'Nothing answered. Check that the controller is on, and that firewalls and port forwarding let this server reach it.'

const ADVICE = {
  lookup:
    'The name was not found. Check its spelling, or use the IP address. It is looked up by the server, not by this device.',
  port: NO_ANSWER,
  certificate:
    'The port is open but does not speak HTTPS. Sitewave listens on 7443 unless told otherwise, and UniFi on 443, 8443 or 11443.'
}

const PORT_CLOSED =
  'The machine answered, but nothing listens on this port. Check the port, and that the controller is running.'

async function allowedAddresses(host, isPrivateAllowed, signal) {
  const found = await within(signal, lookUp(host))
  const refusalFor = ({ address }) => refusalOf(address, isPrivateAllowed)
  const allowed = found.filter((entry) => !refusalFor(entry))
  if (allowed.length === 0) throw addressRefused(refusalFor(found[0]), 'lookup')
  return allowed
}

/**
 * Opens TLS to an address that the account may reach, and sends nothing. The
 * caller decides whether to trust the `certificate`. A failure names its `step`.
 */
export async function dial({ db, authority }, { accountId, host, port }) {
  const isPrivateAllowed = await mayReachPrivate(db, accountId)
  const signal = AbortSignal.timeout(DIAL_LIMIT_MS)
  let step = 'lookup'
  let socket
  try {
    const addresses = await allowedAddresses(host, isPrivateAllowed, signal)

    step = 'port'
    socket = tls.connect({
      host,
      port,
      servername: net.isIP(host) ? undefined : host,
      // A second lookup could give an address that was not checked.
      lookup: (_host, _options, done) =>
        process.nextTick(done, null, addresses),
      autoSelectFamily: true,
      ALPNProtocols: ['http/1.1'],
      rejectUnauthorized: false
    })
    socket.setNoDelay().once('connect', () => (step = 'certificate'))
    await once(socket, 'secureConnect', { signal })

    const certificate = certificateOf(socket)
    if (certificate.fingerprints.authority === authority.fingerprint) {
      throw addressRefused(
        'that is this server, which cannot link to itself',
        step
      )
    }
    return { socket, certificate }
  } catch (error) {
    socket?.destroy()
    if (error instanceof ControllerFailure) throw error
    if (error.code === 'ECONNREFUSED' && step === 'port') {
      throw unreachable(PORT_CLOSED, { step })
    }
    const isSilent = signal.aborted && step !== 'lookup'
    throw unreachable(isSilent ? NO_ANSWER : ADVICE[step], { step })
  }
}
