// No screen knows this product, so only its capabilities can decide what is shown.
import { screen } from '@testing-library/react-native'

import { api } from 'api'
import {
  aClient,
  aController,
  anSsid,
  aSite,
  CAPABILITIES
} from 'testing/fixtures'
import { expectText, goTo, launchAt, press } from 'testing/phone'

const client = aClient({ wired: true, blocked: true })
const ssid = anSsid({
  bands: ['6'],
  security: 'wpa3',
  vlanId: 20,
  deployState: 'deployed'
})

async function launchWith(capabilities) {
  const site = aSite({
    controller: aController({ product: 'acme', capabilities })
  })
  await launchAt('Devices', { sites: [site], ssids: [ssid], clients: [client] })
  return (route, params) => goTo(route, { siteId: site.id, ...params })
}

test('a controller that can do everything gets every control and warning', async () => {
  const open = await launchWith(CAPABILITIES.openwrt)
  await expectText('Add your first device')

  await open('Client', { mac: client.mac })
  await expectText('The block is not enforced')

  await open('Wifi')
  await expectText(/No adopted router serves VLAN 20/)
  await press('Edit Staff')
  await expectText('6 GHz channels')
  await expectText(/A VLAN gets a subnet of its own/)
})

test('one that cannot gets none of them, and is named where things are managed', async () => {
  const open = await launchWith(CAPABILITIES.unifi)
  await expectText(
    'Devices appear here once its controller has discovered them.'
  )
  expect(screen.queryByText('Add your first device')).toBeNull()

  await open('Client', { mac: client.mac })
  await screen.findByRole('heading', { name: client.label })
  expect(api.sites.routerDeployment).not.toHaveBeenCalled()

  await open('Wifi')
  await press('Edit Staff')
  expect(screen.queryByText(/No adopted router serves/)).toBeNull()
  await expectText(/6 GHz channels are managed in its controller/)
  await expectText(/a network that its controller has/)
})
