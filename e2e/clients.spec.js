import { onlineDevice, station } from '#server/testing/equipment.js'
import { manualClock } from '#server/testing/server.js'
import {
  expect,
  expectAccessible,
  signInAsMember,
  test
} from './support/fixtures.js'
import { confirmFromMenu, filterBy, rowOf, rowsOf } from './support/lists.js'
import { addOffice, macOf } from './support/office.js'
import { chooseFromMenu, field } from './support/shell.js'

const TILL = '00:00:5e:00:53:10'
const PHONE = '02:00:00:00:00:01'
const PRINTER = '00:00:5e:00:53:11'

async function openMixedClients({ page, server, owner }) {
  const site = await owner.addSite()
  const router = await onlineDevice(server, owner, site, {
    type: 'router',
    hostname: 'Counter'
  })
  await router.report({
    stations: [
      station(TILL, { rssiDbm: -48 }),
      station(PHONE, { band: '2.4', rssiDbm: -82 })
    ],
    hosts: [
      {
        mac: TILL,
        ip: '192.168.1.20',
        hostname: 'till',
        present: true,
        wired: false
      },
      {
        mac: PRINTER,
        ip: '192.168.1.30',
        hostname: 'printer',
        present: true,
        wired: true
      }
    ]
  })
  await page.goto(`/app/sites/${site.id}/clients`)
  await expect(rowsOf(page)).toHaveCount(3)
  return { site, router }
}

test('a site with no devices says where clients come from', async ({
  page,
  owner
}) => {
  const site = await owner.addSite()
  await page.goto(`/app/sites/${site.id}/clients`)
  await expect(page.getByText('No clients yet')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('link', { name: 'Go to devices' }).click()
  await expect(page).toHaveURL(/devices$/)
})

test('each client shows how it is connected', async ({
  page,
  server,
  owner
}) => {
  await openMixedClients({ page, server, owner })
  for (const text of [
    'Online',
    'IANA',
    'Staff · 5 GHz',
    'Counter',
    '48 dBm',
    '192.168.1.20',
    TILL
  ]) {
    await expect(rowOf(page, 'till')).toContainText(text)
  }
  await expect(rowOf(page, PHONE)).toContainText('Private MAC')
  await expect(rowOf(page, 'printer')).toContainText('Wired')
  await expectAccessible(page)
})

test('clients are filtered, and found by a MAC in any spelling', async ({
  page,
  server,
  owner
}) => {
  await openMixedClients({ page, server, owner })
  await filterBy(page, 'Connection', 'Wired only')
  await expect(rowsOf(page)).toHaveText([/printer/])
  await filterBy(page, 'Connection', 'Wi-Fi and wired')
  await field(page, 'Search name, IP or MAC').fill('00-00-5E-00-53-10')
  await expect(rowsOf(page)).toHaveText([/till/])
})

test('a client is renamed, blocked and unblocked @smoke', async ({
  page,
  server,
  owner
}) => {
  const site = await addOffice(server, owner, { clients: 1 })
  const saved = () => owner.get(`/sites/${site.id}/clients/${macOf(1)}`)
  await page.goto(`${site.url}/clients`)
  await chooseFromMenu(page, 'Actions for till-1', 'Rename')
  await field(page, 'Name').fill('Front till')
  await page.keyboard.press('Enter')

  await confirmFromMenu(page, 'Front till', 'Block')
  await expect(rowOf(page, 'Front till')).toContainText('Blocked')
  expect(await saved()).toMatchObject({ name: 'Front till', blocked: true })

  await chooseFromMenu(page, 'Actions for Front till', 'Unblock')
  await expect(page.getByText('Front till can connect again.')).toBeVisible()
  await chooseFromMenu(page, 'Actions for Front till', 'Rename')
  await field(page, 'Name').fill('')
  await page.keyboard.press('Enter')
  await expect(rowOf(page, 'till-1')).toBeVisible()
  expect(await saved()).toMatchObject({ name: null, blocked: false })
})

test('a viewer opens a client, and can change nothing', async ({
  page,
  server
}) => {
  const owner = await server.signUp()
  const site = await addOffice(server, owner, { clients: 1 })
  await signInAsMember(page, server, owner, 'viewer', site)
  await page.goto(`${site.url}/clients`)
  await page.getByRole('link', { name: /till-1/ }).click()

  await expect(page.getByRole('region', { name: 'Timeline' })).toBeVisible()
  await expect(
    page.getByRole('link', { name: 'Front desk', exact: true }).first()
  ).toBeVisible()
  await expect(
    page.getByRole('button', { name: /Rename|Block|Actions for/ })
  ).toHaveCount(0)
  await expect(page.getByRole('checkbox', { name: /Select/ })).toHaveCount(0)
  await expectAccessible(page)
})

test.describe(() => {
  const clock = manualClock()
  test.use({ serverOptions: { clock } })

  test('a client of a silent access point is not called offline', async ({
    page,
    server,
    owner
  }) => {
    const site = await addOffice(server, owner, { clients: 1 })
    clock.advance(5 * 60_000)
    await page.goto(`${site.url}/clients`)
    await expect(rowOf(page, 'till-1')).toContainText('Not observed')
    await page.getByRole('link', { name: /till-1/ }).click()
    await expect(page.getByText(/has stopped reporting/)).toBeVisible()
  })
})

test('a wired client says when no router cuts it off', async ({
  page,
  server,
  owner
}) => {
  const { site, router } = await openMixedClients({ page, server, owner })
  const client = `/sites/${site.id}/clients/${PRINTER}`
  await owner.put(client, { blocked: true })
  await router.answerConfiguration('Its flash is full')
  await page.goto(`/app${client}`)
  await expect(page.getByRole('alert')).toContainText(
    /The block is not enforced.*Counter.*Its flash is full/
  )
  await expectAccessible(page)

  await server.services.db('devices').update({ type: 'switch' })
  await page.reload()
  await expect(page.getByText(/only a router can cut it off/)).toBeVisible()
})
