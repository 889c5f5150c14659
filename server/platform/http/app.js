import { promisify } from 'node:util'
import compress from '@fastify/compress'
import cookie from '@fastify/cookie'
import Fastify, { LogController } from 'fastify'
import helmet from 'helmet'
import { ownCertificate } from '#server/platform/tls/own-certificate.js'
import { notFound, sendError } from './errors.js'
import { LIMITS, limitRate, limitUploads, refuseOversized } from './limits.js'
import { observeRequests } from './observe.js'
import { openApiRoute } from './openapi/route.js'
import { registerRoutes } from './routes.js'
import { serveWebApp } from './web-app.js'

const securityHeaders = ({ sentryDsn }) => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      connectSrc: ["'self'", ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
      manifestSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"]
    }
  },
  // It would bind every port of the host, the controller port's own authority too.
  strictTransportSecurity: false
})

async function forPeople(app, { settings, webBuild, forCalls, routes }) {
  // Fastify's own plugin for helmet works the headers out anew for each request.
  const secure = helmet(securityHeaders(settings))
  app.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, done)
  )
  await app.register(cookie)
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    // About a millisecond of work, which is what handing it to a thread costs.
    syncThreshold: 128 * 1024,
    zlibOptions: { level: 1 },
    globalDecompression: false
  })

  // JSON alone: a form on another site cannot send it. Actions may have no body.
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'))
  app.removeAllContentTypeParsers()
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (request, text) => {
      if (!text) return undefined
      refuseOversized(text, request.routeOptions.config.limits ?? LIMITS)
      return parseJson(request, text)
    }
  )

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store')
    reply.header('x-sitewave-build', webBuild)
    done()
  })

  await serveWebApp(app, settings.webDir)
  registerRoutes(app, forCalls, routes)
}

// OpenWrt's HTTP client labels every body as a form, whatever it holds.
async function forDevices(app, { forCalls, routes }) {
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) =>
    done(null, bytes)
  )
  registerRoutes(app, forCalls, routes)
}

/** `gate` is described in routes.js. `noteRequest(labels, ms)` is optional. */
export async function createApp(
  { settings, log, db, clock, webBuild, gate, noteRequest },
  routes
) {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    frameworkErrors: sendError,
    trustProxy: settings.trustProxy,
    https: ownCertificate(settings)
  })
  limitRate(app, settings)
  limitUploads(app, { log })
  observeRequests(app, { log, noteRequest })
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(() => {
    throw notFound()
  })

  const isForDevices = (route) => route.access === 'device'
  const forCalls = { db, clock, gate }
  app.register(forDevices, { forCalls, routes: routes.filter(isForDevices) })
  app.register(forPeople, {
    settings,
    webBuild,
    forCalls,
    routes: [
      ...routes.filter((route) => !isForDevices(route)),
      openApiRoute(routes)
    ]
  })
  return app.ready()
}
