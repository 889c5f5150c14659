import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { test } from 'node:test'

// In a new process, since other tests have loaded all sorts of things into this one.
const PRINT_LOADED_FILES = `
  import { Session } from 'node:inspector'
  import '${new URL('start.js', import.meta.url)}'
  const session = new Session()
  session.connect()
  session.on('Debugger.scriptParsed', ({ params }) => console.log(params.url))
  session.post('Debugger.enable')
  session.disconnect()
`

function loadedPackages() {
  const files = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', PRINT_LOADED_FILES],
    { encoding: 'utf8' }
  )
  return new Set(
    files.split('\n').map((url) => /.*node_modules\/([^/]+)/.exec(url)?.[1])
  )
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
