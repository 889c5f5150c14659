import { screen } from '@testing-library/react-native'

import { aController, anSsid, aSite } from 'testing/fixtures'
import { expectText, launchAt } from 'testing/phone'

const sites = [aSite({ controller: aController({ product: 'unifi' }) })]

test('a network that only UniFi can change says why, and offers no edit', async () => {
  const readOnly = 'It is an open network.'
  const ssids = [anSsid({ security: 'open', password: '', readOnly })]
  await launchAt('Wifi', { sites, ssids })
  await expectText('It is an open network. Change it in UniFi.')
  expect(screen.queryByRole('button', { name: 'Edit Staff' })).toBeNull()
})

test("a failed deploy shows UniFi's reason, and can be sent again", async () => {
  const failure = 'UniFi has no network with VLAN 77.'
  const ssids = [anSsid({ deployState: 'failed', failure })]
  await launchAt('Wifi', { sites, ssids })
  await expectText(failure)
  expect(
    screen.getByRole('button', { name: 'Deploy again Staff' })
  ).toBeTruthy()
})
