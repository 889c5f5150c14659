// What every message of a link shares. docs/maintainers/link-protocol.md has the rules for changing one.
import { createHash } from 'node:crypto'

/** Tells a release that reads these messages from 0.1.0, which sent table rows. Never raise it. */
export const PROTOCOL = '2'
export const PROTOCOL_HEADER = 'x-sitewave-link'
export const UPGRADE_REQUIRED = 426

export const MESSAGE_BYTES = 16 * 2 ** 20

/** The most that one exchange carries of each. Small, so that no request waits long. */
export const PAGE = { events: 200, journal: 200, clients: 200, orders: 100 }

export const digestOf = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 20)
