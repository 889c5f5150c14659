// A feature is anything that one release may take and another not. Each has a name, which
// is derived from the messages, so that no list is kept by hand:
//
//   vpnTunnels            a section of the configuration
//   ssids.hidden          a field
//   ssids.security=wpa3   a value of a field
//   order=restart         a type of order
//   sshKey=ssh-ed25519    a type of SSH key
import { isDeepStrictEqual } from 'node:util'
import { KEY_TYPES } from '#rules/ssh-key.js'
import { configurationSchema } from './configuration.js'
import { ORDER_WORDS } from './orders.js'
import { shapeOf } from './shape.js'

const CONFIGURATION = shapeOf(configurationSchema)

const below = (path, name) => (path ? `${path}.${name}` : name)
const spaced = (name) => name.replace(/[A-Z]/g, (c) => ` ${c.toLowerCase()}`)

const inWords = ([section, ...rest]) =>
  [section, rest.filter(Boolean).join(' ')].filter(Boolean).join(': ')

/** `[feature, words, parent]` for all that lies below `shape`. */
function* featuresIn(shape, path, words) {
  const { fields = [], values = [] } = shape.item ?? shape
  for (const value of values) {
    yield [`${path}=${value}`, inWords([...words, String(value)]), path]
  }
  for (const [name, field] of fields) {
    const ownWords = [...words, field.words ?? spaced(name)]
    yield [below(path, name), inWords(ownWords), path]
    yield* featuresIn(field, below(path, name), ownWords)
  }
}

export const orderFeature = (type) => `order=${type}`
export const keyFeature = (type) => `sshKey=${type}`

const DESCRIBED = [
  ...featuresIn(CONFIGURATION, '', []),
  ...Object.entries(ORDER_WORDS).map(([type, w]) => [orderFeature(type), w]),
  ...KEY_TYPES.map((type) => [keyFeature(type), `SSH keys: ${type}`])
]

/** This release's. */
export const FEATURES = new Set(DESCRIBED.map(([feature]) => feature))

export const wordsFor = (feature) =>
  DESCRIBED.find(([name]) => name === feature)[1]

/** What this release has and one with `features` lacks, in words. A section stands for its fields. */
export function lackedBy(features) {
  const lacked = DESCRIBED.filter(
    ([name, , parent]) =>
      !features.has(name) && (!parent || features.has(parent))
  )
  return [...new Set(lacked.map(([, words]) => words))]
}

const isDefault = (shape, value) =>
  value === undefined || isDeepStrictEqual(value, shape.fallback)

/** `{ feature, at, value, isValue }` for each place where `value` needs more than `features`. */
function* usesBeyond(features, shape, value, path, at) {
  if (shape.isRequired ? value === undefined : isDefault(shape, value)) return
  if (path && !features.has(path)) {
    const values = shape.key ? value : [value]
    for (const one of values) yield { feature: path, at, value: one }
  } else if (shape.item) {
    for (const item of value) {
      const place = shape.key ? item[shape.key] : at
      yield* usesBeyond(features, shape.item, item, path, place)
    }
  } else if (shape.values && !features.has(`${path}=${value}`)) {
    yield { feature: `${path}=${value}`, at, isValue: true }
  } else if (value !== null) {
    for (const [name, field] of shape.fields ?? []) {
      yield* usesBeyond(features, field, value[name], below(path, name), at)
    }
  }
}

/** Each setting of a configuration that an end with `features` could not apply. */
export const unsupportedUses = (configuration, features) => [
  ...usesBeyond(features, CONFIGURATION, configuration, '')
]

function trim(features, shape, value, path) {
  if (value === null || !(shape.item ?? shape).fields) return value
  if (shape.item)
    return value.map((one) => trim(features, shape.item, one, path))
  const trimmed = {}
  for (const [name, field] of shape.fields) {
    const feature = below(path, name)
    if (value[name] === undefined) continue
    if (!features.has(feature) && isDefault(field, value[name])) continue
    trimmed[name] = trim(features, field, value[name], feature)
  }
  return trimmed
}

/**
 * Leaves out what is beyond `features` and was never set. A default that nobody chose
 * must not replace the value that the other end has.
 */
export const withoutUnchosen = (configuration, features) =>
  trim(features, CONFIGURATION, configuration, '')

/** The fields that `given` leaves out keep those of `own`. A list is one value. */
function overlay(shape, own, given) {
  if (given === undefined) return own
  if (!shape.fields || !own || !given) return given
  return Object.fromEntries(
    shape.fields.map(([name, field]) => [
      name,
      overlay(field, own[name], given[name])
    ])
  )
}

const referencesOf = (items = []) =>
  items.flatMap((item) =>
    Object.keys(item).flatMap(
      (name) => (name.endsWith('Id') && item[name]) || []
    )
  )

function mergeSection([name, { key, item }], own = [], given, theirs, inUse) {
  const canHold = (features, one) =>
    features.has(name) &&
    ![...usesBeyond(features, item, one, name)].some((use) => use.isValue)
  const left = new Map(own.map((one) => [one[key], one]))
  const merged = given.flatMap((one) => {
    const before = left.get(one[key])
    left.delete(one[key])
    return canHold(FEATURES, one) ? overlay(item, before, one) : (before ?? [])
  })
  const unseen = [...left.values()].filter(
    (one) =>
      canHold(FEATURES, one) && (!canHold(theirs, one) || inUse.has(one.id))
  )
  return [...merged, ...unseen]
}

/**
 * The configuration `given` by an end that has the features `theirs`, completed from `own`.
 * What that end cannot know of stays as it is: sections, fields, and items with a value that
 * it lacks, and whatever those refer to. So does an item that is given with a value that this
 * release lacks.
 */
export function mergeConfigurations(own, given, theirs) {
  const merged = {}
  const inUse = new Set()
  // Backwards, so that an item's users come before it.
  for (const field of CONFIGURATION.fields.toReversed()) {
    const [name, shape] = field
    if (!shape.key || !(given[name] ?? own[name])) {
      merged[name] = overlay(shape, own[name], given[name])
      continue
    }
    const [items, features] = given[name]
      ? [given[name], theirs]
      : [[], new Set()]
    merged[name] = mergeSection(field, own[name], items, features, inUse)
    const known = new Set(referencesOf(items))
    for (const id of referencesOf(merged[name])) {
      if (!known.has(id)) inUse.add(id)
    }
  }
  return merged
}
