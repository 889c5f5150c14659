// What the screens say of equipment that does less than it should.
import { onlineDevice, station } from '#server/testing/equipment.js'
import { manualClock } from '#server/testing/server.js'
import { expect, expectAccessible, test } from './support/fixtures.js'
import { rowOf } from './support/lists.js'

const PHONE = '02:00:00:00:00:01'
const clock = manualClock(Date.now())

test.use({ serverOptions: { clock } })

const radio = (name, band, fields) => ({
  name,
  band,
  channel: null,
  widthMhz: 20,
  up: false,
  wanted: true,
  listening: false,
  ssids: [],
  ...fields
})

test('a dead radio is a problem of its site, and is told from one that listens for radar', async ({
  page,
  owner,
  server
}) => {
  const site = await owner.addSite()
  const device = await onlineDevice(server, owner, site)
  const radios = [
    radio('radio0', '2.4'),
    radio('radio1', '5', { listening: true }),
    radio('radio2', '6', { wanted: false })
  ]
  for (let report = 0; report < 4; report++) {
    clock.advance(30_000)
    await device.report({ radios })
  }

  await page.goto('/app/sites')
  await expect(page.getByText('1 radio down')).toBeVisible()
  await page.goto(`/app/sites/${site.id}/devices/${device.id}`)
  for (const text of ['Down', 'Radar check', 'Off', 'Radio went down']) {
    await expect(page.getByText(text, { exact: true }).first()).toBeVisible()
  }
  await expectAccessible(page)
})

test('the filters say which added lists a router does not enforce', async ({
  page,
  owner,
  server
}) => {
  const site = await owner.addSite()
  const router = await onlineDevice(server, owner, site, {
    type: 'router',
    hostname: 'Gateway'
  })
  clock.advance(10_000)
  await router.report({ stations: [station(PHONE)] })
  const { id: profileId } = await owner.post(`/sites/${site.id}/filters`, {
    name: 'Children',
    categories: ['ads'],
    clientMacs: [PHONE]
  })

  for (const [gap, title, status] of [
    ['unsaved', 'Added lists will not outlast a restart', 'Applied'],
    ['missing', 'Added lists are not enforced', 'In part']
  ]) {
    const {
      device,
      site: { configVersion: appliedVersion }
    } = await router.identify()
    await server.services.equipment.noteConfiguration(device, {
      appliedVersion,
      features: { filters: { appliedVersion, listGaps: [{ profileId, gap }] } }
    })
    await page.goto(`/app/sites/${site.id}/filters`)
    await expect(page.getByText(title)).toBeVisible()
    await expect(
      page.getByText(/^Gateway .* added lists of Children/)
    ).toBeVisible()
    await expect(rowOf(page, 'Children')).toContainText(status)
  }
  await expectAccessible(page)
})
