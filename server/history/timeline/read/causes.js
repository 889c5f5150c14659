import { MINUTE } from '#rules/time.js'
import { hadWeakSignal, namedFault } from '../store/movements.js'
import { WIRED } from '../store/rows.js'
import { deedOf } from './details.js'
import { describeReason } from './reason-codes.js'
import { duration } from './wording.js'

// Each rule explains an event or passes, and the first to explain it wins. A cause
// is `likely` when it is inferred from timing or signal and not stated by the device.

// An access point that was gone for longer did more than restart.
const LONGEST_RESTART_MS = 3 * MINUTE

const cause = (code, text, { likely = false, evidence = [] } = {}) => ({
  code,
  likely,
  text,
  evidence
})

/** Whether the access point may have ended it, as opposed to the client or a timer. */
const mayBeForced = ({ data }) =>
  !['idle', 'leftNormally', 'outOfRange'].includes(data.reason)

function restart(event, { around, words }) {
  const { reason, bootAt } = event.data
  if (reason !== 'restart') return null
  const ap = words.name(event.deviceId)
  const asked = around.restartRequest(event)
  const evidence = [
    `${ap} last listed this client at ${words.time(event.at)}`,
    `${ap} started again at ${words.time(bootAt)}`
  ]
  if (bootAt - event.at > LONGEST_RESTART_MS) {
    const text = `${ap} went offline, and started again ${duration(bootAt - event.at)} later.`
    return cause('apOffline', text, { likely: true, evidence })
  }
  const text = asked
    ? `${asked.data.actorName} restarted ${ap}.`
    : `${ap} restarted.`
  return cause('apRestarted', text, { evidence })
}

function block(event, { around, words }) {
  const note = around.block(event)
  if (!note || event.data.reason === 'wrongPassword') return null
  const { actorName } = note.data
  return cause('blocked', `${actorName} blocked this client.`, {
    evidence: [`Blocked on ${words.dateTime(note.at)}`]
  })
}

function schedule(event, { around, words }) {
  const note = around.schedule(event)
  if (!note || event.data.reason === 'wrongPassword') return null
  const what = note.mac ? 'this client' : (event.ssid ?? 'the network')
  const text = `The schedule ${note.data.scheduleName} switched ${what} off.`
  return cause('schedule', text, {
    evidence: [`Switched off on ${words.dateTime(note.at)}`]
  })
}

function scheduledReload(event, reload, { around, words }) {
  const ap = words.name(event.deviceId)
  const note = around.networkSwitch(reload)
  const state = note?.type === 'scheduledOff' ? 'off' : 'on'
  const what = note
    ? `The schedule ${note.data.scheduleName} switched ${note.ssid} ${state}`
    : 'A schedule switched a network'
  return ['schedule', `${what}, and ${ap} reloaded its Wi-Fi.`]
}

/** The code and the text for a change that an access point took. */
function describeChange(event, { change, reload }, context) {
  const ap = context.words.name(event.deviceId)
  const occasion = reload?.data.occasion
  if (occasion === 'schedule') return scheduledReload(event, reload, context)
  const what = change
    ? `${change.data.actorName} ${deedOf(change)}, and ${ap}`
    : `${ap} ${occasion === 'rollback' ? 'undid a change that failed' : 'took a new configuration'}, and`
  return ['networkChanged', `${what} reloaded its Wi-Fi.`]
}

function networkChange(event, context) {
  const { around, words } = context
  const found = mayBeForced(event) && around.wifiChange(event)
  if (!found) return null
  const { change, reload, applied } = found
  const ap = words.name(event.deviceId)
  return cause(...describeChange(event, found, context), {
    likely: event.data.reason !== 'radioDown',
    evidence: [
      change && `Changed on ${words.dateTime(change.at)}`,
      reload && `${ap} began to reload at ${words.time(reload.at)}`,
      applied && `${ap} confirmed the change at ${words.time(applied.at)}`
    ]
  })
}

