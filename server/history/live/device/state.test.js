import assert from 'node:assert/strict'
import { test } from 'node:test'
import { packState, unpackState } from './state.js'

function packedWith(count, earlierParts = {}) {
  const state = unpackState({ parts: {} })
  for (let index = 0; index < count; index++) {
    const mac = `02:00:00:00:00:${index.toString(16).padStart(2, '0')}`
    state.listings.set(mac, { mac, band: '5', ssid: 'Staff', joinedAt: 1 })
  }
  return packState(state, earlierParts)
}

test('a part keeps its length when a few clients leave, but not when most do', () => {
  const { parts } = packedWith(100)
  const fewer = packedWith(90, parts)
  assert.equal(fewer.parts.stations.length, parts.stations.length)
  assert.equal(unpackState(fewer).listings.size, 90)
  assert.deepEqual(packedWith(1, parts), packedWith(1))
})
