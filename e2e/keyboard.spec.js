import { expect, test } from './support/fixtures.js'
import { rowOf } from './support/lists.js'
import { addOffice } from './support/office.js'
import { button, field, titleOf } from './support/shell.js'

const MOST_STOPS = 80

/** Presses Tab until `target` has the focus. */
async function tabTo(page, target) {
  await expect(target).toBeVisible()
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    if (await target.evaluate((node) => node === document.activeElement)) return
    await page.keyboard.press('Tab')
  }
  await expect(target).toBeFocused()
}

async function activate(page, target) {
  await tabTo(page, target)
  await page.keyboard.press('Enter')
}

test('the keyboard alone adds and deploys a network, adds a rule and blocks a client', async ({
  page,
  server,
  owner
}) => {
  const site = await addOffice(server, owner, { clients: 1 })
  const { keyboard } = page

  await page.goto(`${site.url}/wifi`)
  await activate(page, button(page, 'Add network'))
  await expect(field(page, 'Name')).toBeFocused()
  await keyboard.type('Staff')
  await keyboard.press('Tab')
  await keyboard.type('a-secret-phrase')
  await keyboard.press('Enter')
  await expect(page.getByRole('dialog')).toBeHidden()
  await activate(page, page.getByRole('button', { name: /^Deploy/ }))
  await expect(
    page.getByText('Deploying', { exact: true }).first()
  ).toBeVisible()

  await page.goto(`${site.url}/firewall`)
  await activate(page, button(page, 'Add rule'))
  await tabTo(page, field(page, 'Port'))
  await keyboard.type('554')
  await keyboard.press('Enter')
  await expect(page.getByRole('group', { name: /port 554/ })).toBeVisible()

  await page.goto(`${site.url}/clients`)
  await expect(titleOf(page)).toHaveText('Clients')
  await activate(page, button(page, 'Actions for till-1'))
  await expect(page.getByRole('menuitem').first()).toBeFocused()
  await keyboard.press('ArrowUp')
  await keyboard.press('Enter')
  await activate(page, button(page.getByRole('dialog'), 'Block'))
  await expect(rowOf(page, 'till-1')).toContainText('Blocked')
})