function radioDown(event, { around, words }) {
  const moved = mayBeForced(event) && around.channelChange(event)
  const radio = `The ${event.band} GHz radio of ${words.name(event.deviceId)}`
  if (moved) {
    const text = `${radio} moved to channel ${moved.data.channel}.`
    return cause('radioDown', text, { likely: true })
  }
  const failure = mayBeForced(event) && around.radioFailure(event)
  if (failure) {
    return cause('radioDown', `${radio} stopped, and did not start again.`, {
      likely: event.data.reason !== 'radioDown',
      evidence: [`It was found silent at ${words.time(failure.at)}`]
    })
  }
  if (event.data.reason !== 'radioDown') return null
  const network = event.ssid ?? 'the network'
  return cause('radioDown', `${radio} stopped carrying ${network}.`)
}

function linkDown(event, { around, words }) {
  const note = around.lostLink(event)
  if (!note) return null
  const port = `${note.data.port} of ${words.name(note.deviceId)}`
  return cause('linkDown', `It was unplugged or switched off, at ${port}.`, {
    likely: true,
    evidence: [`The link went down at ${words.time(note.at)}`]
  })
}

function weakSignal({ data }) {
  const wasWeak = hadWeakSignal({ data })
  if (!wasWeak && data.reason !== 'outOfRange') return null
  const text = wasWeak
    ? `Its signal was too weak, at ${data.rssiDbm} dBm.`
    : 'It went out of range and stopped acknowledging.'
  return cause('weakSignal', text, { likely: true })
}

const statedCode = ({ reasonCode }) =>
  reasonCode ? ` (${describeReason(reasonCode)})` : ''

function statedReason(event, { words }) {
  const ap = words.name(event.deviceId)
  if (event.data.reason === 'idle') {
    const text = `It stopped answering, and ${ap} timed it out.`
    return cause('idleTimeout', text)
  }
  if (event.data.reason !== 'leftNormally') return null
  const text = `It left the network by itself${statedCode(event.data)}.`
  return cause(namedFault(event) ? 'clientGaveUp' : 'leftNormally', text)
}

function unknownDrop({ deviceId, band, data }, { words }) {
  const ap = words.name(deviceId)
  const unknown = (what) => cause('unknown', `Cause unknown: ${what}.`)
  if (band === WIRED) return unknown(`it stopped answering ${ap}`)
  if (data.unwatched) return unknown(`it left while ${ap} was out of contact`)
  if (data.lostEvents) return unknown(`the log of ${ap} overflowed`)
  if (data.reason === 'kicked')
    return unknown(`${ap} disconnected it${statedCode(data)}`)
  return unknown(`${ap} logged no reason`)
}

function refusal({ deviceId, ssid, data }, { words }) {
  if (data.reason === 'wrongPassword') {
    const text = `It tried a wrong password for ${ssid ?? 'the network'}.`
    return cause('wrongPassword', text)
  }
  const text = `Cause unknown: ${words.name(deviceId)} turned it away.`
  return cause('unknown', text)
}

function leftSilentAccessPoint({ previousDeviceId, at }, { around, words }) {
  const silence = around.silence(previousDeviceId, at)
  if (!silence) return null
  const ap = words.name(previousDeviceId)
  return cause('apOffline', `It moved because ${ap} went offline.`, {
    likely: true,
    evidence: [`${ap} last reported at ${words.time(silence.at)}`]
  })
}

const RULES = {
  disconnect: [
    ...[restart, block, schedule, networkChange, radioDown],
    ...[weakSignal, statedReason, unknownDrop]
  ],
  failedJoin: [block, schedule, refusal],
  roam: [leftSilentAccessPoint]
}

export const mayHaveCause = (event) => event.type in RULES

function recordedEvidence({ type, data }) {
  if (type === 'roam') return []
  return [
    data.evidence,
    data.inferred && 'It was missing from the next list of clients',
    data.rssiDbm != null && `Last signal: ${data.rssiDbm} dBm`
  ]
}

/** Why an event happened, in one sentence with its evidence. Null for events that need no cause. */
export function causeOf(event, context) {
  const isWired = event.band === WIRED && event.type === 'disconnect'
  const rules = isWired ? [linkDown, unknownDrop] : (RULES[event.type] ?? [])
  for (const rule of rules) {
    const found = rule(event, context)
    if (!found) continue
    const evidence = [...found.evidence, ...recordedEvidence(event)]
    return { ...found, evidence: evidence.filter(Boolean) }
  }
  return null
}
