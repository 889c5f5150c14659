import { driverContract } from '#server/controllers/testing/contract.js'
import { pairingCredentials } from '#server/link/on-site/testing/backend.js'
import { onlineDevice } from '#server/testing/equipment.js'
import { startTestServer } from '#server/testing/server.js'

driverContract(async (t, { clock }) => {
  const server = await startTestServer({ clock })
  t.after(() => server.close())
  const operator = await server.signUp()
  await onlineDevice(server, operator, await operator.addSite({ name: 'Shop' }))
  await operator.addSite({ name: 'Warehouse' })
  return {
    product: 'sitewave',
    port: server.settings.tlsPort,
    credentials: () => pairingCredentials(operator),
    wrongCredentials: { pairingCode: 'AAAA-AAAA-AAAA' },
    revoke: () => operator.delete('/server/link')
  }
})
