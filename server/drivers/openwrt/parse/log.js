// The lines of hostapd and of the agent's listener, as events.
import { MINUTE, SECOND } from '#rules/time.js'
import { cleanText, jsonObject, listOf, macOf } from '#server/drivers/values.js'
import { LIMITS } from '../limits.js'

const LINE =
  /^(?:hostapd(?:\[\d+\])?|sitewave: Wi-Fi): (?:([\w.-]{1,32}): )?(.*)/
const MAC = /[0-9a-f]{2}(?::[0-9a-f]{2}){5}/i

// A cause comes with AP-STA-DISCONNECTED, except for a local request: 5 s later.
const CAUSE_WITHIN_MS = 7 * SECOND
const RADIO_DOWN_WITHIN_MS = 2 * SECOND
// One attempt with a wrong password logs about four lines, a second apart.
const SAME_ATTEMPT_WITHIN_MS = 3 * SECOND
// Clients have looked for their network afresh within this.
const MISLED_WITHIN_MS = MINUTE
const MAX_REMEMBERED = 512

const line = (kind, reason) => () => ({ kind, reason })

// The first that fits counts. "deauthenticated due to inactivity (timer DEAUTH/REMOVE)" is
// only clean-up, and not listed.
const MEANINGS = [
  [/^AP-STA-CONNECTED /, line('joined')],
  [/^AP-STA-DISCONNECTED /, line('left')],
  [/^AP-STA-POSSIBLE-PSK-MISMATCH /, line('refused', 'wrongPassword')],
  // WPA3's second step compares what both sides made of the password.
  [
    / was refused: auth_alg=3 seq=2 status=15$/,
    line('refused', 'wrongPassword')
  ],
  // Anything else is a step of a join that may yet succeed, such as an expired WPA3 key.
  [/ was refused: .* status=17$/, line('refused', 'denied')],
  [/^Station \S+ not allowed to authenticate/, line('refused', 'denied')],
  [/ 802\.11: (associated|authenticated)/, line('attempt')],
  [
    / 802\.11: (disassociated|deauthenticated)\s*$/,
    line('cause', 'leftNormally')
  ],
  [/ said goodbye$/, line('cause', 'leftNormally')],
  [/ 802\.11: disassociated due to inactivity/, line('cause', 'idle')],
  [/ 802\.11: deauthenticated due to local deauth/, line('cause', 'kicked')],
  [
    / 802\.11: disconnected due to excessive missing ACKs/,
    line('cause', 'outOfRange')
  ],
  [
    / was sent away: reason=(\d{1,5})$/,
    (code) => ({ kind: 'cause', reason: 'kicked', reasonCode: Number(code) })
  ],
  [
    / MLME-(?:DEAUTHENTICATE|DISASSOCIATE)\.indication\(\S+ (\d{1,5})\)/,
    (code) => ({ kind: 'code', reasonCode: Number(code) })
  ],
  [
    // The access point's view: what it transmits, the client downloads.
    / was removed: rx=(\d{1,15}) tx=(\d{1,15})$/,
    (rx, tx) => ({
      kind: 'counted',
      rxCounter: Number(tx),
      txCounter: Number(rx)
    })
  ],
  [/^(AP-DISABLED|interface state \w+->DISABLED)/, line('radioDown')],
  [
    /^DFS-CAC-START .* cac_time=(\d{1,4})s/,
    (seconds) => ({ kind: 'radarWait', seconds: Number(seconds) })
  ],
  [
    /^reloading for a (deploy|rollback|schedule)$/,
    (occasion) => ({ kind: 'reload', occasion })
  ]
]

const OF_NO_CLIENT = ['radioDown', 'radarWait', 'reload']

