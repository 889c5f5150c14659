import { readFile } from '@dr.pogodin/react-native-fs'

import { api } from 'api'
import { anSsid, listOf } from 'testing/fixtures'
import {
  chooseFromMenu,
  expectText,
  fill,
  launchAt,
  press
} from 'testing/phone'

test('an unknown name is offered, and left out if declined', async () => {
  const fake = await launchAt('Wifi', { ssids: [anSsid()] })
  const ssids = ['Staff', 'Guests', 'Tills'].map((name) => ({
    name,
    password: 'a new password'
  }))
  const [staff, guests, tills] = ssids
  const plan = { changed: [staff], added: [guests, tills], rejected: [] }
  fake.answer('ssids.previewImport', plan)
  fake.answer('ssids.importPasswords', { ...plan, added: [guests] })
  readFile.mockResolvedValue(JSON.stringify({ version: 1, ssids }))
  await chooseFromMenu('Export or import passwords', 'Import passwords')
  await press('Tills', 'checkbox')
  await press('Import')

  await expectText(/2 networks were imported/)
  expect(api.ssids.importPasswords).toHaveBeenCalledWith(anSsid().siteId, {
    version: 1,
    ssids: [staff, guests]
  })
})

test('a network is saved with its VLAN', async () => {
  const fake = await launchAt('Wifi', { ssids: [anSsid()] })
  await press('Edit Staff')
  await fill({ VLAN: '5000' })
  await press('Save')
  await expectText('VLAN must be a whole number from 1 to 4094')
  await fill({ VLAN: '20' })
  fake.answer('ssids.list', listOf([anSsid({ vlanId: 20 })]))
  await press('Save')
  await expectText('VLAN 20')
  expect(api.ssids.update.mock.calls).toMatchObject([
    [anSsid().id, { vlanId: 20 }]
  ])
})
