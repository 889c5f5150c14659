import assert from 'node:assert/strict'

/** Adds the controller at a loopback port as an owner would, approving its certificate. */
export async function linkController(owner, { credentials, ...fields }) {
  const address = { host: '127.0.0.1', name: 'Back office', ...fields }
  const { status, body } = await owner.request('POST', '/controllers', address)
  assert.equal(status, 428, JSON.stringify(body))
  const { fingerprint } = body
  return owner.post('/controllers', { ...address, fingerprint, credentials })
}

/** The imported sites, in the order of `keys`. */
export async function importSites(owner, controller, keys) {
  const { items } = await owner.post(`/controllers/${controller.id}/import`, {
    keys
  })
  return items
}
