import { manualClock } from '#server/testing/server.js'
import { adoptSimulatedSite } from '../../simulator/adopt.js'
import { test as base, expect } from './fixtures.js'
import { chooseFromMenu } from './shell.js'

export const MINUTE = 60

const DEVICES = [
  { kind: 'router', name: 'Router' },
  { kind: 'wifi6', name: 'Front' },
  { kind: 'wifi6', name: 'Back' }
]

/** Tests of past events: the server's clock stands still until the site moves it. */
export const test = base.extend({
  startsAt: ['2027-01-05T13:00:00Z', { option: true }],
  siteZone: ['Europe/London', { option: true }],

  clock: ({ startsAt }, use) => use(manualClock(startsAt)),
  serverOptions: ({ clock }, use) => use({ clock, commitWindowMs: 5 }),

  /** A simulated site. `open(path)` shows one of its pages at the server's time. */
  async site({ server, owner, clock, siteZone, page }, use) {
    const { id } = await owner.addSite({ timezone: siteZone })
    const site = await adoptSimulatedSite({
      api: owner,
      siteId: id,
      clock,
      devices: DEVICES
    })
    await site.step(10)
    await use({
      ...site,
      skipTo: (time) => site.skip((Date.parse(time) - clock.now()) / 1000),
      async open(path = '') {
        await server.services.series.foldAll()
        await page.clock.install({ time: clock.now() })
        await page.goto(`/app/sites/${id}${path}`)
        await expect(page.getByRole('slider')).toBeVisible()
      }
    })
  }
})

/** The window in the page's URL, in ms; both ends are NaN while it is live. */
export function windowOf(page) {
  const { searchParams } = new URL(page.url())
  const [from, to] = ['from', 'to'].map((end) =>
    Date.parse(searchParams.get(end))
  )
  return { from, to, minutes: (to - from) / 60_000 }
}

/** Returns (share of the width, pixels from the top) => a point on the chart. */
export async function chartPoints(page) {
  const chart = page.getByRole('slider')
  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  const box = await chart.boundingBox()
  return (share, top = box.height / 2) => ({
    x: box.x + box.width * share,
    y: box.y + top
  })
}

/** Slides each finger, given as [start, end], at the same time, as a touch screen reports it. */
export async function slide(page, ...fingers) {
  const STEPS = 12
  const session = await page.context().newCDPSession(page)
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints })
  const pointsAt = (share) =>
    fingers.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * share,
      y: start.y + (end.y - start.y) * share
    }))
  await send('touchStart', pointsAt(0))
  for (let step = 1; step <= STEPS; step++)
    await send('touchMove', pointsAt(step / STEPS))
  await send('touchEnd', [])
  await session.detach()
}

export async function jumpTo(page, text) {
  await page.getByLabel('Jump to a time').fill(text)
  await page.keyboard.press('Enter')
}

export const chooseFromChartMenu = (page, item) =>
  chooseFromMenu(page, 'Table, export and help', item)
