import Joi from 'joi'
import { readTime } from './typedTimes'
import { t } from './words'

/** The custom range form: two typed times in, a window in ms out. */
export function rangeSchema(timezone, now) {
  const typedTime = (check) =>
    Joi.string()
      .required()
      .messages({ 'string.empty': t('jump.notUnderstood') })
      .custom((text, helpers) => {
        const time = readTime(text, timezone, now)
        const { problem, value } = time.problem ? time : check(time, helpers)
        return problem ? helpers.message(problem) : value
      })

  return Joi.object({
    from: typedTime(({ at, isFuture }) =>
      isFuture ? { problem: t('jump.future') } : { value: at }
    ),
    to: typedTime(({ end }, { state }) =>
      end <= state.ancestors[0].from
        ? { problem: t('custom.backwards') }
        : { value: end }
    )
  })
}
