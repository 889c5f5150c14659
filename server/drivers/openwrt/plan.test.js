import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { planFor } from './plan.js'
import { progressOf } from './progress.js'
import { FEATURES } from './render/index.js'
import { NOTHING } from './wish.js'

// A feature's token is also its content here. A device refuses "bad".
const WISHES = {
  old: { token: 'old', parts: [{ heading: 'uci', text: 'old' }] },
  good: { token: 'good', parts: [{ heading: 'uci', text: 'good' }] },
  bad: { token: 'bad', parts: [{ heading: 'uci', text: 'bad' }] },
  removed: { token: NOTHING, parts: [] },
  unwritable: { failure: 'It cannot be written' }
}
const FAILING = ['bad', 'unwritable']

/** Plays a device that runs "old" of everything, until the server has nothing more to send. */
function settle(kinds) {
  const wish = {
    version: 2,
    features: FEATURES.map((name) => ({ name, ...WISHES[kinds[name]] })),
    bans: { token: 'none' }
  }
  const applied = FEATURES.map(() => 'old').join('.')
  const request = { key: 'key', bans: 'none', applied }
  let running = Object.fromEntries(FEATURES.map((name) => [name, 'old']))
  let row = { appliedVersion: 1, failedVersion: 0 }
  for (let tries = 0; tries <= FEATURES.length + 1; tries++) {
    const { sections, outcomes } = planFor(wish, request, row.features)
    row = progressOf(outcomes, wish.version, request, row)
    if (sections.length === 0) return { running, row }

    const [[, token], ...parts] = sections.map(({ heading, lines = [] }) => [
      ...heading.split(' '),
      ...lines
    ])
    const offered = Object.fromEntries(
      parts.map(([, name, text = running[name]]) => [name, text])
    )
    if (Object.values(offered).includes('bad')) {
      Object.assign(request, { failed: token, failure: 'Refused' })
    } else {
      Object.assign(request, { applied: token, failed: undefined })
      running = offered
    }
  }
  assert.fail('The server goes on sending')
}

test('whichever features fail, they keep what they had and the others apply', () => {
  const kind = fc.constantFrom(...Object.keys(WISHES))
  const sites = fc.record(
    Object.fromEntries(FEATURES.map((name) => [name, kind]))
  )
  const property = fc.property(sites, (kinds) => {
    const { running, row } = settle(kinds)
    for (const [name, wanted] of Object.entries(kinds)) {
      const waitsForRules =
        name === 'vpn' && wanted === 'good' && FAILING.includes(kinds.firewall)
      const fails = FAILING.includes(wanted) || waitsForRules
      const { appliedVersion, failure } = row.features?.[name] ?? row
      assert.deepEqual(
        [running[name] ?? 'removed', appliedVersion, Boolean(failure)],
        fails ? ['old', 1, true] : [wanted, 2, false]
      )
    }
  })
  fc.assert(property, fuzzRuns(500))
})
