// Compares what a device says it runs with what its site wants, feature by feature.
//
// All that has changed is tried at once. If that fails, each feature is tried alone, to
// find the one at fault. The device keeps what it last applied of a feature that fails.
import { digest } from './names.js'
import { FEATURES } from './render/index.js'
import { NOTHING } from './desired.js'

const NO_REASON = 'The device gave no reason'

// A configuration's token is those of its features, so it says what the device has of each.
const joinTokens = (tokens) => FEATURES.map((name) => tokens[name]).join('.')

/** Null for a token that this server did not make. */
export function splitToken(token = '') {
  const tokens = token.split('.')
  if (tokens.length !== FEATURES.length) return null
  return Object.fromEntries(FEATURES.map((name, at) => [name, tokens[at]]))
}

const UNTOUCHED = Object.fromEntries(FEATURES.map((name) => [name, NOTHING]))

/** A feature's progress is stored with its failed try under this key. */
export const storedTry = (progress) => progress?.setback

/** Feature to its token, for those that the device's last failure tried to change. */
function lastTried(request, applied) {
  const failed = Object.entries(splitToken(request.failed) ?? {})
  return new Map(failed.filter(([name, token]) => token !== applied[name]))
}

/**
 * A power cut earns one more try, and so does each restart or change of the device's setup.
 * A restart during a trial is no such occasion, since the trial may have caused it.
 */
const deservesRetry = (known, { request, occasion }) =>
  request.interrupted ? !known : known && known.occasion !== occasion

/**
 * The failed try, as `{ mark, occasion, reason }`, if this very content has failed: `mark` is a
 * digest of the content, and `occasion` of the boot and setup. Without a reason it is still
 * to be tried alone. The device remembers its last failure, and `earlier` those before.
 */
function failedTryOf({ name, token, hasDeploy }, earlier, situation) {
  const { request, tried, occasion } = situation
  // This is stored, and a plain token could be used to guess a password.
  const mark = digest(request.key + token).slice(0, 16)
  const known = earlier?.mark === mark ? earlier : undefined
  const isLastFailure = tried.get(name) === token
  if (!known && !isLastFailure) return undefined

  // Trying Wi-Fi throws everyone off it, so that is left to a person.
  if (!hasDeploy && deservesRetry(known, situation)) {
    return { mark, occasion, reason: null }
  }
  if (!isLastFailure) return { ...known, occasion }
  const reason = tried.size === 1 ? (request.failure ?? NO_REASON) : null
  return { mark, occasion, reason }
}

function failureOf({ hasDeploy }, failedTry) {
  if (!failedTry?.reason) return undefined
  if (hasDeploy) return failedTry.reason
  return `${failedTry.reason.replace(/\.$/, '')}. Restart the device to try again.`
}

/** A tunnel lets in whatever the rules do not stop, so it must not get ahead of them. */
function holdTunnels(features) {
  const [firewall, vpn] = ['firewall', 'vpn'].map((wanted) =>
    features.find(({ name }) => name === wanted)
  )
  if (firewall.failure && !vpn.isInForce && vpn.token !== NOTHING) {
    vpn.failure ??= `It waits for the firewall rules. ${firewall.failure}`
  }
}

/** The configuration that changes as much as is worth trying now. */
function offerOf(features, applied) {
  const open = features.filter(
    ({ name, token, failure }) => !failure && token !== applied[name]
  )
  const isRetry = open.some(({ failedTry }) => failedTry)
  const next = isRetry ? open.slice(0, 1) : open
  const tokens = { ...applied }
  for (const { name, token } of next) tokens[name] = token
  const sections = features.flatMap((feature) => {
    const { name, parts } = feature
    if (tokens[name] === NOTHING) return []
    if (!next.includes(feature)) return { heading: `keep ${name}` }
    return parts.map(({ heading, text }) => ({
      heading: `${heading} ${name}`,
      lines: [text]
    }))
  })
  return { token: joinTokens(tokens), sections, isRetry }
}

/** The filter profiles whose added lists the device lacks, or would lack after a restart. */
function listGapsOf({ lists = [] }, { missingLists, unsavedLists }) {
  const gaps = lists.flatMap(({ file, listOf: profileId }) => {
    if (missingLists?.includes(file)) return { profileId, gap: 'missing' }
    return unsavedLists?.includes(file) ? { profileId, gap: 'unsaved' } : []
  })
  return gaps.length > 0 ? gaps : undefined
}

function blocksOf(bans, request) {
  const uncut =
    bans.blocksWired && request.uncut
      ? `It could not cut off clients on a cable: ${request.uncut}`
      : null
  const failure = bans.failure ?? uncut
  const isInForce = bans.token === request.bans && !failure
  return { name: 'blocks', isInForce, failure }
}

/**
 * The `sections` to send, and `outcomes`: `{ name, isInForce, failure, failedTry }` for each
 * feature and for blocks. `progress` is the `features` that `progressOf` last made of those.
 */
export function planFor(desired, request, progress) {
  const running = request.applied ?? joinTokens(UNTOUCHED)
  // Of another site's configuration, nothing is in force and nothing is kept.
  const known = splitToken(running)
  const applied = known ?? UNTOUCHED
  const onTrial = splitToken(request.trying) ?? known
  const situation = {
    request,
    tried: lastTried(request, applied),
    occasion: digest(request.key + request.bootId + desired.setup).slice(0, 16)
  }
  const features = desired.features.map((feature) => {
    const { name, token, failure } = feature
    if (failure) return feature
    if (token === known?.[name] && token === onTrial[name]) {
      return {
        ...feature,
        isInForce: true,
        listGaps: listGapsOf(feature, request)
      }
    }
    const failedTry = failedTryOf(
      feature,
      storedTry(progress?.[name]),
      situation
    )
    return { ...feature, failedTry, failure: failureOf(feature, failedTry) }
  })
  holdTunnels(features)

  const { bans } = desired
  const sections = []
  if (bans.token !== request.bans) {
    sections.push({ heading: `bans ${bans.token}`, lines: bans.lines })
  }
  const offer = offerOf(features, applied)
  if (offer.token === request.failed && !offer.isRetry) {
    for (const feature of features) {
      if (!feature.isInForce) feature.failure ??= request.failure ?? NO_REASON
    }
  } else if (offer.token !== running && !request.trying) {
    // Never during a trial, whose outcome decides what there is to keep.
    sections.push({ heading: `config ${offer.token}` }, ...offer.sections)
  }
  return { sections, outcomes: [...features, blocksOf(bans, request)] }
}
