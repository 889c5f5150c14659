import { polledDriver } from '#server/controllers/polling/index.js'
import { recognise } from './api.js'
import { createClient } from './client.js'

export const driver = polledDriver({
  product: 'unifi',
  label: 'UniFi Network',
  brand: 'UniFi',
  recognise,
  createClient
})
