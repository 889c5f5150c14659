import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import { MACS } from '#server/drivers/unifi/testing/estate.js'
import { startUnifi } from '#server/drivers/unifi/testing/stand-in.js'
import { test as base, expect, expectAccessible } from './support/fixtures.js'
import { button, field, itemOf } from './support/shell.js'

const test = base.extend({
  /** The stand-in's first site, imported. */
  async cafe({ owner }, use) {
    const unifi = await startUnifi()
    const { controller } = await linkController(owner, {
      port: unifi.port,
      credentials: unifi.credentials
    })
    const [site] = await importSites(owner, controller, ['default'])
    await use({
      unifi,
      url: `/app/sites/${site.id}`,
      allowChanges: () =>
        owner.put(`/controllers/${controller.id}`, { allowChanges: true })
    })
    await unifi.close()
  }
})

test('an imported UniFi site can be read, and says where it is managed @smoke', async ({
  page,
  cafe
}) => {
  await page.goto(`${cafe.url}/wifi`)
  await expect(itemOf(page, 'Visitors')).toContainText('It is an open network')
  await expect(page.getByText(/turn on changes/)).toBeVisible()
  await expect(button(page, 'Edit Staff')).toHaveCount(0)
  await expectAccessible(page)

  await page.goto(`${cafe.url}/clients/${MACS.phone}?range=1h`)
  await expect(page.getByText(/samples up to 5m apart/)).toBeVisible()
})

test("with changes on, a deploy shows UniFi's refusal and then goes through", async ({
  page,
  cafe
}) => {
  await cafe.allowChanges()
  await page.goto(`${cafe.url}/wifi`)
  await expect(button(page, 'Edit Visitors')).toHaveCount(0)
  async function deployOnVlan(vlanId) {
    await button(page, 'Edit Staff').click()
    await field(page, 'VLAN').fill(vlanId)
    await button(page, 'Save').click()
    await button(page, 'Deploy Staff').click()
  }
  await deployOnVlan('77')
  await expect(itemOf(page, 'Staff')).toContainText('no network with VLAN 77', {
    timeout: 15_000
  })
  await expectAccessible(page)

  await deployOnVlan('20')
  await expect
    .poll(() => cafe.unifi.sites[0].wlans[0].networkconf_id)
    .toBe('guests')
})
