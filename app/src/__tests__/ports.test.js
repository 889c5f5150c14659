import { screen, within } from '@testing-library/react-native'
import { Modal } from 'react-native'

import { api } from 'api'
import { aDevice, aPort, aPortLabel, aSite, listOf } from 'testing/fixtures'
import { expectText, fill, launchAt, press } from 'testing/phone'
import { palettes } from 'theme/palettes'

const device = aDevice({ type: 'switch', ports: [aPort()] })
const atDevice = { devices: [device], params: { deviceId: device.id } }

test('acceptance 10: 140 W of a 150 W budget is an amber bar', async () => {
  const device = aDevice({ type: 'switch', poeUsedW: 140, poeBudgetW: 150 })
  await launchAt('Device', {
    devices: [device],
    params: { deviceId: device.id }
  })

  await expectText('140 / 150 W')
  expect(screen.getByText('Near budget')).toBeOnTheScreen()
  expect(
    screen.UNSAFE_getByProps({ width: `${(140 / 150) * 100}%` }).props.fill
  ).toBe(palettes.light.warningMark)
})

test('a port label gets a name of up to 24 characters', async () => {
  const fake = await launchAt('Device', atDevice)
  await press('Labels')
  await press('Add label')
  await fill({ Name: 'x'.repeat(25) })
  await press('Save')
  await expectText('Name must be at most 24 characters')
  await fill({ Name: 'Cameras' })
  await press('Red', 'radio')
  fake.answer('portLabels.list', listOf([aPortLabel()]))
  await press('Save')

  await expectText('Cameras')
  expect(api.portLabels.create.mock.calls).toMatchObject([
    [device.siteId, { name: 'Cameras', color: '#dc2626' }]
  ])
})

test('deleting a label is asked, and refused, inside the dialog that covers the page', async () => {
  const portLabels = [aPortLabel()]
  const fake = await launchAt('Device', { ...atDevice, portLabels })
  fake.fail('portLabels.remove', 422, { fields: { id: 'It is in use' } })
  await press('Labels')
  const dialog = within(screen.UNSAFE_getByType(Modal))

  await press('Delete Cameras')
  expect(dialog.getByText('Delete “Cameras”?')).toBeOnTheScreen()
  expect(api.portLabels.remove).not.toHaveBeenCalled()
  await press('Delete')
  expect(await dialog.findByText('It is in use')).toBeOnTheScreen()

  fake.recover()
  await press('Delete Cameras')
  fake.answer('portLabels.list', listOf([]))
  await press('Delete')
  await expectText('“Cameras” was deleted.')
  expect(screen.queryByText('It is in use')).toBeNull()
  expect(api.portLabels.remove.mock.calls).toEqual([
    [aPortLabel().id],
    [aPortLabel().id]
  ])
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
