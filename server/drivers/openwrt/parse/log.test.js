import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMITS } from '../limits.js'
import { accessPoint, LAPTOP, log, PHONE, SHOP_ID } from '../testing/output.js'
import { BOOTED_AT, observeOnce, observer } from '../testing/requests.js'
import { readLog } from './log.js'

const JOINED = `phy1-ap0: AP-STA-CONNECTED ${PHONE} auth_alg=sae`
const LEFT = `phy1-ap0: AP-STA-DISCONNECTED ${PHONE}`
const MISMATCH = `phy1-ap0: AP-STA-POSSIBLE-PSK-MISMATCH ${PHONE}`
const said = (words, mac = PHONE) =>
  `phy1-ap0: STA ${mac} IEEE 802.11: ${words}`
const KICKED = said('deauthenticated due to local deauth request')
const CLEAN_UP = said('deauthenticated due to inactivity (timer DEAUTH/REMOVE)')

/** The lines are a second apart. */
const storyOf = (...texts) =>
  readLog(
    texts.map((text, index) => ({ at: index * 1000, text: `hostapd: ${text}` }))
  ).events.map(({ kind, reason }) => (reason ? `${kind} ${reason}` : kind))

const heard = (words, ifname = 'phy1-ap0') =>
  `sitewave: Wi-Fi: ${ifname}: STA ${PHONE} ${words}`

const eventsOf = (...texts) =>
  readLog(texts.map((text, at) => ({ at, text }))).events.map(
    ({ kind, reason, reasonCode }) =>
      [kind, reason, reasonCode].filter(Boolean).join(' ')
  )

test("the listener's lines may come before or after hostapd's", () => {
  const left = `hostapd: ${LEFT}`
  const code = (number) =>
    `hostapd: phy1-ap0: STA ${PHONE} MLME: MLME-DEAUTHENTICATE.indication(${PHONE}, ${number})`
  const goodbye = `hostapd: ${said('deauthenticated')}`
  const idle = `hostapd: ${said('disassociated due to inactivity')}`
  const cases = [
    [[left, goodbye, code(3)], 'left leftNormally 3'],
    [[heard('said goodbye'), left], 'left leftNormally'],
    [[left, heard('said goodbye'), code(8)], 'left leftNormally 8'],
    [
      [left, heard('was sent away: reason=2'), code(2), goodbye],
      'left kicked 2'
    ],
    [[heard('was sent away: reason=4'), left, idle, code(4)], 'left idle'],
    // hostapd logs this for its own goodbyes too.
    [[left, code(1)], 'left']
  ]
  for (const [lines, story] of cases)
    assert.deepEqual(eventsOf(...lines), [story])
})

test('a refusal is a wrong password only where nothing else explains it', () => {
  const mismatch = 'was refused: auth_alg=3 seq=2 status=15'
  assert.deepEqual(eventsOf(heard(mismatch)), ['refused wrongPassword'])
  // The access point has forgotten the client's cached key, and the client starts again.
  assert.deepEqual(
    eventsOf(heard('was refused: auth_alg=0 seq=2 status=53')),
    []
  )

  const restart = [`hostapd: ${LEFT}`, 'hostapd: phy1-ap0: AP-DISABLED']
  assert.deepEqual(eventsOf(...restart, heard(mismatch, 'phy1-ap1')), [
    'left radioDown'
  ])
  assert.deepEqual(eventsOf(...restart, heard(mismatch)), [
    'left radioDown',
    'refused wrongPassword'
  ])
})

test('each way of leaving has its reason', () => {
  const cases = [
    [[LEFT, said('disassociated'), CLEAN_UP], 'left leftNormally'],
    [[LEFT, said('disassociated due to inactivity'), CLEAN_UP], 'left idle'],
    [[LEFT, KICKED], 'left kicked'],
    [
      [said('disconnected due to excessive missing ACKs'), LEFT],
      'left outOfRange'
    ],
    [[LEFT, 'phy1-ap0: AP-DISABLED '], 'left radioDown'],
    [['phy1-ap0: interface state ENABLED->DISABLED', LEFT], 'left radioDown'],
    [[LEFT, CLEAN_UP], 'left']
  ]
  for (const [lines, expected] of cases) {
    assert.deepEqual(storyOf(...lines), [expected])
  }
})

test('a cause belongs to one client, one radio and one association', () => {
  assert.deepEqual(storyOf(LEFT, said('disassociated', LAPTOP)), ['left'])
  assert.deepEqual(storyOf(LEFT, 'phy0-ap0: AP-DISABLED'), ['left'])
  assert.deepEqual(storyOf(LEFT, said('associated (aid 2)'), KICKED), ['left'])
  assert.deepEqual(storyOf(KICKED), [])
})

test('each attempt with a wrong password is one refusal', () => {
  const attempt = [
    said('associated (aid 1)'),
    MISMATCH,
    MISMATCH,
    MISMATCH,
    MISMATCH,
    KICKED
  ]
  assert.deepEqual(storyOf(...attempt, ...attempt, JOINED), [
    'refused wrongPassword',
    'refused wrongPassword',
    'joined'
  ])
})

test('a deny list is a refusal', () => {
  assert.deepEqual(storyOf(`Station ${PHONE} not allowed to authenticate`), [
    'refused denied'
  ])
})

test("another program's line is no event", () => {
  const text = `dnsmasq-dhcp[1]: DHCPACK hostapd: ${JOINED}`
  assert.deepEqual(readLog([{ at: 0, text }]).events, [])
})

test('an event has its network and its evidence, even once the network is gone', () => {
  const device = observer()
  device.next(accessPoint())
  const at = BOOTED_AT + 15_250
  const { events } = device.next({
    wireless: {},
    log: log([at, LEFT], [at, KICKED])
  })
  assert.deepEqual(events, [
    {
      at,
      kind: 'left',
      mac: PHONE,
      band: '5',
      ssid: 'Shop',
      ssidId: SHOP_ID,
      reason: 'kicked',
      evidence: `hostapd: ${KICKED}`
    }
  ])
})

test('a story that runs into the next report is told once', () => {
  const device = observer()
  const first = device.next(
    accessPoint({
      log: log(
        [BOOTED_AT + 8000, LEFT],
        [BOOTED_AT + 9500, MISMATCH.replace(PHONE, LAPTOP)]
      )
    })
  )
  const second = device.next({
    log: log(
      [BOOTED_AT + 10_500, MISMATCH.replace(PHONE, LAPTOP)],
      [BOOTED_AT + 13_000, KICKED]
    )
  })
  assert.deepEqual(
    first.events.map(({ reason }) => reason),
    [null, 'wrongPassword']
  )
  assert.deepEqual(second.events, [
    {
      ...first.events[0],
      reason: 'kicked',
      evidence: `hostapd: ${KICKED}`,
      revised: true
    }
  ])
})

test('an overflowed, unreadable or overlong log is marked as lost', () => {
  const flood = log(...Array(LIMITS.logLines + 1).fill([BOOTED_AT, JOINED]))
  const isLost = (sections) => observeOnce(accessPoint(sections)).lostEvents
  assert.deepEqual(
    [
      { 'log lost': log() },
      { log: '{"cut' },
      { log: flood },
      { log: log() },
      {}
    ].map(isLost),
    [true, true, true, false, false]
  )
})
