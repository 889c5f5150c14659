// hostapd's log lines, as client events.
import { SECOND } from '#rules/time.js'
import { cleanText, jsonObject, listOf, macOf } from '#server/drivers/values.js'
import { LIMITS } from '../limits.js'

const LINE = /^hostapd(?:\[\d+\])?: (?:([\w.-]{1,32}): )?(.*)/
const MAC = /[0-9a-f]{2}(?::[0-9a-f]{2}){5}/i

// A cause follows AP-STA-DISCONNECTED at once, except for a local request: 5 s later.
const CAUSE_WITHIN_MS = 7 * SECOND
const RADIO_DOWN_WITHIN_MS = 2 * SECOND
// One attempt with a wrong password logs about four lines, a second apart.
const SAME_ATTEMPT_WITHIN_MS = 3 * SECOND
const MAX_REMEMBERED = 512

// "deauthenticated due to inactivity (timer DEAUTH/REMOVE)" is only clean-up, and not listed.
const MEANINGS = [
  [/^AP-STA-CONNECTED /, 'joined'],
  [/^AP-STA-DISCONNECTED /, 'left'],
  [/^AP-STA-POSSIBLE-PSK-MISMATCH /, 'refused', 'wrongPassword'],
  [/^Station \S+ not allowed to authenticate/, 'refused', 'denied'],
  [/ 802\.11: (associated|authenticated)/, 'attempt'],
  [/ 802\.11: (disassociated|deauthenticated)\s*$/, 'cause', 'leftNormally'],
  [/ 802\.11: disassociated due to inactivity/, 'cause', 'idle'],
  [/ 802\.11: deauthenticated due to local deauth/, 'cause', 'kicked'],
  [/ 802\.11: disconnected due to excessive missing ACKs/, 'fading'],
  [/^(AP-DISABLED|interface state \w+->DISABLED)/, 'radioDown']
]

/** One line as `{ kind, reason, ifname, mac }`, or null if it says nothing about clients. */
function parseLogLine(text) {
  const [, ifname = null, message] = LINE.exec(text) ?? []
  const meaning = message && MEANINGS.find(([words]) => words.test(message))
  if (!meaning) return null
  const [, kind, reason = null] = meaning
  const mac = macOf(MAC.exec(message)?.[0])
  return mac || kind === 'radioDown' ? { kind, reason, ifname, mac } : null
}

/** `log read` as `{ lines: [{ time, text }], lost }`. */
export function parseLogReply(text) {
  const entries = jsonObject(text)?.log
  const lines = listOf(entries)
    .slice(-LIMITS.logLines)
    .filter((entry) => Number.isFinite(entry?.time) && cleanText(entry.msg))
    .map(({ time, msg }) => ({ time, text: cleanText(msg, 240) }))
  return {
    lines,
    lost: !Array.isArray(entries) || entries.length > LIMITS.logLines
  }
}

const keyOf = ({ ifname, mac }) => `${ifname} ${mac}`

const isWithin = (earlier, line, windowMs) =>
  earlier !== undefined && line.at - earlier.at <= windowMs

function remember(latest, line) {
  latest.delete(keyOf(line))
  latest.set(keyOf(line), line)
  if (latest.size > MAX_REMEMBERED) latest.delete(latest.keys().next().value)
}

/** Gives an unexplained departure its reason. One from an earlier report is sent again. */
function explain({ events }, departure, reason, evidence) {
  if (departure.kind !== 'left' || departure.reason) return
  Object.assign(departure, { reason, evidence })
  if (departure.sent) events.push({ ...departure, revised: true })
}

const HANDLERS = {
  joined({ events, latest }, line) {
    events.push(line)
    latest.delete(keyOf(line))
  },
  attempt({ latest }, line) {
    latest.delete(keyOf(line))
  },
  fading({ latest }, line) {
    remember(latest, line)
  },
  left(log, line) {
    const before = log.latest.get(keyOf(line))
    const stop = log.latest.get(keyOf({ ifname: line.ifname, mac: null }))
    if (before?.kind === 'fading' && isWithin(before, line, CAUSE_WITHIN_MS)) {
      explain(log, line, 'outOfRange', before.evidence)
    } else if (isWithin(stop, line, RADIO_DOWN_WITHIN_MS)) {
      explain(log, line, 'radioDown', stop.evidence)
    }
    log.events.push(line)
    remember(log.latest, line)
  },
  cause(log, line) {
    const before = log.latest.get(keyOf(line))
    if (isWithin(before, line, CAUSE_WITHIN_MS)) {
      explain(log, before, line.reason, line.evidence)
    }
  },
  refused({ events, latest }, line) {
    const before = latest.get(keyOf(line))
    const isRepeat =
      before?.kind === 'refused' &&
      isWithin(before, line, SAME_ATTEMPT_WITHIN_MS)
    if (!isRepeat) events.push(line)
    remember(latest, line)
  },
  radioDown(log, line) {
    for (const before of log.latest.values()) {
      const isSameRadio = before.ifname === line.ifname
      if (isSameRadio && isWithin(before, line, RADIO_DOWN_WITHIN_MS)) {
        explain(log, before, 'radioDown', line.evidence)
      }
    }
    remember(log.latest, line)
  }
}

/**
 * Turns `[{ at, text }]`, oldest first, into `events`. A story may run across two
 * reports, so pass the returned `recent` to the next call.
 */
export function readLog(lines, recent = [], until = lines.at(-1)?.at) {
  const log = {
    events: [],
    latest: new Map(
      recent.map((line) => [keyOf(line), { ...line, sent: true }])
    )
  }
  for (const { at, text } of lines) {
    const meaning = parseLogLine(text)
    if (meaning) HANDLERS[meaning.kind](log, { at, ...meaning, evidence: text })
  }
  return {
    events: log.events,
    recent: [...log.latest.values()].filter(
      (line) => until - line.at <= CAUSE_WITHIN_MS
    )
  }
}
