import { act, screen } from '@testing-library/react-native'

import { api } from 'api'
import { setParams } from 'navigation'
import { aClient } from 'testing/fixtures'
import { expectText, launchAt, press } from 'testing/phone'

test("a row's open menu does not pass to the client that takes its place", async () => {
  const till = aClient()
  const scanner = aClient({ mac: '00:00:5e:00:53:09', label: 'scanner' })
  await launchAt('Clients', { clients: [till] })
  await press(`Actions for ${till.label}`)
  expect(screen.getByRole('menuitem', { name: 'Block' })).toBeOnTheScreen()

  api.clients.list.mockResolvedValue({ items: [scanner], next: null, total: 1 })
  await act(() => setParams({ q: 'scanner' }))

  await expectText('scanner')
  expect(screen.queryByRole('menuitem')).toBeNull()
})
