import { screen } from '@testing-library/react-native'

import { api, POLL_MS } from 'api'
import { tokenStore } from 'platform/tokenStore'
import { aClient, aSite, anSsid, listOf } from 'testing/fixtures'
import {
  chooseFromMenu,
  expectText,
  fill,
  goTo,
  launchAt,
  press,
  wait
} from 'testing/phone'

test('a timeout keeps the last data, turns edits off, and mends by itself', async () => {
  const fake = await launchAt('Sites')
  await expectText('0 devices')

  fake.fail('*', 'timeout')
  await wait(POLL_MS)
  await expectText(/^Offline\. Last updated/)
  expect(screen.getByText('0 devices')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add site' })).toBeDisabled()

  fake.recover()
  await wait(POLL_MS)
  expect(screen.queryByText(/^Offline/)).toBeNull()
  expect(screen.getByRole('button', { name: 'Add site' })).toBeEnabled()
})

test('a save that times out keeps what was typed', async () => {
  const fake = await launchAt('Wifi')
  await press('Add network')
  await fill({ Name: 'Staff', Password: 'long enough' })
  fake.fail('*', 'timeout')
  await press('Save')
  await expectText(/^Offline/)

  fake.recover()
  await wait(POLL_MS)
  api.ssids.create.mockClear()
  fake.answer('ssids.list', listOf([anSsid()]))
  await press('Save')
  await expectText('Draft')
  expect(api.ssids.create.mock.calls).toMatchObject([
    [aSite().id, { name: 'Staff', password: 'long enough' }]
  ])
})

test('a 401 returns to sign-in and drops the token', async () => {
  const fake = await launchAt('Sites')
  fake.fail('sites.list', 401)
  await wait(POLL_MS)

  await expectText(/Your sign-in has ended/)
  expect(screen.queryByText('Warehouse')).toBeNull()
  expect(await tokenStore.read()).toBeNull()
})

test('a 403 says "not allowed" and takes the edit controls away', async () => {
  const fake = await launchAt('Client', {
    clients: [aClient()],
    params: { mac: aClient().mac }
  })
  fake.fail('clients.updateMany', 403)
  fake.answer('sites.list', listOf([aSite({ role: 'viewer' })]))
  await chooseFromMenu('Actions for till', 'Block')
  await press('Block')

  await expectText(/^Not allowed/)
  await wait(100)
  expect(screen.queryByRole('button', { name: 'Actions for till' })).toBeNull()
})

test("a 422 shows the server's message at its field", async () => {
  const fake = await launchAt('Wifi')
  fake.fail('ssids.create', 422, { fields: { name: 'This name is taken' } })
  await press('Add network')
  await fill({ Name: 'Staff', Password: 'long enough' })
  await press('Save')

  expect(
    await screen.findByRole('alert', { name: 'This name is taken' })
  ).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Staff')
})

test('a refused deploy says why on its network', async () => {
  const fake = await launchAt('Wifi', { ssids: [anSsid()] })
  fake.fail('ssids.deploy', 422, {
    fields: { sixGhzAllowedChannels: 'No 6 GHz channel is left' }
  })
  await press('Deploy Staff')

  await expectText('No 6 GHz channel is left')
  expect(screen.getByText('Draft')).toBeOnTheScreen()
})

test('a list that is covered by another screen stops polling', async () => {
  const client = aClient()
  await launchAt('Clients', { clients: [client] })
  await wait(POLL_MS)
  expect(api.clients.list).toHaveBeenCalledTimes(2)

  await goTo('Client', { siteId: client.siteId, mac: client.mac })
  await wait(3 * POLL_MS)
  expect(api.clients.list).toHaveBeenCalledTimes(2)
  expect(api.clients.get.mock.calls.length).toBeGreaterThan(2)
})
