import { onlineDevice, station } from '#server/testing/equipment.js'
import { downloadedBy } from './support/files.js'
import { expect, expectAccessible } from './support/fixtures.js'
import {
  chooseFromChartMenu,
  jumpTo,
  MINUTE,
  test,
  windowOf
} from './support/history.js'
import { radio } from './support/shell.js'

function joinTill(site) {
  const till = site.addClient({ kind: 'till', hostname: 'Till', near: 'Front' })
  site.stage.join(till)
  return till
}

const eventsOf = (page) => page.getByTestId('events').getByRole('listitem')

test.describe(() => {
  test.use({ startsAt: '2027-01-05T13:50:00Z' })

  test('answers why a client dropped at 14:10 yesterday @smoke', async ({
    page,
    site,
    clock,
    onPhone
  }) => {
    const till = joinTill(site)
    await site.skipTo('2027-01-05T14:09:00Z')
    site.stage.fadeOut(till, { backAfterMs: 8 * 60_000 })
    await site.skipTo('2027-01-05T14:45:00Z')
    clock.set('2027-01-06T09:00:00Z')
    await site.open(`/clients/${till.mac}`)

    await jumpTo(page, 'yesterday 14:10')
    await expect(page.getByTestId('shown-range')).toHaveText(
      '5 Jan, 13:40 – 14:40'
    )
    const answer = page.getByTestId('spotlight')
    await expect(answer).toContainText('Disconnected from Front')
    await expect(answer).toContainText(
      /Likely.*signal was too weak.*Last signal/
    )
    await expect(answer).toBeInViewport({ ratio: 1 })
    if (!onPhone)
      await expect(
        page.getByRole('link', { name: 'Back to Clients' })
      ).toBeInViewport()
    await expect(page.getByTestId('summary-drops')).toHaveText('1')
    // One piece of line before the drop, and one after.
    await expect(page.getByTestId('line-rssiDbm')).toHaveAttribute(
      'd',
      /^(M[^M]+){2}$/
    )
    await expectAccessible(page)

    await page.reload()
    await expect(page.getByTestId('pinned-time')).toHaveText('5 Jan, 14:10:00')
    await page.goBack()
    await expect(radio(page, '24 h')).toBeChecked()
  })
})

test('a time that cannot be shown is explained, and the chart stays', async ({
  page,
  site
}) => {
  const till = joinTill(site)
  await site.skip(MINUTE)
  await site.open(`/clients/${till.mac}?range=soon&from=never&to=2027`)
  await expect(radio(page, '24 h')).toBeChecked()

  for (const [text, problem] of [
    ['yesterdy 14:10', 'Type a time such as'],
    ['tomorrow 9am', 'has not come yet'],
    ['1 Jan 2020', 'History goes back 400 days']
  ]) {
    await jumpTo(page, text)
    await expect(page.getByRole('alert')).toContainText(problem)
  }

  await radio(page, 'Custom').click()
  await page.getByLabel('From', { exact: true }).fill('today 9am')
  await page.getByLabel('To', { exact: true }).fill('today 8:30')
  await page.getByRole('button', { name: 'Show range' }).click()
  await expect(
    page.getByText('The end must be later than the start.')
  ).toBeVisible()
  await page.getByLabel('To', { exact: true }).fill('noon')
  await page.getByRole('button', { name: 'Show range' }).click()
  await expect(page.getByTestId('shown-range')).toHaveText(
    '5 Jan, 09:00 – 12:00'
  )
})

test('the event list pages, filters, exports and finds an event on the chart', async ({
  page,
  site
}) => {
  const till = joinTill(site)
  await site.skip(MINUTE)
  site.stage.bounce(till, {
    between: ['Back', 'Front'].map(site.device),
    times: 34
  })
  await site.skip(30 * MINUTE)
  site.stage.leave(till)
  await site.skip(2 * MINUTE)
  await site.open(`/clients/${till.mac}?range=1h`)
  await expect(page.getByTestId('summary-roams')).toHaveText(
    '34 bouncing between APs'
  )

  await expect(page.getByTestId('summary-leftNormally')).toHaveText('1')
  await expect(page.getByTestId('summary-drops')).toHaveText('0')

  await expect(eventsOf(page)).toHaveCount(30)
  await page.getByRole('button', { name: 'Show older events' }).click()
  await expect(eventsOf(page)).toHaveCount(36)

  await eventsOf(page).last().click()
  await expect(page.getByTestId('pinned-time')).toHaveText('5 Jan, 13:00:10')
  await expect(page.getByTestId('pinned-time')).toBeInViewport()
  await expect(page.getByTestId('spotlight')).toContainText(
    'Connected to Front'
  )

  await page.getByLabel('Kind of event').selectOption('Roams')
  await expect(eventsOf(page).first()).toContainText(
    'Roamed from Back to Front'
  )

  for (const [item, line] of [
    ['Export events as CSV', /,roam,/],
    ['Export series as CSV', /2027-01-05T13:05:00/]
  ]) {
    const { text } = await downloadedBy(page, () =>
      chooseFromChartMenu(page, item)
    )
    expect(text).toMatch(line)
  }
})

