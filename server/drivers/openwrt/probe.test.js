import assert from 'node:assert/strict'
import { test } from 'node:test'
import { chooseProbeHost } from './probe.js'
import {
  accessPoint,
  ping,
  router,
  routing,
  uciShow,
  via
} from './testing/output.js'
import { observer } from './testing/requests.js'

const [FIRST_POOL, SECOND_POOL] = ['0.pool.example.org', '1.pool.example.org']

function probingRouter(sections = router(), siteHost) {
  const device = observer({ siteHost })
  device.next(sections)
  const host = () =>
    chooseProbeHost(device.stable().facts, device.stable().probes, siteHost)
  const hear = (output) => device.next({ [`probe ${host()}`]: output }).wan
  return { host, hear, lose: () => hear(ping(host(), 100)).lossPct }
}

test('a public DNS server is probed, but never the gateway or a private one', () => {
  const hostFor = (servers) =>
    probingRouter(
      router({
        interfaces: routing({ ...via('203.0.113.1'), 'dns-server': servers })
      })
    ).host()
  assert.equal(
    hostFor(['192.168.0.1', '203.0.113.1', '198.51.100.53']),
    '198.51.100.53'
  )
  assert.equal(hostFor(['192.168.0.1', '203.0.113.1']), FIRST_POOL)
})

test('with nothing beyond the gateway in use, nothing is probed', () => {
  const uci = uciShow({
    'system.ntp=timeserver': {
      server: ['10.0.0.1', 'nas.lan', 'modem', '-f x.org']
    }
  })
  assert.equal(probingRouter(router({ uci })).host(), null)
})

test('an access point probes only a host that the site names', () => {
  assert.equal(probingRouter(accessPoint()).host(), null)
  const { linkUp, lossPct, rxCounter } = probingRouter(
    accessPoint(),
    'example.org'
  ).hear(ping('example.org', 33))
  assert.deepEqual([linkUp, lossPct, rxCounter], [true, 33, null])
})

test('an answer gives latency and loss, and its address is kept', () => {
  const { host, hear } = probingRouter()
  const wan = hear(ping(FIRST_POOL, 0, '198.51.100.123'))
  assert.deepEqual(
    [wan.probeHost, wan.latencyMs, wan.lossPct],
    [FIRST_POOL, 9.8, 0]
  )
  assert.equal(host(), '198.51.100.123')
  hear(ping(host(), 0))
  assert.equal(host(), '198.51.100.123')
})

test('a host that ignores pings is replaced, and is no outage', () => {
  const { host, lose } = probingRouter()
  assert.equal(lose(), null)
  assert.equal(host(), SECOND_POOL)
})

test('when none answers it is an outage, and they keep taking turns', () => {
  const { host, lose } = probingRouter()
  assert.deepEqual(
    [lose(), lose(), host(), lose(), host()],
    [null, 100, FIRST_POOL, 100, SECOND_POOL]
  )
})

test('silence after an answer is an outage at once, failed look-ups too', () => {
  const { hear, lose } = probingRouter()
  hear(ping(FIRST_POOL, 0))
  assert.equal(lose(), 100)
  const { lossPct, latencyMs } = hear(`ping: bad address '${SECOND_POOL}'`)
  assert.deepEqual([lossPct, latencyMs], [100, null])
})

test("the site's own host is believed at once, and never replaced", () => {
  const { host, lose } = probingRouter(router(), '192.0.2.7')
  assert.deepEqual([lose(), host()], [100, '192.0.2.7'])
})
