// Generated from the route table: a new parameter is tried by itself.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { routes } from './routes.js'
import { startInstallation } from './testing/installation.js'

const ODD_VALUES = [
  '\0',
  'a\0b',
  "'; --%_\\",
  '9'.repeat(30),
  '-1',
  '__proto__'
]

const keysOf = (schema) => Object.keys(schema?.describe().keys ?? {})

test('odd text in any parameter is answered or refused, and never a server error', async (t) => {
  const { backend, owner } = await startInstallation(t)
  const { db } = backend.services
  const { siteId, mac } = await db('clients').first()
  const failures = []

  for (const { method, path, access, query } of routes) {
    if (!access.can && access !== 'signedIn') continue
    const isOfClient = path.includes(':mac')
    const item = access.on && (await db(access.on).first('id'))
    const sound = {
      id: isOfClient ? siteId : item?.id,
      mac,
      userId: owner.user.id
    }
    const fill = (params) =>
      path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]))
    const urls = ODD_VALUES.flatMap((odd) => [
      ...[...path.matchAll(/:(\w+)/g)].map(([, name]) =>
        fill({ ...sound, [name]: odd })
      ),
      ...(method === 'GET' ? keysOf(query) : []).map(
        (name) => `${fill(sound)}?${name}=${encodeURIComponent(odd)}`
      )
    ])
    for (const url of urls) {
      const { status } = await owner.request(method, url)
      if (status >= 500) failures.push(`${method} ${url}`)
    }
  }
  assert.deepEqual(failures, [])
})
