// A new user's whole first visit, with the real agent under BusyBox as the device.
import { createDevice } from '#agent/testing/device.js'
import { needsProgram } from '#server/testing/programs.js'
import { manualClock } from '#server/testing/server.js'
import { expect, test as base } from './support/fixtures.js'
import { rowOf, rowsOf } from './support/lists.js'
import { button, field, fillSignUp, openScreen } from './support/shell.js'

const SCANNER = '00:00:5e:00:53:42'
const clock = manualClock(Date.now())

const test = base.extend({
  // It names the server so that it is switched off first.
  // eslint-disable-next-line no-unused-vars
  async device({ server }, use) {
    const device = await createDevice({ clock, ownNetwork: true })
    await use(device)
    await device.close()
  }
})

const { skip } = needsProgram('busybox')
test.skip(Boolean(skip), `This ${skip}`)
test.use({
  serverOptions: { clock },
  permissions: ['clipboard-read', 'clipboard-write']
})

test('sign up, add a site, adopt a device, watch it live and deploy a network @smoke', async ({
  page,
  device
}) => {
  test.slow()
  clock.set(Date.now())

  await test.step('sign up and add Warehouse', async () => {
    await page.goto('/')
    await fillSignUp(page, { name: 'Site Owner' })
    await page.keyboard.press('Enter')
    await button(page, 'Create your first site').click()
    await field(page, 'Name').fill('Warehouse')
    await page.keyboard.press('Enter')
    await rowOf(page, 'Warehouse').getByRole('link').first().click()
  })

  await test.step('paste the install line into the device and adopt it', async () => {
    await openScreen(page, 'Devices')
    await button(page, 'Add your first device').click()
    await button(page, 'Copy: Install line').click()
    const { code, stderr } = await device.run(
      await page.evaluate(() => navigator.clipboard.readText())
    )
    expect(code, stderr).toBe(0)
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Adopt / })
      .click()
    await expect(rowsOf(page)).toContainText(['Adopting'])
    await device.advance(25)
    await expect(rowsOf(page)).toContainText(['Online'])
  })

  await test.step('see a client arrive and its traffic grow', async () => {
    await openScreen(page, 'Clients')
    device.join(SCANNER, { signal: -52 })
    device.transfer(SCANNER, { down: 4_000_000 })
    await device.advance(25)
    await expect(rowOf(page, SCANNER)).toContainText(/\b4 MB/)
    device.transfer(SCANNER, { down: 3_000_000 })
    await device.advance(25)
    await expect(rowOf(page, SCANNER)).toContainText(/\b7 MB/)
  })

  await test.step("deploy a network that lands in the device's configuration", async () => {
    await openScreen(page, 'Wi-Fi')
    await button(page, 'Create your first network').click()
    await field(page, 'Name').fill("Dock's Wi-Fi")
    await field(page, 'Password').fill('pallets & $crates')
    await button(page, 'Save').click()
    await button(page, "Deploy Dock's Wi-Fi").click()
    await expect(page.getByText('0 of 1 applied')).toBeVisible()
    await device.advance(60)
    await expect(page.getByText('1 of 1 applied')).toBeVisible()
    expect(Object.values(device.uci('wireless'))).toContainEqual(
      expect.objectContaining({
        ssid: "Dock's Wi-Fi",
        key: 'pallets & $crates',
        encryption: 'sae-mixed'
      })
    )
  })

  await test.step('find it all in the audit trail', async () => {
    await openScreen(page, 'Audit')
    await expect(rowsOf(page)).toContainText([
      /deployed/i,
      /created|added/i,
      /adopted/i,
      /install line/i,
      /Warehouse/
    ])
    await expect(rowsOf(page).first()).toContainText('Site Owner')
  })
})
