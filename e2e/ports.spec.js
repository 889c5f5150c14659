import { expect, expectAccessible } from './support/fixtures.js'
import { test } from './support/history.js'
import { dialogOf } from './support/lists.js'
import { button, field, radio } from './support/shell.js'

const portNamed = (page, name) =>
  page.getByRole('list', { name: 'Ports' }).getByRole('button', { name })

test('a port gets a named color and a VLAN @smoke', async ({ page, site }) => {
  await site.open(`/devices/${site.device('Router').id}`)
  await button(page, 'Labels').click()
  await button(page, 'Add label').click()
  await field(page, 'Name').fill('Cameras')
  await radio(page, 'Yellow').click()
  await expectAccessible(page)
  await button(page, 'Save').click()
  await expect(button(page, 'Edit Cameras')).toBeVisible()
  await expectAccessible(page)
  await button(dialogOf(page), 'Close').click()

  await portNamed(page, 'lan3').click()
  await field(page, 'Color label').selectOption({ label: 'Cameras' })
  await field(page, 'Only this VLAN').fill('30')
  await button(page, 'Save').click()
  await expect(portNamed(page, 'lan3')).toContainText('Cameras')

  await site.step(30)
  await page.reload()
  await expect(portNamed(page, 'lan3')).toContainText('VLAN 30')
  await expect(portNamed(page, 'lan1')).toContainText('VLAN 1, 30')
  await expect(portNamed(page, 'wan')).not.toContainText('VLAN')
  await expectAccessible(page)
  await portNamed(page, 'wan').click()
  await expect(field(page, 'Color label')).toBeVisible()
  await expect(field(page, 'Only this VLAN')).toHaveCount(0)
})

test('a network on a VLAN shows its subnet', async ({ page, site }) => {
  await page.goto(`/app/sites/${site.id}/wifi?ssid=new`)
  await field(page, 'Name').fill('Guests')
  await field(page, 'Password').fill('welcome all')
  await field(page, 'VLAN').fill('20')
  await button(page, 'Save').click()
  await button(page, 'Deploy Guests').click()
  await expect(page.getByText('0 of 3 applied')).toBeVisible()

  await site.step(40)
  await expect(page.getByText('VLAN 20 · 10.100.20.0/24')).toBeVisible()
  await expect(page.getByText('3 of 3 applied')).toBeVisible()
})
