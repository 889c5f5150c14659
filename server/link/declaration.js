// What a controller can do, as it declares it and as its backend reads that.
import { LRUCache } from 'lru-cache'
import { declareCapabilities } from '#server/contracts/capabilities.js'
import { driver as openwrt } from '#server/drivers/openwrt/index.js'
import { FEATURES } from './messages/features.js'
import { digestOf } from './messages/protocol.js'

const builtIn = openwrt.capabilities()

const OWN_CAPABILITIES = [
  ...Object.keys(builtIn).filter((name) => builtIn[name] === true),
  'sshKeys'
]

const flagsOf = (names) => Object.fromEntries(names.map((name) => [name, true]))

const own = { capabilities: flagsOf(OWN_CAPABILITIES), features: [...FEATURES] }

/** This release's. */
export const DECLARATION = { tag: digestOf(own), ...own }

function understand(declaration) {
  const { tag, capabilities, features } = JSON.parse(declaration)
  return {
    tag,
    features: new Set(features),
    capabilities: declareCapabilities({
      ...flagsOf(OWN_CAPABILITIES.filter((name) => capabilities[name])),
      ownHistory: true,
      needsUpgrade: OWN_CAPABILITIES.filter((name) => !capabilities[name])
    })
  }
}

// Every list of sites asks, and all controllers of one release declare the same.
const understood = new LRUCache({ max: 16, memoMethod: understand })
const OWN_TEXT = JSON.stringify(DECLARATION)

/** `{ tag, features, capabilities }`. One that was not asked yet has no site to edit, so ours stands in. */
export const declarationOf = (controller) =>
  understood.memo(controller.declaration ?? OWN_TEXT)

export const featuresOf = (controller) => declarationOf(controller).features

export const capabilitiesOf = (controller) =>
  declarationOf(controller).capabilities
