// Importing this makes every server in a test's process check its traffic against the API
// description: each request that it accepts, and each answer. A mismatch is printed and
// fails the test file, even where the test itself would have put up with it.
import { subscribe } from 'node:diagnostics_channel'
import { faultsOf } from './traffic-faults.js'

const reported = new Set()

/** The answers of success that passed, such as 'GET /audit' and 'GET /audit as CSV'. */
export const succeeded = new Set()

function report(route, status, fault) {
  const line = `${route.method} ${route.path} (${status}) differs from the API description: ${fault}`
  if (!reported.has(line)) console.error(line)
  reported.add(line)
  process.exitCode = 1
}

function check(request, reply, payload) {
  const { route } = request.routeOptions.config
  if (!route || request.method === 'HEAD') return
  const { statusCode: status } = reply
  const { query, body } = request
  const type = reply.getHeader('content-type')?.split(';')[0]
  const faults = faultsOf(route, { query, body, status, type, payload })
  for (const fault of faults) report(route, status, fault)
  if (status >= 300 || faults.length > 0) return
  const form = type === 'text/csv' ? ' as CSV' : ''
  succeeded.add(`${route.method} ${route.path}${form}`)
}

function watch({ fastify }) {
  fastify.addHook('onSend', (request, reply, payload, done) => {
    check(request, reply, payload)
    done()
  })
}

// Benchmarks use the test server too, and must not time this.
if (process.env.NODE_TEST_CONTEXT) subscribe('fastify.initialization', watch)
