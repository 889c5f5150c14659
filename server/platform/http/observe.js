/** Counts each request, and logs it at `debug`. The route's pattern stands for the address, which may hold a secret. */
export function observeRequests(app, { noteRequest, log }) {
  if (!noteRequest && log.level !== 'debug') return
  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode
    }
    noteRequest?.(labels, reply.elapsedTime)
    log.debug({ ...labels, ms: Math.round(reply.elapsedTime) }, 'Request')
    done()
  })
}
