import { once } from 'node:events'
import { createApi } from './app.js'
import { lockDataFolder } from './platform/db/lock.js'
import { SetupError } from './platform/setup-error.js'
import { lanUrl, urlOf } from './platform/tls/addresses.js'
import { createControllerServer } from './platform/tls/controller-port.js'
import { createServices } from './services.js'

const DRAIN_MS = 10_000

const LISTEN_FAULTS = {
  EADDRINUSE: 'it is already in use',
  EACCES: 'this user may not open it',
  EADDRNOTAVAIL: 'this machine has no such address'
}

async function listen(server, host, port, setting) {
  try {
    await once(server.listen({ host, port, backlog: 4096 }), 'listening')
    return server.address().port
  } catch (error) {
    const reason = LISTEN_FAULTS[error.code] ?? error.message
    throw new SetupError(
      `Cannot listen on ${host ?? '*'}:${port}: ${reason}. Choose another address, or another port with ${setting}.`
    )
  }
}

/** Lets running requests finish, within a limit. */
async function drain(server) {
  if (!server?.listening) return
  const sweep = setInterval(() => server.closeIdleConnections(), 50)
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS)
  await once(server.close(), 'close')
  clearInterval(sweep)
  clearTimeout(deadline)
}

/** Opens the database and both ports. `options` may hold a `clock` and a `log`. */
export async function startServer(settings, options) {
  const unlock = lockDataFolder(settings)
  const services = await createServices(settings, options).catch((error) => {
    unlock()
    throw error
  })
  let app, controller

  let closing
  const close = () => (closing ??= shutDown())

  async function shutDown() {
    await Promise.all([drain(app?.server), drain(controller)])
    await app?.close()
    await services.close()
    unlock()
  }

  try {
    app = await createApi(services)
    const { db, authority, log } = services
    controller = await createControllerServer(
      { db, authority, settings, log },
      app.routing
    )

    const { host, port, tlsHost, tlsPort, tlsCert } = settings
    const ports = {}
    ports.controller = await listen(controller, tlsHost, tlsPort, 'TLS_PORT')
    const lan = lanUrl(tlsHost, ports.controller)
    Object.assign(services.urls, {
      lan,
      device: settings.deviceUrl ?? lan,
      public: settings.publicUrl ?? lan
    })
    ports.people = await listen(app.server, host, port, 'PORT')
    services.controllers.start()
    await services.sshConsole.start()
    return {
      url: urlOf(tlsCert ? 'https' : 'http', host, ports.people),
      deviceUrl: services.urls.device,
      ports,
      services,
      close
    }
  } catch (error) {
    await close()
    throw error
  }
}
