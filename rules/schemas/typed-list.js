import Joi from 'joi'

const SEPARATORS = /[\s,;]+/

// The spaces of "8000 - 8010" and "10.0.0.0 / 8" separate nothing.
const wordsOf = (text) =>
  String(text)
    .replace(/\s+/g, ' ')
    .replace(/ ?([-–/]) ?/g, '$1')
    .split(SEPARATORS)
    .filter(Boolean)

/** Lets a problem quote what was typed, which joi would otherwise read as a template. */
export const refuse = (helpers, problem) =>
  helpers.message('{#problem}', { problem })

/**
 * A list that is sent as an array, or typed with commas, spaces or line breaks.
 * `read(word, parent)` returns `{ value }` or `{ problem }`. Repeats are dropped.
 */
export function typedList(read, { most, whenEmpty }) {
  function clean(entries, helpers) {
    const words = entries.flatMap(wordsOf)
    if (words.length === 0) return refuse(helpers, whenEmpty)
    if (words.length > most) {
      return refuse(helpers, `Enter at most ${most}. This is ${words.length}.`)
    }
    const results = words.map((word) => read(word, helpers.state.ancestors[0]))
    const faulty = results.find(({ problem }) => problem)
    if (faulty) return refuse(helpers, faulty.problem)
    return [...new Set(results.map(({ value }) => value))]
  }
  return Joi.array()
    .items(
      Joi.string()
        .allow('')
        .max(most * 100),
      Joi.number()
    )
    .single()
    .custom(clean)
    .required()
}
