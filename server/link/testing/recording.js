// One link from pairing to unlinking. scripts/record-link.js records it for each release,
// and recorded.test.js plays each recording against both ends.
import { fileURLToPath } from 'node:url'
import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import { endOf, pictureOf, syncFully } from '../backend/testing/linked.js'

export const RECORDINGS = fileURLToPath(new URL('recordings', import.meta.url))

const LISTS = ['schedules', 'filters', 'filter-categories', 'port-labels']
LISTS.push('port-settings', 'firewall-groups', 'firewall-rules', 'vpn-tunnels')

/** All that one end shows of the site. */
export async function wholePictureOf(end) {
  const picture = await pictureOf(end)
  for (const name of LISTS) {
    const text = JSON.stringify(await end.list(`/${name}`), (key, value) =>
      /^(id|revision|deployment)$|Id$/.test(key) ? undefined : value
    )
    picture[name] = JSON.parse(text)
  }
  return picture
}

async function edit({ api, path, list, device, ssid }) {
  const [{ mac }] = await list('/clients?sort=mac')
  await api.put(`${path}/clients/${mac}`, { blocked: true, name: 'Till' })
  const { id } = await ssid('Staff')
  await api.put(`/ssids/${id}`, { name: 'Team', hidden: true, vlanId: 20 })
  await api.post(`/ssids/${id}/deploy`)
  await api.put(path, { name: 'Depot', probeHost: '192.0.2.1' })
  const back = await device('Back')
  await api.put(`/devices/${back.id}`, { name: 'Yard' })
  await api.post(`/devices/${back.id}/restart`)
  await api.post(`${path}/devices`, { serial: '00:00:5e:00:53:42' })
}

/**
 * Acts as the owner of `backend`, whose controller answers at `port`. After each
 * stage it awaits `reached(stage, here)`, where `here` is the backend's view.
 */
export async function liveThroughLink({
  clock,
  backend,
  port,
  given,
  reached
}) {
  const owner = await backend.signUp({ name: 'Backend owner' })
  const credentials = { pairingCode: given.pairingCode }
  const { controller } = await linkController(owner, { port, credentials })
  const [site] = await importSites(owner, controller, [given.siteId])
  const here = endOf(owner, site.id)
  const controllerPath = `/controllers/${controller.id}`
  async function finish(stage) {
    for (let round = 0; round < 2; round += 1) {
      const { problem } = await syncFully({ clock, backend, owner, controller })
      if (problem) throw new Error(`${problem.message}. ${problem.advice}`)
    }
    await reached(stage, here)
  }
  await finish('imported')

  await edit(here)
  await owner.post(`${here.path}/enrolment`)
  const key = await owner.post(`${controllerPath}/ssh-keys`, {
    label: 'Laptop',
    publicKey: given.publicKey
  })
  await finish('edited')
  await owner.get(`${controllerPath}/ssh-console`)

  await owner.delete(`/ssh-keys/${key.id}`)
  await finish('revoked')
  await owner.delete(controllerPath)
  await reached('unlinked', here)
}

/** What each stage leaves at the controller. */
export const outcomeOn = async ({ services }, there) => ({
  picture: await wholePictureOf(there),
  keys: await services.db('console_keys').pluck('fingerprint'),
  isLinked: (await there.api.get('/server/link')).backend !== null
})
