import {
  act,
  fireEvent,
  screen,
  waitFor,
  within
} from '@testing-library/react-native'
import { range } from 'd3-array'
import { PointerType, State } from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId
} from 'react-native-gesture-handler/jest-utils'
import { api } from 'api'
import { GUTTER, RIGHT_MARGIN } from 'components/charts/metrics'
import * as paths from 'components/charts/paths'
import { aClient, NOW, noTelemetry, noTimeline } from 'testing/fixtures'
import { expectText, goTo, launchAt, press } from 'testing/phone'

// The hour before 13:00 in Berlin, five pixels to the minute.
const WIDTH = 300
const minute = (n) =>
  new Date(Date.parse(NOW) + (n - 60) * 60_000).toISOString()

const client = aClient()
const drop = {
  id: '7',
  at: minute(30),
  type: 'disconnect',
  siteId: client.siteId,
  mac: client.mac,
  apName: 'Loading bay',
  ssid: 'Staff',
  band: '5',
  rssiDbm: -86,
  cause: {
    code: 'weakSignal',
    likely: true,
    text: 'Its signal was too weak.',
    evidence: ['Last signal: -86 dBm']
  }
}
const telemetry = {
  ...noTelemetry,
  stepS: 60,
  points: range(30).map((n) => ({
    at: minute(n),
    coveredS: 60,
    rxBytes: 60e6,
    txBytes: 6e6,
    rssiDbm: -50 - n
  }))
}
const timeline = {
  ...noTimeline,
  spans: [
    {
      from: minute(0),
      to: minute(30),
      state: 'connected',
      apId: client.apId,
      apName: 'Loading bay',
      band: '5'
    },
    { from: minute(30), to: minute(45), state: 'away' },
    { from: minute(45), to: minute(60), state: 'unobserved' }
  ],
  marks: [
    {
      at: drop.at,
      to: drop.at,
      count: 1,
      types: { disconnect: 1 },
      eventId: drop.id
    }
  ]
}

const openClient = () =>
  goTo('Client', { siteId: client.siteId, mac: client.mac, range: '1h' })

async function openChart() {
  await launchAt('Sites', { clients: [client] })
  api.history.telemetry.mockResolvedValue(telemetry)
  api.history.timeline.mockResolvedValue(timeline)
  api.history.events.mockResolvedValue({ items: [drop], next: null })
  await openClient()
  fireEvent(await screen.findByTestId('timeline-chart'), 'layout', {
    nativeEvent: { layout: { width: GUTTER + WIDTH + RIGHT_MARGIN } }
  })
}

const perform = (gesture, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(gesture), events))

function scrubTo(x) {
  const finger = { y: 200, numberOfPointers: 1, pointerType: PointerType.TOUCH }
  return perform('chart-drag', [
    { ...finger, state: State.BEGAN, x: 0 },
    { ...finger, state: State.ACTIVE, x }
  ])
}

test('a drop is told with its likely cause and evidence, and can be found on the chart', async () => {
  await openChart()
  const row = await within(screen.getByTestId('events')).findByRole('button', {
    name: /Disconnected from Loading bay/
  })
  expect(row).toHaveTextContent(
    /12:30:00.*Likely.*Its signal was too weak.*Last signal: -86 dBm/
  )

  await act(async () => fireEvent.press(row))
  expect(screen.getByTestId('pinned-time')).toHaveTextContent('5 Jan, 12:30:00')
})

test('one finger reads every lane, without a path being worked out again', async () => {
  await openChart()
  await within(screen.getByTestId('spotlight')).findByText(
    /Its signal was too weak/
  )
  const seriesPaths = jest.spyOn(paths, 'seriesPaths')

  await scrubTo(52)
  expect(screen.getByTestId('figure-rssiDbm')).toHaveTextContent('−60 dBm')
  expect(screen.getByTestId('figure-rxBps')).toHaveTextContent('8 Mbit/s')
  await scrubTo(200)
  expect(screen.getByTestId('figure-rxBps')).toHaveTextContent('Away')
  await scrubTo(260)
  expect(screen.getByTestId('figure-rxBps')).toHaveTextContent('Not observed')
  expect(seriesPaths).not.toHaveBeenCalled()

  await press('Zoom in')
  expect(seriesPaths).toHaveBeenCalled()
})

test('a pinch asks the server for the stretch around the fingers', async () => {
  await openChart()
  const focalX = WIDTH / 2
  await perform('chart-pinch', [
    { state: State.BEGAN, focalX, scale: 1 },
    { state: State.ACTIVE, focalX, scale: 1 },
    { state: State.ACTIVE, focalX, scale: 6 }
  ])
  await waitFor(() =>
    expect(api.history.telemetry.mock.lastCall[1]).toEqual({
      from: '2027-01-05T11:25:00Z',
      to: '2027-01-05T11:35:00Z'
    })
  )
})

test("a screen reader's swipe moves through time and hears each lane", async () => {
  await openChart()
  await scrubTo(0)
  const chart = screen.getByLabelText(/^Timeline chart/)
  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' }
  })
  expect(chart).toHaveAccessibilityValue({
    text: '5 Jan, 12:00:36. Loading bay · 5 GHz. Signal −50 dBm. Download 8 Mbit/s. Upload 800 kbit/s'
  })
})

test('history that may not be read is refused in words', async () => {
  const fake = await launchAt('Sites', { clients: [client] })
  fake.fail('history.timeline', 403)
  await openClient()
  await expectText(/^Not allowed/)
  expect(screen.queryByTestId('timeline-chart')).toBeNull()
})
