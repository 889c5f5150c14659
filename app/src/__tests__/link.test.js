import { api } from 'api'
import { aUser, NOW } from 'testing/fixtures'
import { expectText, launchAt, press } from 'testing/phone'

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
  await launchAt('Settings', { user, backend })
  await expectText('hq.test')
  await expectText('Corner shop')

  await press('Unlink and take over')
  await expectText('Unlink from hq.test?')
  expect(api.server.unlink).not.toHaveBeenCalled()
  await press('Unlink')
  await expectText('Unlinked. You manage these sites here now.')
})
