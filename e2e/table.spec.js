import { expect, expectAccessible, test } from './support/fixtures.js'
import { exportedCsv } from './support/lists.js'
import { addOffice } from './support/office.js'
import { button, chooseFromMenu, clientLinks, field } from './support/shell.js'

async function openClients({ page, server, owner }, clients, query = '') {
  const site = await addOffice(server, owner, { clients })
  await page.goto(`${site.url}/clients${query}`)
  await expect(clientLinks(page).first()).toBeVisible()
  return site
}

test('a long list is paged by the server and drawn only near the screen', async ({
  page,
  server,
  owner
}) => {
  await openClients({ page, server, owner }, 350)
  const last = page.getByRole('link', { name: /till-350/ })
  await clientLinks(page).first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(last).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [50] })
  await expect.poll(() => clientLinks(page).count()).toBeLessThan(70)
})

test('sort and filters come from the server and are kept in the URL', async ({
  page,
  server,
  owner,
  onPhone
}) => {
  await openClients({ page, server, owner }, 120, '?sort=name')
  if (onPhone) {
    await button(page, 'Filter and sort').click()
    await field(page, 'Sort by').selectOption('Client ↓')
  } else {
    await button(page, 'Client').click()
    await expect(
      page.getByRole('columnheader', { name: 'Client' })
    ).toHaveAttribute('aria-sort', 'descending')
  }
  await expect(page).toHaveURL(/clients\?sort=-name$/)
  await expect(clientLinks(page).first()).toContainText('till-120')
  await expect(page.getByText('120 results')).toBeVisible()
  await expectAccessible(page)

  await field(page, 'Status').selectOption('Blocked')
  await page.reload()
  await expect(field(page, 'Status')).toHaveValue('blocked')
  await button(page, 'Clear search and filters').click()
  await expect(clientLinks(page).first()).toContainText('till-120')
})

test('an address with a sort that the server refuses offers a way out', async ({
  page,
  server,
  owner,
  consoleErrors
}) => {
  consoleErrors.allow(/422/)
  const site = await addOffice(server, owner)
  await page.goto(`${site.url}/clients?sort=colour`)
  await button(page, 'Clear search and filters').click()
  await expect(clientLinks(page)).toHaveCount(3)
})

test('several rows are blocked at once', async ({
  page,
  server,
  owner,
  onPhone
}) => {
  const site = await openClients({ page, server, owner }, 3)
  if (onPhone) await chooseFromMenu(page, 'List actions', 'Select several')
  await field(page, 'Select till-1').click()
  await field(page, 'Select till-3').press('Space')
  await expect(page.getByText('2 selected')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Block').click()
  await button(page.getByRole('dialog'), 'Block').click()

  await expect(page.getByText('2 clients are blocked.')).toBeVisible()
  await expect(page.getByText('2 selected')).toBeHidden()
  await expectAccessible(page)
  const { items } = await owner.get(`/sites/${site.id}/clients?status=blocked`)
  expect(items.map(({ label }) => label)).toEqual(['till-1', 'till-3'])
})

test('the export holds every matching row, loaded or not', async ({
  page,
  server,
  owner
}) => {
  await openClients({ page, server, owner }, 220, '?q=till-1')
  const { text } = await exportedCsv(page)
  // 1, 10 to 19 and 100 to 199, under a heading.
  expect(text.trim().split('\n')).toHaveLength(1 + 111)
})

test(
  'on a wide screen a client opens beside the list, which keeps its place',
  { tag: '@desktopOnly' },
  async ({ page, server, owner }) => {
    await openClients({ page, server, owner }, 80)
    await clientLinks(page).first().hover()
    await page.mouse.wheel(0, 1800)
    const link = page.getByRole('link', { name: /till-40/ })
    await link.click()

    const pane = page.getByRole('region', { name: 'Client', exact: true })
    await expect(pane.getByRole('heading', { name: 'till-40' })).toBeVisible()
    await expect(link).toBeInViewport()
    await expect(link).toHaveAttribute('aria-current', 'true')
    await expectAccessible(page)

    await pane.getByRole('link', { name: 'Back to Clients' }).click()
    await expect(pane).toBeHidden()
    await expect(link).toBeInViewport()
  }
)
