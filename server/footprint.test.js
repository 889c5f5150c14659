import assert from 'node:assert/strict'
import { Session } from 'node:inspector'
import { test } from 'node:test'
import './start.js'

function loadedPackages() {
  const names = new Set()
  const session = new Session()
  session.connect()
  session.on('Debugger.scriptParsed', ({ params }) =>
    names.add(/.*node_modules\/([^/]+)/.exec(params.url)?.[1])
  )
  session.post('Debugger.enable')
  session.disconnect()
  return names
}

test('libraries that a box at a site may never use are not loaded with the server', () => {
  const loaded = loadedPackages()
  assert.ok(loaded.has('fastify'))
  assert.deepEqual(
    ['undici', 'jose', 'openid-client', 'ssh2', 'pg'].filter((name) =>
      loaded.has(name)
    ),
    []
  )
})
