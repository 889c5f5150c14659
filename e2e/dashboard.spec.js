import { callingDevice } from '#server/testing/equipment.js'
import { expect, expectAccessible, signInAsMember } from './support/fixtures.js'
import { MINUTE, test } from './support/history.js'
import { radio, setVisibility } from './support/shell.js'

test('a site with no devices says what to do next', async ({
  page,
  server,
  owner
}) => {
  const site = await owner.addSite()
  await page.goto(`/app/sites/${site.id}`)
  await expect(page.getByText('No devices at this site yet')).toBeVisible()
  await expectAccessible(page)

  await callingDevice(server, owner, site)
  await page.reload()
  await expect(
    page.getByText('1 device is waiting to be adopted')
  ).toBeVisible()
  await page.getByRole('link', { name: 'Review devices' }).click()
  await expect(page).toHaveURL(/\/devices$/)

  await signInAsMember(page, server, owner, 'viewer', site)
  await page.goto(`/app/sites/${site.id}`)
  await expect(page.getByText(/once an owner adds a device/)).toBeVisible()
  await expect(page.getByRole('link', { name: 'Review devices' })).toBeHidden()
})

test('an outage is counted and listed, and opens on the chart @smoke', async ({
  page,
  site
}) => {
  site.stage.join(site.addClient({ kind: 'till', near: 'Front' }))
  await site.skipTo('2027-01-05T13:20:00Z')
  site.stage.failWan({ forMs: 10 * 60_000 })
  await site.skipTo('2027-01-05T13:50:00Z')
  await site.open()

  const wan = page.getByTestId('wan')
  await expect(wan).toContainText('Up since 5 Jan, 13:30')
  await expect(wan.getByTestId('wan-publicIp')).toHaveText(/^[\d.]+$/)
  await expect(wan.getByTestId('wan-latency')).toHaveText(/^\d+ ms$/)
  await expect(wan.getByRole('img')).toHaveAccessibleName(
    /(79|80)(\.\d+)?% available/
  )
  await expect(radio(page, '24 h')).toBeChecked()
  await expect(page.getByTestId('events')).toContainText('Internet went down')
  await expectAccessible(page)

  await wan.getByRole('button', { name: /Internet down.*13:20/ }).click()
  await expect(page.getByTestId('shown-range')).toHaveText(
    '5 Jan, 13:05 – 13:45'
  )
  await expect(page.getByTestId('spotlight')).toContainText(
    'Internet went down'
  )
  await expect(page.getByTestId('pinned-time')).toBeInViewport()
})

test('the WAN card follows the site from degraded to silent', async ({
  page,
  site
}) => {
  await site.open()
  const wan = page.getByTestId('wan')

  site.stage.degradeWan()
  await site.step(2 * MINUTE)
  await page.clock.fastForward('02:00')
  await expect(wan).toContainText('Degraded since')

  site.stage.loseServer()
  await site.skip(5 * MINUTE)
  await page.clock.fastForward('05:00')
  await expect(wan).toContainText('No contact since 5 Jan, 13:02')
  await expect(wan.getByTestId('wan-latency')).toHaveText('–')
  await expect(
    wan.getByRole('button', { name: /No contact.*ongoing/ })
  ).toBeVisible()
  await expect(
    page.getByRole('link', { name: /Router.*Offline/i })
  ).toBeVisible()
  await expectAccessible(page)
})

test("top clients follow the chart's range, and keep it when opened", async ({
  page,
  site
}) => {
  const [early, late] = ['Early', 'Late'].map((hostname) =>
    site.addClient({ kind: 'till', hostname })
  )
  site.stage.join(early)
  await site.skip(5 * MINUTE)
  site.stage.leave(early)
  site.stage.join(late)
  await site.skip(65 * MINUTE)
  await site.open()

  const top = page.getByTestId('top-clients').getByRole('link')
  await expect(top).toHaveCount(2)
  await radio(page, '1 h').click()
  await expect(top).toHaveText([/^Late/])

  await top.click()
  await expect(page.getByRole('heading', { name: 'Late' })).toBeVisible()
  await expect(radio(page, '1 h')).toBeChecked()
})

test('a dashboard asks for nothing while its tab is hidden', async ({
  page,
  site
}) => {
  await site.open()

  await page.waitForLoadState('networkidle')

  await setVisibility(page, 'hidden')
  const asked = []
  page.on('request', (request) => {
    if (request.resourceType() === 'fetch') asked.push(request.url())
  })
  await page.clock.runFor(30_000)
  expect(asked).toEqual([])

  const poll = page.waitForRequest(/\/telemetry\?/)
  await setVisibility(page, 'visible')
  await page.clock.fastForward('00:10')
  await poll
})
