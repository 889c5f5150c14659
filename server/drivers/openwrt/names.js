// The names that Sitewave gives to things on a device.
import { createHash } from 'node:crypto'

const SECTION = /^sitewave_([0-9a-f]{8}(?:_[0-9a-f]{4}){3}_[0-9a-f]{12})_(.+)$/

export function digest(...texts) {
  const hash = createHash('sha256')
  for (const text of texts) hash.update(text)
  return hash.digest('hex')
}

/** A steady number below `count` for a name, so that equal devices make different choices. */
export const spread = (name, count) =>
  parseInt(digest(name).slice(0, 8), 16) % count

/** The section for one `part` of an SSID or a tunnel, such as a radio's name. */
export const sectionName = (id, part) =>
  `sitewave_${id.replaceAll('-', '_')}_${part}`

/** The reverse. Both are null for a section that is not such a one. */
export function readSectionName(section) {
  const [, id, part = null] = SECTION.exec(section) ?? []
  return { id: id?.replaceAll('_', '-') ?? null, part }
}

/** Fixed, or adding one SSID would renumber and restart the others. At most 15 characters. */
export const ssidInterface = (ssidId, radioName) =>
  `sw-${digest(sectionName(ssidId, radioName)).slice(0, 8)}`

export const filePath = (name) => `/tmp/sitewave-files/${name}`
