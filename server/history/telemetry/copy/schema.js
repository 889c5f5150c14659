// The shape and size of a page that `readSeriesChanges` sends.
import Joi from 'joi'
import { mac } from '#rules/schemas/common.js'
import { PAGE } from './send.js'

const MOST_MEMBERS = 150_000

const whole = Joi.number().integer().min(0).max(1e11).required()
const bytes = Joi.binary()
  .encoding('base64')
  .max(2 ** 21)
  .required()
const listOf = (most, keys) =>
  Joi.array().items(Joi.object(keys)).max(most).required()

export const seriesChangesSchema = Joi.object({
  members: listOf(PAGE.members, {
    key: whole.max(MOST_MEMBERS),
    kind: Joi.valid('client', 'device').required(),
    name: Joi.when('kind', {
      is: 'client',
      then: mac.required(),
      otherwise: Joi.string().max(64).required()
    })
  }),
  foldedTo: whole.allow(null),
  chunks: listOf(PAGE.rows, {
    level: whole.min(-1),
    start: whole,
    shard: whole,
    data: bytes
  }),
  inbox: listOf(PAGE.rows, { start: whole, equipment: bytes, clients: bytes })
})
