import Joi from 'joi'
import {
  blocksOf,
  DAY_MINUTES,
  minutesOf,
  rangesOf,
  timeOf
} from '../schedule.js'
import { displayName } from './common.js'

const TYPED_TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00)?)? ?([ap]m)?$/i

function typedMinutes(text) {
  const [, hourText, minutes = 0, half] = TYPED_TIME.exec(text) ?? []
  const hour = Number(hourText)
  if (!half) return hour * 60 + Number(minutes)
  if (hour < 1 || hour > 12) return NaN
  const afternoon = half.toLowerCase() === 'pm' ? 12 : 0
  return ((hour % 12) + afternoon) * 60 + Number(minutes)
}

/** A time of day as HH:mm, typed as 22:00, 7.30, 0730 or 10 pm. */
const timeUpTo = (latest) =>
  Joi.string()
    .trim()
    .max(12)
    .required()
    .custom((text, helpers) => {
      const minutes = typedMinutes(text)
      if (minutes <= latest) return timeOf(minutes)
      return helpers.message(
        `{#label} must be a time from 00:00 to ${timeOf(latest)}`
      )
    })

function afterStart(end, helpers) {
  const [{ start, crossesMidnight }] = helpers.state.ancestors
  if (!/^\d\d:\d\d$/.test(start)) return end
  const endsLater = minutesOf(start) < minutesOf(end)
  if (endsLater !== crossesMidnight) return end
  return helpers.message(
    endsLater
      ? 'A block that crosses midnight must end no later in the day than it starts'
      : 'A block must end after it starts. End it at 24:00, or mark it as crossing midnight.'
  )
}

const day = Joi.number().integer().min(0).max(6).label('Day').messages({
  '*': 'A day must be a number from 0 (Sunday) to 6 (Saturday)'
})

// In this order, since `end` is checked against the others once they are clean.
const times = {
  start: timeUpTo(DAY_MINUTES - 1).label('Start'),
  crossesMidnight: Joi.boolean().default(false).label('Crosses midnight'),
  end: timeUpTo(DAY_MINUTES).custom(afterStart).label('End')
}

/** The same times on several days, as the editor adds them. */
export const repeatedBlockSchema = Joi.object({
  days: Joi.array()
    .items(day)
    .min(1)
    .messages({ 'array.min': 'Choose at least one day' }),
  ...times
})

const block = Joi.object({ day: day.required(), ...times })

// Joi runs an array's own rules even when one of its items was refused.
const merged = (blocks) =>
  blocks.some((one) => block.validate(one).error)
    ? blocks
    : blocksOf(rangesOf(blocks))

export const scheduleSchema = Joi.object({
  name: displayName.required(),
  blocks: Joi.array()
    .max(200)
    .items(block)
    .custom(merged)
    .default([])
    .label('Blocks')
    .messages({ 'array.max': 'A schedule can have at most {#limit} blocks' })
})
