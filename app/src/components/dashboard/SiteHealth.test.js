import { screen } from '@testing-library/react-native'
import { api } from 'api'
import { aDevice, aSite, dashboardOf, idOf, NOW } from 'testing/fixtures'
import { expectText, goTo, launchAt, press } from 'testing/phone'

const hoursAgo = (hours) =>
  new Date(Date.parse(NOW) - hours * 3_600_000).toISOString()

const site = aSite({
  wanStatus: 'up',
  publicIp: '203.0.113.7',
  latencyMs: 14,
  deviceCounts: { total: 2, online: 1, offline: 1, pending: 0 }
})
const devices = [
  aDevice(),
  aDevice({ id: idOf(9), name: 'Yard', status: 'offline' })
]
const usual = dashboardOf(site, devices)

async function openDashboard(changes) {
  await launchAt('Sites', { sites: [site], devices })
  api.sites.dashboard.mockResolvedValue({ ...usual, ...changes })
  await goTo('Dashboard', { siteId: site.id })
}

test('a working site shows its WAN figures, and its offline device first', async () => {
  await openDashboard()
  expect(await screen.findByTestId('wan')).toHaveTextContent(
    /14 ms.*203\.0\.113\.7.*No outages/
  )
  await expectText('1 / 2')
  expect(screen.getAllByText(/^(Yard|Loading bay)$/)[0]).toHaveTextContent(
    'Yard'
  )
})

test('a silent site says since when, in its own zone, and drops its old latency', async () => {
  await openDashboard({
    wan: {
      ...usual.wan,
      status: 'down',
      silent: true,
      lastContactAt: hoursAgo(2)
    }
  })
  await expectText('No contact since 5 Jan, 11:00')
  expect(screen.getByTestId('wan-latency')).toHaveTextContent('–')
})

test('a long list of outages opens on request', async () => {
  const outages = [9, 7, 5, 3, 1].map((hours) => ({
    from: hoursAgo(hours),
    to: hoursAgo(hours - 0.5),
    reason: 'wanDown'
  }))
  await openDashboard({ availability: { ...usual.availability, outages } })
  const rows = () => screen.findAllByRole('button', { name: /Internet down/ })
  expect(await rows()).toHaveLength(3)
  expect((await rows())[0]).toHaveTextContent(/12:00 – 12:30.*30m/)

  await press('Show all 5 outages')
  expect(await rows()).toHaveLength(5)
})
