import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createLookup } from './lookup.js'

const HOST = 'shop.test'
const failure = (code) => Object.assign(new Error(code), { code })

function start(t) {
  const asked = []
  const ask = () =>
    new Promise((resolve, reject) => asked.push({ resolve, reject }))
  // The lookup's own timer does not keep the process alive.
  const alive = setInterval(() => {}, 1000)
  t.after(() => clearInterval(alive))
  const lookUp = createLookup(ask, 1)
  function answered(outcome, value) {
    const found = lookUp(HOST)
    asked.at(-1)[outcome](value)
    return found
  }
  return { asked, lookUp, answered }
}

test('a name that hangs is asked for once, however often it is retried', async (t) => {
  const { asked, lookUp } = start(t)
  const tries = [lookUp(HOST), lookUp(HOST), lookUp(HOST)]
  assert.equal(asked.length, 1)
  asked[0].resolve('first')
  assert.deepEqual(await Promise.all(tries), ['first', 'first', 'first'])
})

test('a known name is still found while lookups are held up, and follows a move', async (t) => {
  const { lookUp, answered } = start(t)
  await answered('resolve', 'first')
  assert.equal(await lookUp(HOST), 'first')
  assert.equal(await answered('resolve', 'moved'), 'moved')
  assert.equal(await answered('reject', failure('EAI_AGAIN')), 'moved')
})

test('a name that no longer exists is forgotten', async (t) => {
  const { answered } = start(t)
  await answered('resolve', 'first')
  await assert.rejects(answered('reject', failure('ENOTFOUND')))
  await assert.rejects(answered('reject', failure('EAI_AGAIN')))
})
