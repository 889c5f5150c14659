import { onlineDevice } from '#server/testing/equipment.js'
import { expect, expectAccessible, test } from './support/fixtures.js'
import { dialogOf } from './support/lists.js'
import { button, field, itemOf, radio } from './support/shell.js'

async function openSite(page, owner, screen, prepare) {
  const site = await owner.addSite()
  const prepared = await prepare?.(site)
  await page.goto(`/app/sites/${site.id}/${screen}`)
  const list = async (part) =>
    (await owner.get(`/sites/${site.id}/${part}`)).items
  return { list, prepared }
}

test('acceptance 8: port 70000 is refused, port 554 saves, and its group then cannot be deleted', async ({
  page,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/409/)
  const { list } = await openSite(page, owner, 'firewall')
  await expect(page.getByText('This site has no router')).toBeVisible()
  await button(page, 'Add group').click()
  await field(page, 'Name').fill('Cameras')
  await field(page, 'Members').fill('::10/::ffff:ffff:ffff:ffff')
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText(
    'suffix masks are not supported'
  )
  await field(page, 'Members').fill('192.168.1.20\n192.168.1.21')
  await button(page, 'Save').click()

  await button(page, 'Add rule').click()
  await expect(field(page, 'Order')).toHaveCount(0)
  await field(page, 'Destination').selectOption({ label: 'Cameras' })
  await field(page, 'Port').fill('70000')
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText(
    'not a port from 1 to 65535'
  )
  await expect(field(page, 'Port')).toBeFocused()
  await expectAccessible(page)
  await field(page, 'Port').fill('554')
  await button(page, 'Save').click()
  await expect(itemOf(page, 'Block any to Cameras on port 554')).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Delete Cameras').click()
  await button(dialogOf(page), 'Delete').click()
  await expect(
    page.getByText('used by the rule "Block any to Cameras on port 554"')
  ).toBeVisible()
  expect(await list('firewall-groups')).toHaveLength(1)
})

test('a rule that would cut the site off is saved only after a yes', async ({
  page,
  owner
}) => {
  const { list } = await openSite(page, owner, 'firewall')
  await button(page, 'Add rule').click()
  await button(page, 'Save').click()
  await button(page, 'Cancel').click()
  await button(page, 'Save').click()
  expect(await list('firewall-rules')).toEqual([])
  await button(page, 'Block all').click()
  await expect(itemOf(page, 'Block any to any')).toBeVisible()
})

test('advanced mode sets protocol, direction and order, and simple mode takes them back', async ({
  page,
  owner,
  server
}) => {
  const { list, prepared: router } = await openSite(
    page,
    owner,
    'firewall',
    async (site) => {
      await owner.post(`/sites/${site.id}/firewall-rules`, { action: 'block' })
      return onlineDevice(server, owner, site, { type: 'router' })
    }
  )
  await button(page, 'Add rule').click()
  await radio(page, 'Advanced').click()
  await radio(page, 'Allow').click()
  await radio(page, 'UDP').click()
  await field(page, 'Direction').selectOption('in')
  await expect(page.getByText('This lets in the whole internet.')).toBeVisible()
  await field(page, 'Order').fill('1')
  await expectAccessible(page)
  await button(page, 'Save').click()

  await expect(itemOf(page, 'Block any to any')).toContainText('Order 2')
  await expect(page.getByText('Applied on 0 of 1')).toBeVisible()
  await router.answerConfiguration()
  await expect(page.getByText('Applied on 1 of 1')).toBeVisible()

  await button(page, 'Edit Allow UDP from any to any').click()
  await radio(page, 'Simple').click()
  await button(page, 'Save').click()
  await expect(itemOf(page, 'Allow any to any')).toBeVisible()
  expect((await list('firewall-rules'))[0]).toMatchObject({
    action: 'allow',
    protocol: 'any',
    direction: 'any',
    order: 1
  })
})

test('acceptance 9: remote subnet 0.0.0.0/0 is rejected, and 0.0.0.0/8 saves', async ({
  page,
  owner
}) => {
  const { list } = await openSite(page, owner, 'vpn')
  await button(page, 'Add tunnel').click()
  await field(page, 'Peer').fill('203.0.113.9')
  await field(page, 'Pre-shared key').fill('a shared secret')
  await field(page, 'Remote subnets').fill('0.0.0.0/0')
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText(
    'would send all traffic into the tunnel'
  )

  await field(page, 'Remote subnets').fill('0.0.0.0/8')
  await button(page, 'Offer another').click()
  await field(page, 'DH group choice 2').selectOption({
    label: 'Group 5 (modp1536), weak'
  })
  await expectAccessible(page)
  await button(page, 'Save').click()

  await expect(itemOf(page, '203.0.113.9')).toContainText('0.0.0.0/8')
  expect(await list('vpn-tunnels')).toMatchObject([
    { remoteSubnets: ['0.0.0.0/8'], dhGroups: [19, 5] }
  ])
  await expectAccessible(page)
})
