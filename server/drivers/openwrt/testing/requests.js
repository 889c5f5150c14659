// Requests as the agent writes them, and what the driver makes of them.
import { observationSchema } from '#server/contracts/observation.js'
import { assertFits } from '#server/contracts/testing/check.js'
import { readRequest } from '../message.js'
import { takeReports } from '../reports.js'

export const BOOTED_AT = Date.parse('2027-01-05T12:00:00Z')
export const KEY = 'a'.repeat(64)

const sectionText = ([heading, content]) =>
  content === undefined
    ? ''
    : `@${heading}\n${typeof content === 'string' ? content : JSON.stringify(content)}\n`

/** By default report N is taken N times 10 s after the boot, by a clock that is right. */
export function reportText(sequence, sections, options = {}) {
  const { uptimeS = sequence * 10, thinned } = options
  const { clockS = Math.floor(BOOTED_AT / 1000 + uptimeS) } = options
  const heading = `@report ${sequence} ${uptimeS} ${clockS}${thinned ? ' thinned' : ''}\n`
  return heading + Object.entries(sections).map(sectionText).join('')
}

export function requestText(fields, reports = []) {
  const envelope = Object.entries({
    protocol: 1,
    key: KEY,
    boot: 'boot-1',
    ...fields
  })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name} ${value}\n`)
  return [...envelope, ...reports, '@end\n'].join('')
}

/** Feeds one device's reports to the driver, keeping the driver state as the database would. */
export function observer(arrival) {
  let stored = 'null'
  let sequence = 0

  function send(fields, reports, more) {
    const receivedAt = BOOTED_AT + fields.uptime * 1000
    const { observations, driverState } = takeReports(
      readRequest(requestText(fields, reports)),
      JSON.parse(stored),
      { receivedAt, ...arrival, ...more }
    )
    stored = JSON.stringify(driverState)
    return observations.map((one) => assertFits(observationSchema, one))
  }

  return {
    send,
    /** The observation of the next report, sent on time. */
    next(sections, options) {
      sequence += 1
      const report = reportText(sequence, sections, options)
      return send({ uptime: sequence * 10 }, [report])[0]
    },
    stored: () => stored,
    stable: () => JSON.parse(stored).stable
  }
}

export const observeOnce = (sections, arrival) =>
  observer(arrival).next(sections)

export function factsOf(sections) {
  const device = observer()
  device.next(sections)
  return device.stable().facts
}
