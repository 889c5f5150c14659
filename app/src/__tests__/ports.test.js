import { screen, within } from '@testing-library/react-native'
import { Modal } from 'react-native'

import { api } from 'api'
import { aPort } from 'testing/fakePorts'
import { aDevice, aSite } from 'testing/fixtures'
import { expectText, fill, launchAt, press } from 'testing/phone'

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
