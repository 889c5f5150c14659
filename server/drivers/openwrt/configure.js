// Keeps an adopted device's configuration in step with its site's.
import { configurationOf, equipmentMarkOf, settledDevices } from './caches.js'
import { planFor } from './plan.js'
import { digest } from './names.js'
import { progressOf } from './progress.js'
import { FEATURES, renderFeature } from './render/index.js'
import { wishFor } from './wish.js'

// The agent's token for what it was given by another site.
const ELSEWHERE = 'elsewhere'

const renderingFacts = (facts) => ({
  board: facts.board,
  hardware: facts.hardware,
  layout: facts.layout,
  ownConfig: facts.ownConfig,
  installed: facts.installed,
  radios: facts.radios?.map(({ name, channelSetting }) => ({
    name,
    channelSetting
  }))
})

/** Notes how far the device has got, and returns the sections that it still needs. */
export async function reconcile(services, { device, site }, request, allFacts) {
  // Adoption alone changes nothing on a device, unless it comes from another site.
  if (site.configVersion === 0 && request.applied !== ELSEWHERE) return []
  const facts = renderingFacts(allFacts)

  // Rendering costs more than reading a report, and nearly always has the same result.
  const settled = settledDevices(services)
  const inputs = digest(
    JSON.stringify([
      [site.configVersion, await equipmentMarkOf(services, site), facts],
      [device.appliedVersion, device.failedVersion, device.features],
      [request.applied, request.trying, request.failed],
      [request.bootId, request.interrupted],
      [request.bans, request.uncut, request.server],
      [request.unsavedLists, request.missingLists]
    ])
  )
  if (settled.get(device.id) === inputs) return []

  const wish = wishFor(await configurationOf(services, site), {
    deviceId: device.id,
    facts,
    serverUrls: [request.server, services.urls.device],
    now: services.clock.now()
  })
  const { sections, outcomes } = planFor(wish, request, device.features)
  const isNews = await services.equipment.noteConfiguration(
    device,
    progressOf(outcomes, wish.version, request, device)
  )
  if (!isNews && sections.length === 0) settled.set(device.id, inputs)
  return sections
}

/** What rendering needs to know of a device, as it last reported it. */
export async function storedFacts({ live }, device) {
  const keep = (cursor) => ({ observations: [], cursor })
  const cursor = await live.record(device, keep, { urgent: true })
  return cursor && renderingFacts(cursor.stable.facts)
}

/** The file of a device's configuration that has this checksum, if there is one. */
export async function fileOf(services, { device, site }, checksum) {
  const facts = await storedFacts(services, device)
  if (!facts) return null
  const configuration = await configurationOf(services, site)
  const target = { deviceId: device.id, facts, now: services.clock.now() }
  return FEATURES.flatMap(
    (name) => renderFeature(name, configuration, target).files ?? []
  ).find(({ sha256 }) => sha256 === checksum)
}
