import Clipboard from '@react-native-clipboard/clipboard'
import { screen } from '@testing-library/react-native'

import { api } from 'api'
import { aController, anSshKey, aUser, listOf, NOW } from 'testing/fixtures'
import { expectText, fill, launchAt, press } from 'testing/phone'

const KEY = anSshKey().publicKey

function launchAtController(product) {
  const controller = aController({ product })
  return launchAt('Controller', {
    controllers: [controller],
    params: { controllerId: controller.id }
  })
}

test('an SSH key is added from the clipboard and removed; options are refused', async () => {
  const fake = await launchAtController('sitewave')
  await press('Add SSH key')
  await fill({ 'Public key': `no-pty ${KEY}` })
  await press('Add key')
  await expectText(/Key options/)
  expect(api.sshKeys.create).not.toHaveBeenCalled()

  Clipboard.getString.mockResolvedValueOnce(`${KEY} admin@laptop\n`)
  await press('Paste from clipboard')
  fake.answer('sshKeys.list', listOf([anSshKey()]))
  await press('Add key')
  await expectText('Opens the console')
  expect(api.sshKeys.create.mock.calls).toMatchObject([
    [aController().id, { publicKey: `${KEY} admin@laptop` }]
  ])

  await press('Remove key: admin@laptop')
  fake.answer('sshKeys.list', listOf([]))
  await press('Remove key')
  await expectText(/the SSH port is closed/)
  expect(api.sshKeys.remove).toHaveBeenCalledWith(anSshKey().id)
})

test('a UniFi controller says that it takes no keys', async () => {
  await launchAtController('unifi')
  await expectText(/cannot install SSH keys on this .* in UniFi/)
  expect(screen.queryByRole('button', { name: 'Add SSH key' })).toBeNull()
})

const user = aUser({ isOperator: true })

test('the operator gets a pairing code with the fingerprint', async () => {
  await launchAt('Settings', { user })
  await press('Create pairing code')
  await expectText('ABCD-EFGH-JKLM')
  await expectText('AB:CD')
})

test('a linked controller names its backend, and asks before it unlinks', async () => {
  const sites = [{ id: 'shop', name: 'Corner shop' }]
  const backend = { name: 'hq.test', since: NOW, lastContactAt: NOW, sites }
  const fake = await launchAt('Settings', { user, backend })
  await expectText('hq.test')
  await expectText('Corner shop')

  await press('Unlink and take over')
  await expectText('Unlink from hq.test?')
  expect(api.server.unlink).not.toHaveBeenCalled()
  fake.answer('server.link', { backend: null })
  await press('Unlink')
  expect(api.server.unlink).toHaveBeenCalledTimes(1)
  await expectText('Unlinked. You manage these sites here now.')
})
