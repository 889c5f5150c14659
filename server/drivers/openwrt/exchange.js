// What the server answers an agent. A reply is `{ fields, sections }`.
import { program } from '#agent/bundle.js'
import { normalizeMac } from '#rules/mac.js'
import { invalid, notFound } from '#server/http/errors.js'
import { configurationOf, fleetSize, settledDevices } from './caches.js'
import { planFor, progressOf } from './deploy.js'
import { digest } from './names.js'
import { secondsToNextReport } from './pacing.js'
import { chooseProbeHost } from './probe.js'
import { FEATURES, renderFeature } from './render/index.js'
import { isOvertaken, takeReports } from './reports.js'
import { wishFor } from './wish.js'

// The agent's token for what it was given by another site.
const ELSEWHERE = 'elsewhere'

const isAdopted = ({ device, approved }) =>
  approved && device.adoption === 'adopted'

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

/** Only an address that the operator set is worth moving to. */
function newAddress({ settings, urls }, request) {
  const address = settings.deviceUrl && new URL(urls.device).origin
  return request.server && request.server !== address && address
}

export async function answerEnrolment(services, request, arrival) {
  const serial = normalizeMac(request.serial ?? '')
  if (!serial) throw invalid({ serial: 'This device names no MAC address' })
  const [observation] = takeReports(request, null, arrival).observations
  const before = await services.equipment.identify(request.key)
  await services.equipment.enrol({
    code: request.code ?? '',
    key: request.key,
    serial,
    identity: observation?.identity
  })
  const known = await services.equipment.identify(request.key)
  return {
    fields: {
      status: isAdopted(known) ? 'adopted' : 'pending',
      returning: before?.device?.id === known.device.id
    }
  }
}

/** Notes how far the device has got, and returns the sections that it still needs. */
async function reconcile(services, { device, site }, request, allFacts) {
  // Adoption alone changes nothing on a device, unless it comes from another site.
  if (site.configVersion === 0 && request.applied !== ELSEWHERE) return []
  const facts = renderingFacts(allFacts)

  // Rendering costs more than reading a report, and nearly always has the same result.
  const settled = settledDevices(services)
  const inputs = digest(
    JSON.stringify([
      [site.configVersion, facts],
      [device.appliedVersion, device.failedVersion, device.features],
      [request.applied, request.trying, request.failed],
      [request.bans, request.uncut]
    ])
  )
  if (settled.get(device.id) === inputs) return []

  const wish = wishFor(await configurationOf(services, site), {
    deviceId: device.id,
    facts,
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

async function answerAdopted(services, known, request, arrival) {
  const { device, site } = known
  const context = { ...arrival, siteHost: site.probeHost }
  const cursor = await services.live.record(
    device,
    (stored) => takeReports(request, stored, context),
    // A backlog comes one request at a time, so it must not wait for company.
    { urgent: request.reports.length > 1 }
  )
  const stable = cursor?.stable
  const fields = {
    status: 'adopted',
    ack: request.reports.at(-1)?.sequence,
    time: Math.floor(services.clock.now() / 1000),
    server: newAddress(services, request),
    refresh: !stable?.factsAreCurrent,
    probe:
      stable && chooseProbeHost(stable.facts, stable.probes, site.probeHost),
    update: request.agent !== program().sha256 && program().sha256
  }
  // Nobody waits for the answer to a request that was overtaken, and its news is stale.
  if (!cursor || isOvertaken(request, cursor)) return { fields }

  const sections = stable.factsAreCurrent
    ? await reconcile(services, known, request, stable.facts)
    : []
  await services.equipment.noteUpdating(
    device,
    Boolean(request.trying) ||
      sections.some(({ heading }) => heading.startsWith('config '))
  )
  fields.next = secondsToNextReport({
    deviceId: device.id,
    fleetSize: await fleetSize(services),
    takenAt: cursor.at,
    now: services.clock.now()
  })
  fields.restart = (await services.equipment.takeCommand(device)) === 'restart'
  return { fields, sections }
}

export async function answerReport(services, request, arrival) {
  const known = await services.equipment.identify(request.key)
  // A server restored from an old backup must not take a site's Wi-Fi down.
  if (!known) return { fields: { status: 'unknown' } }
  // The agent takes orders only with this status.
  if (known.forgotten) return { fields: { status: 'adopted', uninstall: true } }
  if (isAdopted(known)) return answerAdopted(services, known, request, arrival)

  await services.equipment.noteWaiting(known.device)
  // Its reports are dropped, so each must be whole in case adoption comes next.
  const ack = request.reports.at(-1)?.sequence
  return { fields: { status: 'pending', ack, refresh: true } }
}

/** What rendering needs to know of a device, as it last reported it. */
export async function storedFacts({ live }, device) {
  const keep = (cursor) => ({ observations: [], cursor })
  const cursor = await live.record(device, keep, { urgent: true })
  return cursor && renderingFacts(cursor.stable.facts)
}

/** The text of a file in the caller's own configuration. */
export async function findFile(services, request) {
  const known = await services.equipment.identify(request.key)
  if (!known?.device || !isAdopted(known)) throw notFound()
  const facts = await storedFacts(services, known.device)
  if (!facts) throw notFound()
  const configuration = await configurationOf(services, known.site)
  const device = { deviceId: known.device.id, facts, now: services.clock.now() }
  const file = FEATURES.flatMap(
    (name) => renderFeature(name, configuration, device).files ?? []
  ).find(({ sha256 }) => sha256 === request.file)
  if (!file) throw notFound()
  return file.text
}
