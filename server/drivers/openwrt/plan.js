// Compares what a device says it runs with what its site wants, feature by feature.
//
// All that has changed is tried at once. If that fails, each feature is tried alone, to
// find the one at fault. The device keeps what it last applied of a feature that fails.
import { digest } from './names.js'
import { FEATURES } from './render/index.js'
import { NOTHING } from './wish.js'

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

/** Feature to its token, for those that the device's last failure tried to change. */
function lastTried(request, applied) {
  const failed = Object.entries(splitToken(request.failed) ?? {})
  return new Map(failed.filter(([name, token]) => token !== applied[name]))
}

/**
 * `{ mark, reason }` if this very content has failed. It has a reason only if it failed
 * alone. The device remembers its last failure, and `earlier` those before.
 */
function setbackOf({ name, token }, tried, earlier, request) {
  // This is stored, and a plain token could be used to guess a password.
  const mark = digest(request.key + token).slice(0, 16)
  if (tried.get(name) === token) {
    const reason = tried.size === 1 ? (request.failure ?? NO_REASON) : null
    return { mark, reason }
  }
  return earlier?.mark === mark ? earlier : undefined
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
  const next = open.some(({ setback }) => setback) ? open.slice(0, 1) : open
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
  return { token: joinTokens(tokens), sections }
}

function blocksOf(bans, request) {
  const uncut =
    bans.cuts && request.uncut
      ? `It could not cut off clients on a cable: ${request.uncut}`
      : null
  const failure = bans.failure ?? uncut
  const isInForce = bans.token === request.bans && !failure
  return { name: 'blocks', isInForce, failure }
}

/**
 * The `sections` to send, and `outcomes`: `{ name, isInForce, failure, setback }` for each
 * feature and for blocks. `standings` is what `progressOf` last made of those.
 */
export function planFor(wish, request, standings) {
  const running = request.applied ?? joinTokens(UNTOUCHED)
  // Of another site's configuration, nothing is in force and nothing is kept.
  const known = splitToken(running)
  const applied = known ?? UNTOUCHED
  const tried = lastTried(request, applied)
  const features = wish.features.map((feature) => {
    const { name, token, failure } = feature
    if (failure) return feature
    if (token === known?.[name]) return { ...feature, isInForce: true }
    const earlier = standings?.[name]?.setback
    const setback = setbackOf(feature, tried, earlier, request)
    return { ...feature, setback, failure: setback?.reason }
  })
  holdTunnels(features)

  const { bans } = wish
  const sections = []
  if (bans.token !== request.bans) {
    sections.push({ heading: `bans ${bans.token}`, lines: bans.lines })
  }
  const offer = offerOf(features, applied)
  if (offer.token === request.failed) {
    for (const feature of features) {
      if (!feature.isInForce) feature.failure ??= request.failure ?? NO_REASON
    }
  } else if (offer.token !== running && !request.trying) {
    // Never during a trial, whose outcome decides what there is to keep.
    sections.push({ heading: `config ${offer.token}` }, ...offer.sections)
  }
  return { sections, outcomes: [...features, blocksOf(bans, request)] }
}
