// Lines for `uci batch`. Sections and values come from devices and people, and none can add a line.

const NAME = /^\w{1,128}$/
const UNSAFE = /\p{Cc}|\p{Cs}/u
const SPECIAL = /[^ -&(-~]/ // a quote, or anything but printable ASCII

/** Why a configuration cannot be written for a device. The message is shown to people. */
export class RenderError extends Error {}

/** Makes changes to one package, for `batchText`. */
export const changesIn = (config) => (section, options, type) => ({
  config,
  section,
  type,
  options
})

function quoted(value, option) {
  const text = String(value)
  if (!SPECIAL.test(text)) return `'${text}'`
  if (UNSAFE.test(text)) {
    throw new RenderError(`The value of "${option}" holds a control character`)
  }
  return `'${text.replaceAll("'", "'\\''")}'`
}

function optionText(path, option, value) {
  if (value !== null && !Array.isArray(value)) {
    return `set ${path}.${option}=${quoted(value, option)}`
  }
  let text = `delete ${path}.${option}`
  for (const item of value ?? []) {
    text += `\nadd_list ${path}.${option}=${quoted(item, option)}`
  }
  return text
}

/**
 * The lines of one change, as one text. With a `type` it creates the section. An option
 * that is an array replaces a list, null deletes, and undefined is left alone.
 */
export function batchText({ config, section, type, options }) {
  if (!NAME.test(section)) {
    throw new RenderError('A section of its configuration has an unusable name')
  }
  const path = `${config}.${section}`
  const lines = type ? [`set ${path}=${type}`] : []
  for (const option in options) {
    const value = options[option]
    if (value !== undefined) lines.push(optionText(path, option, value))
  }
  return lines.join('\n')
}
