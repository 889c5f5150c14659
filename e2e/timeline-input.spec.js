import { expect } from './support/fixtures.js'
import {
  chartPoints,
  MINUTE,
  slide,
  test,
  windowOf
} from './support/history.js'
import { radio } from './support/shell.js'

const ON_AXIS = 16
const at = (clock) => Date.parse(`2027-01-05T${clock}Z`)

// The hour from 13:00: on Front, a roam to Back at 13:15, and away from 13:30 to 13:31.
test.beforeEach(async ({ site }) => {
  const till = site.addClient({ kind: 'till', near: 'Front' })
  site.stage.join(till)
  await site.skipTo('2027-01-05T13:15:00Z')
  site.stage.roam(till, { ap: site.device('Back') })
  await site.skip(15 * MINUTE)
  site.stage.dropUnexplained(till)
  await site.skip(MINUTE)
  site.stage.join(till)
  await site.skipTo('2027-01-05T14:00:00Z')
  await site.open(`/clients/${till.mac}?range=1h`)
})

const minutesShown = (page) =>
  expect.poll(() => Math.round(windowOf(page).minutes))
const minutesBefore = (page, time) =>
  expect.poll(() => Math.round((at(time) - windowOf(page).from) / 60_000))

test('the mouse scrubs, zooms, pans and opens a cluster', async ({ page }) => {
  const chart = page.getByRole('slider')
  let point = await chartPoints(page)
  const moveTo = ({ x, y }) => page.mouse.move(x, y, { steps: 8 })
  async function drag(start, end) {
    await moveTo(start)
    await page.mouse.down()
    await moveTo(end)
    await page.mouse.up()
  }

  await moveTo(point(0.11))
  await expect(page.getByTestId('cursor-time')).toContainText('13:06')
  await expect(chart).toHaveAttribute(
    'aria-valuetext',
    /Front.*Signal −\d+ dBm.*Download/
  )

  await drag(point(0.25), point(0.75))
  await minutesShown(page).toBe(30)
  await minutesBefore(page, '13:30').toBe(15)

  point = await chartPoints(page)
  await drag(point(0.5, ON_AXIS), point(0.5 + 1 / 3, ON_AXIS))
  await minutesBefore(page, '13:30').toBe(25)

  await moveTo(point(0.5))
  await page.keyboard.down('Control')
  await page.mouse.wheel(0, -100)
  await page.keyboard.up('Control')
  await minutesShown(page).toBe(20)

  await radio(page, '24 h').click()
  await expect(page.getByTestId('shown-range')).toContainText('4 Jan')
  await chartPoints(page)
  const cluster = await page.getByTestId('mark-disconnect').boundingBox()
  await page.mouse.click(cluster.x + cluster.width / 2, cluster.y + 8)
  await expect(page.getByTestId('spotlight')).toContainText(
    /13:30:00.*Disconnected from Back/
  )
  await expect(page.getByTestId('mark-roam')).toBeVisible()
})

test('the keyboard reads every event and zooms down to ten seconds', async ({
  page
}) => {
  const chart = page.getByRole('slider')
  await chart.press('Home')
  await chart.press('ArrowRight')
  await expect(page.getByTestId('cursor-time')).toHaveText('5 Jan, 13:00:36')

  await chart.press('PageDown')
  await expect(chart).toHaveAttribute('aria-valuetext', /13:15:00.*Roamed/)
  await chart.press('Enter')
  await expect(page.getByTestId('spotlight')).toContainText(
    'Roamed from Front to Back'
  )

  for (let times = 0; times < 10; times++) await page.keyboard.press('+')
  await expect.poll(() => windowOf(page).minutes * 60).toBe(10)
  await expect(page.getByTestId('mark-roam')).toBeVisible()
  await expect(page.getByText(/10s samples/)).toBeVisible()

  const { from } = windowOf(page)
  await page.keyboard.press('Shift+ArrowLeft')
  await expect.poll(() => windowOf(page).from).toBeLessThan(from)

  await page.keyboard.press('Escape')
  await expect(page.getByTestId('pinned-time')).toBeHidden()
  await page.keyboard.press('0')
  await expect(radio(page, '1 h')).toBeChecked()
})

test.describe(() => {
  test.use({ hasTouch: true })

  test('a finger scrubs, taps and scrolls, and two fingers zoom and pan', async ({
    page
  }) => {
    let point = await chartPoints(page)
    await slide(page, [point(0.1), point(0.76)])
    await expect(page.getByTestId('cursor-time')).toContainText('13:45')
    expect(windowOf(page).minutes).toBeNaN()

    const roam = await page.getByTestId('mark-roam').boundingBox()
    await page.touchscreen.tap(roam.x + 15, roam.y + 5)
    await expect(page.getByTestId('spotlight')).toContainText(
      'Roamed from Front to Back'
    )

    point = await chartPoints(page)
    await slide(page, [point(0.4), point(0.1)], [point(0.6), point(0.9)])
    await minutesShown(page).toBeLessThan(40)
    await expect(page.getByTestId('mark-disconnect')).toBeVisible()

    const pinched = windowOf(page)
    point = await chartPoints(page)
    await slide(page, [point(0.2), point(0.5)], [point(0.5), point(0.8)])
    await expect
      .poll(() => windowOf(page).from)
      .toBeLessThan(pinched.from - 60_000)

    const { y } = await page.getByRole('slider').boundingBox()
    await slide(page, [point(0.5, 60), point(0.5, 260)])
    await expect
      .poll(async () => (await page.getByRole('slider').boundingBox()).y)
      .toBeGreaterThan(y + 20)
  })
})
