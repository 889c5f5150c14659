// Downtime of SSIDs and clients, which access points and routers switch by themselves.
import { sectionName } from '../names.js'
import { offsetLines } from './offsets.js'
import { oncePer } from './once.js'

/** The SSIDs and clients that are ever off, each with its `ranges` as the agent reads them. */
const subjectsOf = oncePer(({ ssids, schedules = [], clientPolicies = [] }) => {
  const texts = new Map(
    schedules.map(({ id, ranges }) => [
      id,
      ranges.map((range) => range.join('-')).join(' ')
    ])
  )
  const scheduled = (subjects) =>
    subjects.flatMap(({ id, mac, scheduleProfileId }) => {
      const ranges = texts.get(scheduleProfileId)
      return ranges ? { id, mac, ranges } : []
    })
  return { ssids: scheduled(ssids), clients: scheduled(clientPolicies) }
})

export const hasScheduledClients = (configuration) =>
  subjectsOf(configuration).clients.length > 0

/**
 * An SSID is listed on every radio, whatever its bands: should its last change have
 * failed, it is still on the radios that it had before.
 */
export function scheduleEntries(configuration, { facts, now }) {
  const { radios } = facts.ownConfig
  if (radios.length === 0 && !facts.layout?.wan) return []
  const { ssids, clients } = subjectsOf(configuration)
  const lines = [
    ...ssids.flatMap(({ id, ranges }) =>
      radios.map(({ name }) => `network ${sectionName(id, name)} ${ranges}`)
    ),
    ...clients.map(({ mac, ranges }) => `client ${mac} ${ranges}`)
  ]
  if (lines.length === 0) return []
  return [
    { downtime: offsetLines(configuration.timezone, now) },
    { downtime: lines }
  ]
}
