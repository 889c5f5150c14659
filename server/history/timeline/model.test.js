import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import {
  every,
  logged,
  secondsOf,
  station,
  useWorld
} from '#server/history/live/testing/site.js'
import { fuzzRuns } from '#server/testing/fuzz.js'

// A phone lives a random life among three access points. Each of them reports
// what hostapd would show, and the reports arrive in any order between devices,
// late, in bunches and repeated. The result must be the life itself.

const world = useWorld()

const NAMES = ['A', 'B', 'C']
const STALE_FOR_S = 60
const TURN_S = 20

const turn = fc.record({
  action: fc.constantFrom('move', 'move', 'leave', 'restart', 'stay'),
  ap: fc.nat(NAMES.length - 1),
  band: fc.constantFrom('2.4', '5'),
  saysGoodbye: fc.boolean(),
  bytesPerS: fc.constantFrom(0, 700, 90e6)
})

const delivery = fc.record({
  ap: fc.nat(NAMES.length - 1),
  count: fc.integer({ min: 1, max: 12 }),
  repeat: fc.nat(3),
  withNext: fc.boolean()
})

/** Plays the turns, and returns the truth and each access point's observations. */
function live(turns, aps) {
  const truth = { events: [], rxBytes: 0 }
  const radios = aps.map(() => ({ listed: new Map(), log: [], reports: [] }))
  let current = null

  function unlist(entry, s, reason) {
    radios[entry.ap].listed.delete(entry.band)
    radios[entry.ap].log.push(logged('left', s, { band: entry.band, reason }))
  }

  const actions = {
    stay() {},
    move({ ap, band, saysGoodbye }, s) {
      if (current?.ap === ap && current.band === band) return
      truth.events.push(`${current ? 'roam' : 'connect'} ${s} ${NAMES[ap]}`)
      if (current && saysGoodbye) unlist(current, s - 1, 'leftNormally')
      else if (current) current.staleUntil = s + STALE_FOR_S
      current = { ap, band, rxCounter: 0, txCounter: 0 }
      radios[ap].listed.set(band, current)
      radios[ap].log.push(logged('joined', s, { band }))
    },
    leave(_, s) {
      if (!current) return
      truth.events.push(`disconnect ${s} ${NAMES[current.ap]} leftNormally`)
      unlist(current, s, 'leftNormally')
      current = null
    },
    restart({ ap }, s) {
      aps[ap].boot(s)
      radios[ap].listed.clear()
      if (current?.ap !== ap) return
      truth.events.push(`disconnect ${s - 5} ${NAMES[ap]} apRestarted`)
      current = null
    }
  }

  for (const s of every(10, 0, turns.length * TURN_S)) {
    const now = turns[Math.floor((s - 10) / TURN_S)]
    if (s % TURN_S === 10) actions[now.action](now, s - 5)
    if (current) {
      truth.rxBytes += now.bytesPerS * 5
      // Some drivers' counters have 32 bits.
      current.rxCounter = (current.rxCounter + now.bytesPerS * 5) % 2 ** 32
      current.txCounter += now.bytesPerS > 0 ? 10 : 0
    }
    radios.forEach((radio, index) => {
      for (const entry of radio.listed.values()) {
        if (entry.staleUntil <= s) unlist(entry, entry.staleUntil, 'idle')
      }
      const stations = [...radio.listed.values()].map(
        ({ ap, staleUntil, ...fields }) => station(fields)
      )
      const events = radio.log.splice(0)
      radio.reports.push(aps[index].observation(s, { stations, events }))
    })
  }
  return { truth, current, reports: radios.map((radio) => radio.reports) }
}

async function deliver(aps, reports, deliveries) {
  const sent = aps.map(() => 0)
  const theRest = aps.map((_, ap) => ({ ap, count: Infinity, repeat: 1 }))
  const inFlight = []
  for (const { ap, count, repeat, withNext } of [...deliveries, ...theRest]) {
    const bunch = reports[ap].slice(
      Math.max(0, sent[ap] - repeat),
      sent[ap] + count
    )
    sent[ap] = Math.min(reports[ap].length, sent[ap] + count)
    if (bunch.length > 0) inFlight.push(aps[ap].send(bunch))
    if (!withNext) await Promise.all(inFlight)
  }
}

const describe = ({ type, at, apName, cause }) =>
  [type, Math.round(secondsOf(at)), apName, cause?.code].join(' ').trim()

async function check(turns, deliveries) {
  const site = await world.addSite()
  const aps = await Promise.all(NAMES.map((name) => site.add(name)))
  const { truth, current, reports } = live(turns, aps)
  await deliver(aps, reports, deliveries)

  const moves = await site.events(site.path, 'type=connect,roam,disconnect')
  assert.deepEqual(moves.map(describe), truth.events)
  if (truth.events.length === 0) return
  const client = await world.owner.get(site.client())
  assert.equal(client.online, current !== null)
  if (current) assert.equal(client.apName, NAMES[current.ap])
  for (const subject of [site.client(), site.path]) {
    const { totals } = await site.telemetry(subject)
    assert.equal(totals.rxBytes, truth.rxBytes)
  }
}

test('events and totals are the same in whatever order devices report', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(turn, { minLength: 1, maxLength: 40, size: 'max' }),
      fc.array(delivery, { maxLength: 30, size: 'max' }),
      check
    ),
    fuzzRuns(30, 1410)
  ))
