// A site's traffic and signal over time, as packed chunks. Each names its codec.
import Joi from 'joi'
import { listOf, mac, orNull, word } from './fields.js'

/** A codec fixes the bytes, the levels and the kinds of member. Any change needs a new name. */
export const CODECS = { chunk: 'tables-1', batch: 'batches-1' }

const MOST_MEMBERS = 150_000
const PER_PAGE = { members: 2000, chunks: 200 }

const whole = Joi.number().integer().min(0).max(1e11)
const bytes = Joi.binary()
  .encoding('base64')
  .max(2 ** 21)

const page = Joi.object({
  // The subjects that chunks name by number, each sent once and in order.
  members: listOf(
    Joi.object({
      key: whole.max(MOST_MEMBERS).required(),
      kind: Joi.valid('client', 'device').required(),
      name: Joi.when('kind', { is: 'client', then: mac, otherwise: word })
    }).and('kind', 'name'),
    PER_PAGE.members
  ),
  // Finished stretches of time. One that late data changes comes again.
  chunks: listOf(
    Joi.object({
      codec: word.required(),
      level: whole.min(-1).required(),
      start: whole.required(),
      shard: whole.required(),
      data: bytes.required()
    }),
    PER_PAGE.chunks
  ),
  // If set, chunks now reach this far, and `batches` replace all earlier ones.
  foldedTo: orNull(whole),
  // Recent reports that are in no chunk yet.
  batches: listOf(
    Joi.object({
      codec: word.required(),
      start: whole.required(),
      equipment: bytes.required(),
      clients: bytes.required()
    }),
    PER_PAGE.chunks
  )
})

const allIn = (codec) =>
  Joi.array().items(Joi.object({ codec: Joi.valid(codec) }).unknown())

const readable = Joi.object({
  chunks: allIn(CODECS.chunk),
  batches: allIn(CODECS.batch)
}).unknown()

/** A page in a codec that this release does not know reads as none, and is asked for again. */
export const seriesSchema = Joi.alternatives().conditional(readable, {
  then: page,
  otherwise: Joi.any().strip()
})
