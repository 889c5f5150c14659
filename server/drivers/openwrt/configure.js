// Keeps an adopted device's configuration in step with its site's.
import { LRUCache } from 'lru-cache'
import { desiredFor } from './desired.js'
import { planFor } from './plan.js'
import { digest } from './names.js'
import { progressOf } from './progress.js'
import { FEATURES, renderFeature } from './render/index.js'

// The agent's token for what it was given by another site.
const ELSEWHERE = 'elsewhere'

const MOST_DEVICES = 20_000
const settledByFleet = new WeakMap()

/** Device id to a digest of the inputs with which it last needed nothing. */
function settledDevices(fleet) {
  if (!settledByFleet.has(fleet))
    settledByFleet.set(fleet, new LRUCache({ max: MOST_DEVICES }))
  return settledByFleet.get(fleet)
}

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
export async function reconcile(
  { fleet, equipment, urls, clock },
  { device, site },
  request,
  allFacts
) {
  // Adoption alone changes nothing on a device, unless it comes from another site.
  if (site.configVersion === 0 && request.applied !== ELSEWHERE) return []
  const facts = renderingFacts(allFacts)

  // Rendering costs more than reading a report, and nearly always has the same result.
  const settled = settledDevices(fleet)
  const inputs = digest(
    JSON.stringify([
      [await fleet.revisionOf(site), facts],
      [device.appliedVersion, device.failedVersion, device.features],
      [request.applied, request.trying, request.failed],
      [request.bootId, request.interrupted],
      [request.bans, request.uncut, request.server],
      [request.unsavedLists, request.missingLists]
    ])
  )
  if (settled.get(device.id) === inputs) return []

  const desired = desiredFor(await fleet.configurationOf(site), {
    deviceId: device.id,
    facts,
    serverUrls: [request.server, urls.device],
    now: clock.now()
  })
  const { sections, outcomes } = planFor(desired, request, device.features)
  const isNews = await equipment.noteConfiguration(
    device,
    progressOf(outcomes, desired.version, request, device)
  )
  if (!isNews && sections.length === 0) settled.set(device.id, inputs)
  return sections
}

/** What rendering needs to know of a device, as it last reported it. */
export async function storedFacts(fleet, device) {
  const stable = await fleet.stableStateOf(device)
  return stable && renderingFacts(stable.facts)
}

/** The file of a device's configuration that has this checksum, if there is one. */
export async function fileOf({ fleet, clock }, { device, site }, checksum) {
  const facts = await storedFacts(fleet, device)
  if (!facts) return null
  const configuration = await fleet.configurationOf(site)
  const target = { deviceId: device.id, facts, now: clock.now() }
  return FEATURES.flatMap(
    (name) => renderFeature(name, configuration, target).files ?? []
  ).find(({ sha256 }) => sha256 === checksum)
}
