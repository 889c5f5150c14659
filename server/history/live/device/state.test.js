import assert from 'node:assert/strict'
import { test } from 'node:test'
import { packState, unpackState } from './state.js'

function packedWith(count, earlierSections = {}) {
  const state = unpackState({ sections: {} })
  for (let index = 0; index < count; index++) {
    const mac = `02:00:00:00:00:${index.toString(16).padStart(2, '0')}`
    state.listings.set(mac, { mac, band: '5', ssid: 'Staff', joinedAt: 1 })
  }
  return packState(state, earlierSections)
}

test('a section keeps its length when a few clients leave, but not when most do', () => {
  const { sections } = packedWith(100)
  const fewer = packedWith(90, sections)
  assert.equal(fewer.sections.stations.length, sections.stations.length)
  assert.equal(unpackState(fewer).listings.size, 90)
  assert.deepEqual(packedWith(1, sections), packedWith(1))
})
