import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import tls from 'node:tls'
import { startTestServer } from '#server/testing/server.js'

test('after DEVICE_URL changes, a device that calls the old name is still answered', async (t) => {
  const server = await startTestServer({ deviceUrl: 'https://old.example' })
  t.after(() => server.close())
  await server.stop()
  await server.start({ deviceUrl: 'https://new.example' })

  async function callAs(servername) {
    const socket = tls.connect({
      host: '127.0.0.1',
      port: server.settings.tlsPort,
      ca: server.services.authority.certificate,
      servername
    })
    await once(socket, 'secureConnect')
    socket.end()
  }
  await callAs('old.example')
  await callAs('new.example')
  await assert.rejects(callAs('other.example'), /altnames/)
})
