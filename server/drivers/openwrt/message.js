// The framing of docs/maintainers/agent-protocol.md: fields, then sections, then `@end`.
import { gunzipSync } from 'node:zlib'
import { SECOND } from '#rules/time.js'
import { cleanText, integerIn } from '#server/drivers/values.js'
import { ApiError } from '#server/platform/http/errors.js'
import { LIMITS } from './limits.js'

const PROTOCOL = '1'
const ENVELOPE_BYTES = 4096
const HEADING_BYTES = 512
// Parsing holds up the server, so no further report is begun after this much text.
const ENOUGH_TEXT_BYTES = LIMITS.reportBytes
// More than any request that is read whole. Anyone can gzip millions into a few kB.
const MOST_SECTIONS =
  (LIMITS.reportsPerRequest + 1) * LIMITS.sectionsPerReport * 2
const END = '\n@end'
const REPORT_HEADING =
  /^(\d{1,15}) (\d{1,10}(?:\.\d+)?) (-?\d{1,12})( thinned)?/

const refuse = (message) => new ApiError(400, message)

function splitWord(line) {
  const space = line.indexOf(' ')
  return space < 0 ? [line, ''] : [line.slice(0, space), line.slice(space + 1)]
}

export function inflate(body) {
  try {
    const bytes = gunzipSync(body, { maxOutputLength: LIMITS.inflatedBytes })
    return bytes.toString()
  } catch (error) {
    throw refuse(
      error.code === 'ERR_BUFFER_TOO_LARGE'
        ? `The request inflates to more than ${LIMITS.inflatedBytes} bytes`
        : 'The request is not whole gzip data'
    )
  }
}

const BOOT_ID = /^[\w.-]{1,64}$/
const UPTIME = /^\d{1,10}(\.\d+)?$/

const lacks = (name) => refuse(`The request has no valid "${name}" field`)

function problemWith(fields) {
  if (fields.get('protocol') !== PROTOCOL) {
    return refuse(`This server speaks protocol ${PROTOCOL}. Install its agent.`)
  }
  if (!BOOT_ID.test(fields.get('boot') ?? '')) return lacks('boot')
  return UPTIME.test(fields.get('uptime')) ? null : lacks('uptime')
}

/** With a `problem`, there is only what every version keeps: `key` and `agent`. */
function readEnvelope(text) {
  if (text.length > ENVELOPE_BYTES) throw refuse('The envelope is too long')
  const fields = new Map(text.split('\n').map(splitWord))
  const [key, agent] = [fields.get('key'), fields.get('agent')]
  if (!/^[0-9a-f]{64}$/.test(key)) throw lacks('key')
  const problem = problemWith(fields)
  if (problem) return { key, agent, problem }

  const namesIn = (field) => fields.get(field)?.split(' ') ?? []
  const [failed, failure] = splitWord(fields.get('failed') ?? '')
  return {
    key,
    bootId: fields.get('boot'),
    uptimeMs: Math.round(fields.get('uptime') * SECOND),
    agent,
    applied: fields.get('applied'),
    trying: fields.get('trying'),
    failed,
    failure: cleanText(failure, 200),
    interrupted: fields.has('interrupted'),
    bans: fields.get('bans'),
    uncut: cleanText(fields.get('uncut'), 200),
    rewiredS: integerIn(Number(fields.get('rewired')), 0, 86_400),
    unsavedLists: namesIn('unsaved'),
    missingLists: namesIn('missing'),
    server: fields.get('server'),
    file: fields.get('file'),
    code: fields.get('code'),
    serial: fields.get('serial')
  }
}

/** `from` and `to` are the offsets of the line breaks before the first section and `@end`. */
function* sectionsOf(text, from, to) {
  for (let count = 0; from < to && count < MOST_SECTIONS; count++) {
    const lineEnd = text.indexOf('\n', from + 1)
    const next = text.indexOf('\n@', lineEnd)
    const heading = text.slice(
      from + 2,
      Math.min(lineEnd, from + HEADING_BYTES)
    )
    const [name, argument] = splitWord(heading)
    yield { name, argument, text: text.slice(lineEnd + 1, next) }
    from = next
  }
}

function startReport(heading) {
  const match = REPORT_HEADING.exec(heading)
  if (!match) return null
  return {
    sequence: Number(match[1]),
    uptimeMs: Math.round(match[2] * SECOND),
    clockMs: match[3] * SECOND,
    thinned: Boolean(match[4]),
    sections: [],
    bytes: 0
  }
}

function addSection(report, section) {
  if (report.sections.length === LIMITS.sectionsPerReport) return
  const fits = report.bytes + section.text.length <= LIMITS.reportBytes
  if (fits) report.bytes += section.text.length
  report.sections.push(fits ? section : { ...section, text: null })
}

// A report that cannot be read is skipped: refusing it would block the agent's queue.
function readReports(sections) {
  const reports = []
  let report = null
  let bytes = 0
  for (const section of sections) {
    if (section.name !== 'report') {
      if (report) addSection(report, section)
      continue
    }
    bytes += report?.bytes ?? 0
    const isFull =
      reports.length === LIMITS.reportsPerRequest || bytes > ENOUGH_TEXT_BYTES
    // The rest go unacknowledged, so the agent sends them again.
    if (isFull) break
    report = startReport(section.argument)
    if (report) reports.push(report)
  }
  return reports
}

/** The envelope's fields and `reports`. A section that its report has no room for has `text: null`. */
export function readRequest(text) {
  if (!text.endsWith(`${END}\n`) && !text.endsWith(END)) {
    throw refuse('The request was cut short')
  }
  const firstSection = text.indexOf('\n@')
  const request = readEnvelope(text.slice(0, firstSection))
  request.reports = request.problem
    ? []
    : readReports(sectionsOf(text, firstSection, text.lastIndexOf(END)))
  return request
}

/** A field that is `true` stands alone; one that is false, null or undefined is left out. */
export function writeReply(fields, sections = []) {
  let text = ''
  for (const [name, value] of Object.entries(fields)) {
    if (value === true) text += `${name}\n`
    else if (value != null && value !== false) {
      text += `${name} ${cleanText(String(value), 300)}\n`
    }
  }
  for (const { heading, lines = [] } of sections) {
    text += [`@${heading}`, ...lines, ''].join('\n')
  }
  return `${text}@end\n`
}
