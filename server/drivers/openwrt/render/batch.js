// Lines for `uci batch`. Every name and value passes through here, so none can add a line.

const NAME = /^\w{1,128}$/
const UNSAFE = /\p{Cc}|\p{Cs}/u

/** Why a configuration cannot be written for a device. The message is shown to people. */
export class RenderError extends Error {}

function checkedName(name) {
  if (NAME.test(name)) return name
  throw new RenderError('A section of its configuration has an unusable name')
}

function quoted(value, option) {
  const text = String(value)
  if (UNSAFE.test(text)) {
    throw new RenderError(`The value of "${option}" holds a control character`)
  }
  return `'${text.replaceAll("'", "'\\''")}'`
}

function addOption(lines, sectionPath, option, value) {
  const path = `${sectionPath}.${checkedName(option)}`
  if (value !== null && !Array.isArray(value)) {
    lines.push(`set ${path}=${quoted(value, option)}`)
    return
  }
  lines.push(`delete ${path}`)
  for (const item of value ?? [])
    lines.push(`add_list ${path}=${quoted(item, option)}`)
}

/**
 * Each change is `{ config, section, type, options }`. With a `type` it creates the section.
 * An option that is an array replaces a list, null deletes, and undefined is left alone.
 */
export function batchLines(changes) {
  const lines = []
  for (const { config, section, type, options } of changes) {
    const path = `${checkedName(config)}.${checkedName(section)}`
    if (type) lines.push(`set ${path}=${type}`)
    for (const [option, value] of Object.entries(options)) {
      if (value !== undefined) addOption(lines, path, option, value)
    }
  }
  return lines
}
