import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startTestServer } from '#server/testing/server.js'
import { fixedQuery } from './fixed.js'
import { writeValue } from './values.js'

const between = fixedQuery((db, low, high) =>
  db('server_values')
    .where('value', '<=', high)
    .whereIn('name', ['a', 'b', 'c'])
    .where('value', '>=', low)
    .orderBy('name')
    .limit(2)
    .select('name')
)

test('a fixed query binds new values each time, inside a transaction too', async (t) => {
  const server = await startTestServer()
  t.after(server.close)
  const { db } = server.services
  const names = async (...args) =>
    (await between(...args)).map(({ name }) => name)
  await writeValue(db, 'a', '1')
  await writeValue(db, 'b', '2')

  assert.deepEqual(await names(db, '1', '9'), ['a', 'b'])
  assert.deepEqual(await names(db, '2', '9'), ['b'])
  await db.transaction(async (trx) => {
    await writeValue(trx, 'c', '3')
    assert.deepEqual(await names(trx, '2', '9'), ['b', 'c'])
    assert.deepEqual(await names(trx, '1', '9'), ['a', 'b'])
  })
})

test('a fixed query that fails gives its connection back', async (t) => {
  const server = await startTestServer()
  t.after(server.close)
  const { db } = server.services
  const missing = fixedQuery((db) => db('no_such_table'))

  await assert.rejects(missing(db), /no_such_table/)
  assert.equal(db.client.pool.numUsed(), 0)
})
