import { readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs'
import { screen, within } from '@testing-library/react-native'
import { Modal } from 'react-native'
import Share from 'react-native-share'

import { api } from 'api'
import { aPort } from 'testing/fakePorts'
import { aDevice, anSsid, aSite } from 'testing/fixtures'
import { expectText, fill, launchAt, press, wait } from 'testing/phone'

async function choose(item) {
  await press('Export or import passwords')
  await press(item, 'menuitem')
  await wait(0)
}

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

const device = aDevice({ type: 'switch', ports: [aPort()] })
const atDevice = { devices: [device], params: { deviceId: device.id } }

test('a port label gets a name of up to 24 characters', async () => {
  const fake = await launchAt('Device', atDevice)
  await press('Labels')
  await press('Add label')
  await fill({ Name: 'x'.repeat(25) })
  await press('Save')
  await expectText('Name must be at most 24 characters')
  await fill({ Name: 'Cameras' })
  await press('Red', 'radio')
  await press('Save')

  await expectText('Cameras')
  expect(fake.data.portLabels).toMatchObject([{ color: '#dc2626' }])
})

test('deleting a label is asked, and refused, inside the dialog that covers the page', async () => {
  const portLabels = [{ id: '1', name: 'Cameras', color: '#dc2626' }]
  const fake = await launchAt('Device', { ...atDevice, portLabels })
  fake.fail('portLabels.remove', 422, { id: 'It is in use' })
  await press('Labels')
  const dialog = within(screen.UNSAFE_getByType(Modal))

  await press('Delete Cameras')
  expect(dialog.getByText('Delete “Cameras”?')).toBeOnTheScreen()
  expect(api.portLabels.remove).not.toHaveBeenCalled()
  await press('Delete')
  expect(await dialog.findByText('It is in use')).toBeOnTheScreen()

  fake.recover()
  await press('Delete Cameras')
  await press('Delete')
  await expectText('“Cameras” was deleted.')
  expect(screen.queryByText('It is in use')).toBeNull()
  expect(fake.data.portLabels).toEqual([])
})

test('a viewer sees ports and labels, and no way to change them', async () => {
  const ports = [aPort({ colorLabel: { name: 'Cameras', color: '#dc2626' } })]
  await launchAt('Device', {
    ...atDevice,
    devices: [{ ...device, ports }],
    sites: [aSite({ role: 'viewer' })]
  })
  await expectText('Cameras')
  expect(screen.queryByRole('button', { name: /Labels|lan1/ })).toBeNull()
})
