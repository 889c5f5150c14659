// What both ends of a link agree on. docs/on-site.md describes the exchange.
import { createHash } from 'node:crypto'
import Joi from 'joi'

export const digestOf = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 20)

/**
 * Releases of one format can link. Rows cross as they are stored, so raise it when a
 * message, a table that crosses, or the encoding of its values changes.
 */
export const FORMAT = '1'
export const FORMAT_HEADER = 'x-sitewave-link'
export const OTHER_FORMAT_STATUS = 426

/** The backend's name for a state of its edits. The controller only keeps it. */
export const editMarkSchema = Joi.string().max(1024)

export const MESSAGE_BYTES = 16 * 2 ** 20

/** The most that one exchange carries of each. Small, so that no request waits long. */
export const PAGE = { events: 200, journal: 200, clients: 200, orders: 100 }
