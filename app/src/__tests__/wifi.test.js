import { readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs'
import Share from 'react-native-share'

import { api } from 'api'
import { anSsid } from 'testing/fixtures'
import {
  chooseFromMenu,
  expectText,
  fill,
  launchAt,
  press
} from 'testing/phone'

const choose = (item) => chooseFromMenu('Export or import passwords', item)

async function importText(text) {
  readFile.mockResolvedValue(text)
  await choose('Import passwords')
}

test('acceptance 5: an export warns, is shared, and imports again as no changes', async () => {
  await launchAt('Wifi', { ssids: [anSsid()] })
  await choose('Export passwords')
  await expectText(/every password of this site in plain text/)
  expect(api.ssids.exportPasswords).not.toHaveBeenCalled()
  await press('Export')

  const [path, text] = writeFile.mock.lastCall
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file://${path}`, type: 'application/json' })
  )
  expect(JSON.parse(text).ssids).toEqual([
    { name: 'Staff', password: 'staff password' }
  ])

  await importText(`\uFEFF${text.replaceAll('\n', '\r\n')}`)
  await expectText('No changes')
  expect(unlink).toHaveBeenCalledWith('/caches/picked')
})

test('an unknown name is offered, and left out if declined', async () => {
  const fake = await launchAt('Wifi', { ssids: [anSsid()] })
  const ssids = ['Staff', 'Guests', 'Tills'].map((name) => ({
    name,
    password: 'a new password'
  }))
  await importText(JSON.stringify({ version: 1, ssids }))
  await press('Tills', 'checkbox')
  await press('Import')

  await expectText(/2 networks were imported/)
  expect(fake.data.ssids).toMatchObject(ssids.slice(0, 2))
})

test('a network is saved with its VLAN', async () => {
  await launchAt('Wifi', { ssids: [anSsid()] })
  await press('Edit Staff')
  await fill({ VLAN: '5000' })
  await press('Save')
  await expectText('VLAN must be a whole number from 1 to 4094')
  await fill({ VLAN: '20' })
  await press('Save')
  await expectText('VLAN 20')
})
