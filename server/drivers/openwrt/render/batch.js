// Lines for `uci batch`. Every name and value passes through here, so none can add a line.

const NAME = /^\w{1,128}$/
const UNSAFE = /\p{Cc}|\p{Cs}/u

/** Why a configuration cannot be written for a device. The message is shown to people. */
export class RenderError extends Error {}

function pathOf(...names) {
  if (names.every((name) => NAME.test(name))) return names.join('.')
  throw new RenderError('A section of its configuration has an unusable name')
}

function quoted(value, option) {
  const text = String(value)
  if (UNSAFE.test(text)) {
    throw new RenderError(`The value of "${option}" holds a control character`)
  }
  return `'${text.replaceAll("'", "'\\''")}'`
}

function optionLines(config, section, [option, value]) {
  const path = pathOf(config, section, option)
  if (value === null) return [`delete ${path}`]
  if (!Array.isArray(value)) return [`set ${path}=${quoted(value, option)}`]
  return [
    `delete ${path}`,
    ...value.map((item) => `add_list ${path}=${quoted(item, option)}`)
  ]
}

/**
 * Each change is `{ config, section, type, options }`. With a `type` it creates the section.
 * An option that is an array replaces a list, null deletes, and undefined is left alone.
 */
export function batchLines(changes) {
  return changes.flatMap(({ config, section, type, options }) => [
    ...(type ? [`set ${pathOf(config, section)}=${type}`] : []),
    ...Object.entries(options)
      .filter(([, value]) => value !== undefined)
      .flatMap((option) => optionLines(config, section, option))
  ])
}
