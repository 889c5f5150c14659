// What the server answers an agent. A reply is `{ fields, sections }`.
import { normalizeMac } from '#rules/mac.js'
import { SECOND } from '#rules/time.js'
import { program } from '#agent/bundle.js'
import { invalid, notFound } from '#server/platform/http/errors.js'
import { fileOf, reconcile } from './configure.js'
import { secondsToNextReport } from './pacing.js'
import { chooseProbeHost } from './probe.js'
import { isOvertaken, takeReports } from './reports.js'

const isAdopted = ({ device, approved }) =>
  approved && device.adoption === 'adopted'

/** Only an address that the operator set is worth moving to. */
function newAddress({ settings, urls }, request) {
  const address = settings.deviceUrl && new URL(urls.device).origin
  return request.server && request.server !== address && address
}

const updateFor = ({ agent }) => agent !== program().sha256 && program().sha256

export async function answerEnrolment(services, request, arrival) {
  if (request.problem) throw request.problem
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

async function answerAdopted(services, known, request, arrival) {
  const { device, site } = known
  const context = { ...arrival, siteHost: site.probeHost }
  const state = await services.live.record(
    device,
    (stored) => takeReports(request, stored, context),
    // A backlog comes one request at a time, so it must not wait for company.
    { urgent: request.reports.length > 1 }
  )
  const stable = state?.stable
  const fields = {
    status: 'adopted',
    ack: request.reports.at(-1)?.sequence,
    server: newAddress(services, request),
    refresh: !stable?.factsAreCurrent,
    probe:
      stable && chooseProbeHost(stable.facts, stable.probes, site.probeHost),
    awaited: await services.fleet.awaitedDevice(device, request.rewiredS)
  }
  // Nobody waits for the answer to a request that was overtaken, and its news is stale.
  if (!state || isOvertaken(request, state)) return { fields }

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
    fleetSize: await services.fleet.size(),
    takenAt: state.at,
    now: services.clock.now()
  })
  fields.restart = (await services.equipment.takeCommand(device)) === 'restart'
  return { fields, sections }
}

async function answerKnown(services, known, request, arrival) {
  // Released agents take an update only with this status. Their reports wait for the new one.
  if (request.problem) return { fields: { status: 'adopted' } }
  if (isAdopted(known)) return answerAdopted(services, known, request, arrival)

  await services.equipment.noteWaiting(known.device)
  // Its reports are dropped, so each must be whole in case adoption comes next.
  const ack = request.reports.at(-1)?.sequence
  return { fields: { status: 'pending', ack, refresh: true } }
}

export async function answerReport(services, request, arrival) {
  const known = await services.equipment.identify(request.key)
  // An agent that cannot be understood is stranded unless it is offered one that can.
  if (request.problem && !(known && updateFor(request))) throw request.problem
  // A server restored from an old backup must not take a site's Wi-Fi down.
  if (!known) return { fields: { status: 'unknown' } }
  // The agent takes orders only with this status.
  if (known.forgotten) return { fields: { status: 'adopted', uninstall: true } }
  const { fields, sections } = await answerKnown(
    services,
    known,
    request,
    arrival
  )
  const time = Math.floor(services.clock.now() / SECOND)
  return { fields: { ...fields, time, update: updateFor(request) }, sections }
}

/** The text of a file in the caller's own configuration. */
export async function findFile(services, request) {
  const known = await services.equipment.identify(request.key)
  if (!known?.device || !isAdopted(known)) throw notFound()
  const file = await fileOf(services, known, request.file)
  if (!file) throw notFound()
  return file.text
}
