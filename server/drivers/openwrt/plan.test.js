import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { planFor } from './plan.js'
import { progressOf } from './progress.js'
import { FEATURES } from './render/index.js'
import { NOTHING } from './desired.js'

// A feature's token is also its content here. A device refuses "bad".
const DESIRED = {
  old: { token: 'old', parts: [{ heading: 'uci', text: 'old' }] },
  good: { token: 'good', parts: [{ heading: 'uci', text: 'good' }] },
  bad: { token: 'bad', parts: [{ heading: 'uci', text: 'bad' }] },
  removed: { token: NOTHING, parts: [] },
  unwritable: { failure: 'It cannot be written' }
}
const FAILING = ['bad', 'unwritable']

/** Plays a device that runs "old" of everything, until the server has nothing more to send. */
function settle(kinds) {
  const desired = {
    version: 2,
    features: FEATURES.map((name) => ({ name, ...DESIRED[kinds[name]] })),
    bans: { token: 'none' }
  }
  const applied = FEATURES.map(() => 'old').join('.')
  const request = { key: 'key', bans: 'none', applied }
  let running = Object.fromEntries(FEATURES.map((name) => [name, 'old']))
  let row = { appliedVersion: 1, failedVersion: 0 }
  for (let tries = 0; tries <= FEATURES.length + 1; tries++) {
    const { sections, outcomes } = planFor(desired, request, row.features)
    row = progressOf(outcomes, desired.version, request, row)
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
  const kind = fc.constantFrom(...Object.keys(DESIRED))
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

/** A device whose rules and filters both fail. `offersAfter` counts the tries that follow a change. */
function failingDevice({ crashes }) {
  const desired = {
    version: 2,
    setup: 'stock',
    features: FEATURES.map((name) => ({
      name,
      ...DESIRED[['firewall', 'filters'].includes(name) ? 'bad' : 'removed']
    })),
    bans: { token: 'none' }
  }
  const request = { key: 'key', bans: 'none', bootId: 0, failure: 'Refused' }
  let row = { appliedVersion: 1, failedVersion: 0 }
  const restart = (interrupted = false) =>
    Object.assign(request, { bootId: request.bootId + 1, interrupted })

  function offersAfter(change) {
    change()
    for (let offers = 0; offers < 10; offers++) {
      const { sections, outcomes } = planFor(desired, request, row.features)
      row = progressOf(outcomes, desired.version, request, row)
      if (sections.length === 0) return offers
      request.failed = sections[0].heading.split(' ')[1]
      if (crashes) restart(true)
    }
    assert.fail('The server goes on sending')
  }
  return { desired, restart, offersAfter }
}

test('failed features get one more try for a restart or a new package, even if they crash the device', () => {
  const nothing = () => {}
  for (const crashes of [false, true]) {
    const { offersAfter, restart } = failingDevice({ crashes })
    const changes = [nothing, nothing, restart, nothing]
    assert.deepEqual(changes.map(offersAfter), [3, 0, 2, 0])
  }

  const { offersAfter, desired } = failingDevice({ crashes: false })
  const install = () => (desired.setup = 'with strongSwan')
  assert.deepEqual([nothing, install, nothing].map(offersAfter), [3, 2, 0])
})