test('a client that kept its Wi-Fi through an outage is told so', async ({
  page,
  site
}) => {
  const till = joinTill(site)
  await site.skip(5 * MINUTE)
  site.stage.failWan({ forMs: 10 * 60_000 })
  await site.skip(20 * MINUTE)
  await site.open(`/clients/${till.mac}?range=1h`)

  await jumpTo(page, '13:10')
  await expect(page.getByTestId('spotlight')).toContainText(
    /Front.*The internet was down/
  )
  await expect(
    page.getByText(/Stayed on Wi-Fi while the internet was down/)
  ).toBeVisible()
  await expect(page.getByTestId('summary-drops')).toHaveText('0')
})

test("an access point's restart leads on to the client that it dropped", async ({
  page,
  site
}) => {
  joinTill(site)
  const front = site.device('Front')
  await site.skip(5 * MINUTE)
  site.stage.restart(front)
  await site.step(5 * MINUTE)
  await site.open(`/devices/${front.id}?range=1h`)
  await expect(page.getByTestId('summary-restarts')).toHaveText('1')
  await expectAccessible(page)

  await eventsOf(page)
    .filter({ hasText: 'Till · Disconnected' })
    .getByRole('link')
    .click()
  await expect(page.getByRole('heading', { name: 'Till' })).toBeVisible()
  await expect(page.getByTestId('spotlight')).toContainText('Front restarted')
})

test('a live chart takes in new events without redrawing or losing a zoom', async ({
  page,
  site
}) => {
  const till = joinTill(site)
  await site.skip(30 * MINUTE)
  await site.open(`/clients/${till.mac}?range=1h`)
  const line = await page.getByTestId('line-rxBps').elementHandle()

  site.stage.dropUnexplained(till)
  await site.step(MINUTE)
  await page.clock.fastForward('01:00')
  await expect(page.getByTestId('mark-disconnect')).toBeVisible()

  await page.getByRole('button', { name: 'Zoom in' }).click()
  await expect.poll(() => windowOf(page).minutes).toBe(20)
  const zoomed = await page.getByTestId('shown-range').textContent()
  await site.step(MINUTE)
  await page.clock.fastForward('01:00')
  await expect(page.getByTestId('shown-range')).toHaveText(zoomed)
  expect(await line.evaluate((path) => path.isConnected)).toBe(true)
})

test('a chart that cannot load says so, and comes back', async ({
  page,
  site,
  consoleErrors
}) => {
  consoleErrors.allow(/500/)
  const till = joinTill(site)
  await site.skip(MINUTE)
  await site.open(`/clients/${till.mac}`)

  await page.route('**/telemetry?*', (route) =>
    route.fulfill({ status: 500, json: { message: 'The disk is full' } })
  )
  await radio(page, '7 d').click()
  await expect(page.getByText('The disk is full')).toBeVisible()
  await page.unrouteAll()
  await page.clock.fastForward('00:10')
  await expect(page.getByTestId('shown-range')).toContainText('29 Dec')
})

test('a partly filled hour is averaged over the time that has data', async ({
  page,
  server,
  owner,
  clock
}) => {
  const mac = '02:00:00:00:00:01'
  const site = await owner.addSite({ timezone: 'Europe/London' })
  const ap = await onlineDevice(server, owner, site)
  for (let report = 1; report <= 90; report++) {
    clock.advance(10_000)
    await ap.report({ stations: [station(mac, { rxCounter: report * 10e6 })] })
  }
  await page.goto(`/app/sites/${site.id}/clients/${mac}?range=1h`)

  await expect(page.getByTestId('figure-rxBps')).toContainText('8 Mbit/s avg')
  const chart = page.getByRole('slider')
  const line = await page.getByTestId('line-rxBps').boundingBox()
  expect(line.width / (await chart.boundingBox()).width).toBeCloseTo(0.25, 1)
  await chart.press('Home')
  await expect(page.getByTestId('figure-rxBps')).toContainText('Not observed')

  await chooseFromChartMenu(page, 'Show as a table')
  await expect(
    page
      .getByRole('table', { name: /Figures/ })
      .getByRole('row')
      .last()
  ).toContainText('No data')
  await expectAccessible(page)
})

test.describe(() => {
  test.use({
    startsAt: '2027-07-01T02:29:50Z',
    siteZone: 'America/New_York',
    timezoneId: 'Europe/Berlin'
  })

  test("chart, list and daily totals all use the site's zone", async ({
    page,
    site,
    clock
  }) => {
    const till = joinTill(site)
    await site.skip(10 * MINUTE)
    clock.set('2027-07-01T16:00:00Z')
    await site.open(`/clients/${till.mac}?range=7d`)

    await expect(page.getByText(/America\/New_York \(EDT\)/)).toBeVisible()
    const thatDay = page.getByRole('list', { name: 'Wednesday 30 June' })
    await thatDay.getByRole('button', { name: /Connected.*22:30:00/ }).click()
    await expect(page.getByTestId('pinned-time')).toHaveText('30 Jun, 22:30')

    const total = await page.getByTestId('summary-downloaded').textContent()
    await chooseFromChartMenu(page, 'Show as a table')
    await expect(page.getByRole('row', { name: /^30 Jun/ })).toContainText(
      total
    )
    await page.getByRole('button', { name: 'Close' }).click()

    await jumpTo(page, '30 June')
    await expect(page.getByTestId('shown-range')).toHaveText(
      '30 Jun, 00:00 – 1 Jul, 00:00'
    )
    await expect(page.getByTestId('time-axis')).toContainText('Wed 30')
    await expect(page.getByTestId('summary-downloaded')).toHaveText(total)
  })
})
