import { describe } from 'node:test'
import { driverContract } from '#server/controllers/testing/contract.js'
import { ACCOUNT, startUnifi } from './testing/stand-in.js'

const KINDS = {
  'UniFi OS with an API key': {
    isConsole: true,
    wrongCredentials: { apiKey: 'another-key' }
  },
  'the classic controller with a local account': {
    isConsole: false,
    wrongCredentials: { ...ACCOUNT, password: 'another password' }
  }
}

for (const [name, { isConsole, wrongCredentials }] of Object.entries(KINDS)) {
  describe(name, () =>
    driverContract(async (t, { clock }) => {
      const unifi = await startUnifi({ clock, isConsole, historyHours: 0 })
      t.after(() => unifi.close())
      return {
        product: 'unifi',
        port: unifi.port,
        credentials: async () => unifi.credentials,
        wrongCredentials,
        revoke() {
          Object.assign(unifi, { apiKey: 'a new key', account: {} })
          unifi.tokens.clear()
        }
      }
    })
  )
}
