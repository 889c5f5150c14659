import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { startTestServer } from '#server/testing/server.js'

let server, owner
before(async () => {
  server = await startTestServer()
  owner = await server.signUp()
})
after(() => server.close())

const awkward = (minLength) =>
  fc.string({
    unit: fc.constantFrom(...'abcdefghijklmnop \'"\\$;é\n\0', '\ud800'),
    minLength
  })
const mostly = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 5 }, fc.jsonValue({ maxDepth: 2 }))

/** Sends a file to a new site, and returns the site's path if it was taken. */
async function sendToNewSite(part, body) {
  const path = `/sites/${(await owner.addSite()).id}`
  const reply = await owner.request('POST', path + part, body)
  assert.ok([200, 201, 400, 422].includes(reply.status), `${reply.status}`)
  return reply.status < 300 && path
}

test('any password file is refused, or what it adds is stored letter for letter', async () => {
  const entry = fc.record({
    name: mostly(awkward(1)),
    password: mostly(awkward(8))
  })
  async function isExact(ssids) {
    const path = await sendToNewSite('/ssids/import', { version: 1, ssids })
    if (!path) return
    for (const { name, password } of (await owner.get(`${path}/ssids`)).items) {
      assert.doesNotMatch(name + password, /\p{Cc}|\p{Cs}/u)
      assert.ok(
        ssids.some((row) => row?.name === name && row.password === password)
      )
    }
  }
  await fc.assert(
    fc.asyncProperty(mostly(fc.array(mostly(entry))), isExact),
    fuzzRuns(60)
  )
})

test('any domain list is refused, or stored as plain domains', async () => {
  const line = fc
    .tuple(
      fc.constantFrom('', '0.0.0.0 ', '||', '#', 'https://'),
      fc.oneof(fc.domain(), awkward(0)),
      fc.oneof(fc.constant(''), awkward(0))
    )
    .map((parts) => parts.join(''))
  async function isPlain(lines) {
    await sendToNewSite('/category-lists', {
      name: 'hosts',
      category: 'ads',
      text: lines.join('\n')
    })
  }
  await fc.assert(fc.asyncProperty(fc.array(line), isPlain), fuzzRuns(60))
  const stored = await server.services.db('category_lists').pluck('domains')
  assert.ok(stored.length > 0)
  for (const domains of stored) assert.match(domains, /^[\w.\n-]+$/)
})
