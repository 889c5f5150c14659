// The names that Sitewave gives to things on a device.
import { createHash } from 'node:crypto'

const SSID_SECTION = /^sitewave_([0-9a-f]{8}(?:_[0-9a-f]{4}){3}_[0-9a-f]{12})_/

export function digest(...texts) {
  const hash = createHash('sha256')
  for (const text of texts) hash.update(text)
  return hash.digest('hex')
}

/** A steady number below `count` for a name, so that equal devices make different choices. */
export const spread = (name, count) =>
  parseInt(digest(name).slice(0, 8), 16) % count

export const ssidSection = (ssidId, radioName) =>
  `sitewave_${ssidId.replaceAll('-', '_')}_${radioName}`

export const ssidIdOfSection = (section) =>
  SSID_SECTION.exec(section)?.[1].replaceAll('_', '-') ?? null

/** Fixed, or adding one SSID would renumber and restart the others. At most 15 characters. */
export const ssidInterface = (ssidId, radioName) =>
  `sw-${digest(ssidSection(ssidId, radioName)).slice(0, 8)}`

export const filePath = (name) => `/tmp/sitewave-files/${name}`
