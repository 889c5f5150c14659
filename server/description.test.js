// The API description as it is served. bench/routes/answers.test.js asks every route.
import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { createConfig, lintFromString } from '@redocly/openapi-core'
import { validate } from '#rules/validate.js'
import { routes } from './routes.js'
import { startTestServer } from './testing/server.js'
import { faultsOf, fieldFaults } from './testing/traffic-faults.js'

let server, served
before(async () => {
  server = await startTestServer()
  served = await server.anonymous.get('/openapi.json')
})
after(() => server.close())

const nameOf = ({ method, path }) => `${method} ${path}`
const routeNamed = (name) => routes.find((route) => nameOf(route) === name)

test('every route describes its answer', () => {
  const without = routes.filter(({ answer }) => answer === undefined)
  assert.deepEqual(without.map(nameOf), [])
})

test('every route is in the served description', () => {
  const described = Object.entries(served.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) =>
      nameOf({
        method: method.toUpperCase(),
        path: path.replace(/{(\w+)}/g, ':$1')
      })
    )
  )
  assert.deepEqual(
    described.sort(),
    [...routes.map(nameOf), 'GET /openapi.json'].sort()
  )
})

test("it passes Redocly's recommended rules, warnings included", async () => {
  const config = await createConfig({
    extends: ['recommended'],
    rules: { 'info-license': 'off' }
  })
  const lint = async (document) => {
    const problems = await lintFromString({
      source: JSON.stringify(document),
      config
    })
    return problems.map(
      ({ ruleId, message, location }) =>
        `${ruleId}: ${message} ${location[0].pointer}`
    )
  }
  assert.deepEqual(await lint(served), [])
  const broken = {
    ...served,
    paths: { '/me': served.paths['/me'] },
    components: {}
  }
  assert.match((await lint(broken)).join(), /no-unresolved-refs/)
})

test('shared shapes are named, and open to the fields of later releases', () => {
  const { schemas } = served.components
  for (const name of ['Site', 'Device', 'Client', 'Ssid', 'Event', 'Error']) {
    assert.equal(schemas[name].type, 'object', name)
  }
  assert.deepEqual(schemas.SiteList.properties.items.items, {
    $ref: '#/components/schemas/Site'
  })
  assert.doesNotMatch(JSON.stringify(schemas), /"additionalProperties":false/)
})

test('a Wi-Fi network may be named Staff, but not across two lines', () => {
  const route = routeNamed('POST /sites/:id/ssids')
  assert.deepEqual(fieldFaults(route, 'body', 'name', 'Staff'), [])
  assert.notDeepEqual(fieldFaults(route, 'body', 'name', 'St\naff'), [])
  const { content } = served.paths['/sites/{id}/ssids'].post.requestBody
  assert.deepEqual(content['application/json'].schema.required, [
    'name',
    'password'
  ])
})

const SAMPLES = [
  ...[
    '',
    'Staff',
    'Café 😀',
    '😀😀😀😀',
    'x'.repeat(64),
    'x'.repeat(24),
    'utc'
  ],
  ...['Europe/Berlin', 'zoë@example.com', '2001:db8::1', '10.20.0.0/24', 'FA0'],
  ...[
    '00-00-5E-00-53-01',
    '{69593D62-71EA-4548-85E4-04FC71357423}',
    'ssid.update'
  ],
  ...['1_1', 1, 5, 19, 2.4, true, null, {}, { apiKey: ' key ' }],
  { day: '1', start: '7 pm', end: ' 2400', crossesMidnight: 'False' }
]

/** The ways in which people and scripts spell a value. */
function spellingsOf(value) {
  if (value && typeof value === 'object') return [value, [value]]
  const text = String(value)
  const texts = [text, text.toUpperCase(), text.toLowerCase(), ` ${text}\n`]
  return [...new Set([value, ...texts]), [value], [texts.at(-1)]]
}

/** Each different field of any request, with the values to try on it. */
function everyField() {
  const fields = new Map()
  for (const route of routes) {
    for (const part of ['query', 'body', 'edits']) {
      for (const [name, field] of Object.entries(
        route[part]?.describe().keys ?? {}
      )) {
        const choices = [field, ...(field.items ?? [])].flatMap(
          ({ allow = [] }) => allow.slice(0, 3)
        )
        const values = [...SAMPLES, ...choices].flatMap(spellingsOf)
        fields.set(JSON.stringify([part, name, field]), {
          route,
          part,
          name,
          values
        })
      }
    }
  }
  return fields.values()
}

test('no value that a field accepts is rejected by its description', () => {
  let accepted = 0
  for (const { route, part, name, values } of everyField()) {
    for (const value of values) {
      const { fields } = validate(
        route[part],
        { [name]: value },
        { country: 'DE' }
      )
      if (fields?.[name]) continue
      accepted += 1
      const faults = fieldFaults(
        route,
        part === 'query' ? part : 'body',
        name,
        value
      )
      assert.deepEqual(
        faults,
        [],
        `${nameOf(route)}: ${name} = ${JSON.stringify(value)}`
      )
    }
  }
  assert.ok(accepted > 2000, `Only ${accepted} values were accepted`)
})

test('the check of traffic finds each kind of difference', () => {
  const user = {
    id: '69593d62-71ea-4548-85e4-04fc71357423',
    name: 'Ada',
    email: 'ada@example.com',
    authProvider: 'password',
    createdAt: '2027-01-05T12:00:00.000Z',
    isOperator: false,
    accounts: []
  }
  const faults = (changes, answer = user) =>
    faultsOf(routeNamed('PUT /me'), {
      body: { name: 'Ada' },
      status: 200,
      type: 'application/json',
      payload: JSON.stringify(answer),
      ...changes
    }).join()
  assert.equal(faults({}), '')
  assert.match(faults({ body: { name: 5 } }), /the request \/name/)
  assert.match(faults({ status: 502 }), /status/)
  assert.match(faults({ type: 'text/csv' }), /text\/csv/)
  assert.match(faults({}, { ...user, passwordHash: 'x' }), /passwordHash/)
  assert.match(faults({}, { ...user, email: undefined }), /email/)
  assert.match(faults({}, { ...user, createdAt: '1799150400000' }), /date-time/)
  const accounts = [{ id: user.id, name: 'Ada', isOwner: true, secret: 'x' }]
  assert.match(faults({}, { ...user, accounts }), /secret/)
})