/** One line as `{ kind, reason, ifname, mac }` and its figures, or null if it means nothing. */
function parseLogLine(text) {
  const [, ifname = null, message = ''] = LINE.exec(text) ?? []
  for (const [words, meaningOf] of MEANINGS) {
    const match = words.exec(message)
    if (!match) continue
    const { reason = null, ...meaning } = meaningOf(...match.slice(1))
    const mac = macOf(MAC.exec(message)?.[0])
    const isWhole = mac || OF_NO_CLIENT.includes(meaning.kind)
    return isWhole ? { ...meaning, reason, ifname, mac } : null
  }
  return null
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

/** That the access point ended it says less than why, and a reason less than its code. */
function saysMore(departure, { reason, reasonCode }) {
  if (!departure.reason) return true
  if (reason === departure.reason) return reasonCode && !departure.reasonCode
  return departure.reason === 'kicked' && reason !== 'leftNormally'
}

/** Gives a departure its reason. One from an earlier report is sent again. */
function explain({ events }, departure, cause) {
  if (departure.kind !== 'left' || !saysMore(departure, cause)) return
  const { reason, reasonCode, evidence } = cause
  Object.assign(departure, { reason, evidence })
  if (reasonCode) departure.reasonCode = reasonCode
  else delete departure.reasonCode
  if (departure.sent) events.push({ ...departure, revised: true })
}

const stoppedBy = ({ evidence }) => ({ reason: 'radioDown', evidence })

const wasStopped = ({ reason }) => reason === 'radioDown'

/**
 * A radio that restarts may deal its addresses out anew. Its clients then try the one
 * that they knew, which fails exactly like a wrong password for another network.
 */
const isMisled = (latest, line) =>
  line.reason === 'wrongPassword' &&
  [...latest.values()].some(
    (before) =>
      before.mac === line.mac &&
      before.ifname !== line.ifname &&
      wasStopped(before) &&
      isWithin(before, line, MISLED_WITHIN_MS)
  )

const passOn = ({ events }, line) => events.push(line)

const HANDLERS = {
  counted: passOn,
  radarWait: passOn,
  reload: passOn,
  joined({ events, latest }, line) {
    events.push(line)
    latest.delete(keyOf(line))
  },
  attempt({ latest }, line) {
    latest.delete(keyOf(line))
  },
  left(log, line) {
    const before = log.latest.get(keyOf(line))
    const stop = log.latest.get(keyOf({ ifname: line.ifname, mac: null }))
    if (before?.kind === 'cause' && isWithin(before, line, CAUSE_WITHIN_MS)) {
      explain(log, line, before)
    }
    if (isWithin(stop, line, RADIO_DOWN_WITHIN_MS)) {
      explain(log, line, stoppedBy(stop))
    }
    log.events.push(line)
    remember(log.latest, line)
  },
  // Two programs write the log, so a cause may come just ahead of its departure.
  cause(log, line) {
    const before = log.latest.get(keyOf(line))
    if (isWithin(before, line, CAUSE_WITHIN_MS)) explain(log, before, line)
    else remember(log.latest, line)
  },
  // hostapd logs the code of its own goodbyes in the same words, so it proves no reason.
  code(log, line) {
    const before = log.latest.get(keyOf(line))
    const reason = 'leftNormally'
    if (isWithin(before, line, CAUSE_WITHIN_MS) && before.reason === reason) {
      explain(log, before, { ...line, reason })
    }
  },
  refused({ events, latest }, line) {
    const before = latest.get(keyOf(line))
    const isRepeat =
      before?.kind === 'refused' &&
      isWithin(before, line, SAME_ATTEMPT_WITHIN_MS)
    if (!isRepeat && !isMisled(latest, line)) events.push(line)
    remember(latest, line)
  },
  radioDown(log, line) {
    for (const before of log.latest.values()) {
      const isSameRadio = before.ifname === line.ifname
      if (isSameRadio && isWithin(before, line, RADIO_DOWN_WITHIN_MS)) {
        explain(log, before, stoppedBy(line))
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
      (line) =>
        until - line.at <=
        (wasStopped(line) ? MISLED_WITHIN_MS : CAUSE_WITHIN_MS)
    )
  }
}
