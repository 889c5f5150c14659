import {
  importSites,
  linkController
} from '#server/controllers/testing/link.js'
import { endOf, startLinked } from '#server/link/backend/testing/linked.js'
import { startUnifi } from '#server/drivers/unifi/testing/stand-in.js'
import { configure } from '#server/network/testing/every-resource.js'
import { newPublicKey } from '#server/link/ssh/testing/keys.js'
import { adoptSimulatedSite } from '../../simulator/adopt.js'

const clients = [{ kind: 'till' }, { kind: 'phone' }]

async function addUnifi(t, { clock, backend, owner }) {
  const unifi = await startUnifi({ clock, historyHours: 1 })
  t.after(() => unifi.close())
  const { port, credentials } = unifi
  const { controller } = await linkController(owner, {
    name: 'Console',
    port,
    credentials
  })
  await importSites(owner, controller, ['default'])
  await backend.services.controllers.sync(controller.id)
  return unifi
}

/**
 * A backend with some of everything: a site of its own (`own`) with every
 * resource and some history, a linked controller, a UniFi console and a viewer.
 * The rest is as `startLinked` returns it.
 */
export async function startInstallation(t, options) {
  const linked = await startLinked(t, { clients, ...options })
  const { clock, backend, owner, controller } = linked
  const { id: siteId } = await owner.addSite({ name: 'Café Zürich' })
  const own = await adoptSimulatedSite({ api: owner, siteId, clock, clients })
  await own.step(30)
  await configure(endOf(owner, siteId), own.clients[0])
  await owner.post(`/controllers/${controller.id}/ssh-keys`, {
    label: 'Laptop',
    publicKey: newPublicKey()
  })
  await own.step(30)
  await own.skip(900)
  await backend.services.series.foldAll()
  await own.step(20)
  await linked.run()

  const unifi = await addUnifi(t, linked)
  const siteIds = (await owner.get('/sites')).items.map(({ id }) => id)
  const viewer = await backend.addMember(owner, 'viewer', siteIds)
  return { ...linked, own, unifi, viewer }
}
