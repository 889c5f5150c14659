import { shellQuote } from '../bundle.js'

// A package is `{ section: { '.type': type, option: 'value' or ['list'] } }`.
// Sections without a name are not supported.

/** The words of a line, with quotes and backslashes resolved. */
export const splitWords = (line) =>
  (line.match(/(?:'[^']*'|\\.|[^\s'\\])+/g) ?? []).map((word) =>
    word.replace(/'([^']*)'|\\(.)/g, '$1$2')
  )

export function parsePackage(text) {
  const sections = {}
  let section
  for (const line of text.split('\n')) {
    const [keyword, name, value] = splitWords(line)
    if (keyword === 'config') section = sections[value] = { '.type': name }
    if (keyword === 'option') section[name] = value
    if (keyword === 'list') section[name] = [...(section[name] ?? []), value]
  }
  return sections
}

export const optionsOf = (section) =>
  Object.entries(section).filter(([name]) => name !== '.type')

function formatOption([name, value]) {
  const keyword = Array.isArray(value) ? 'list' : 'option'
  return [value].flat().map((one) => `\t${keyword} ${name} ${shellQuote(one)}`)
}

export const formatPackage = (sections) =>
  Object.entries(sections)
    .flatMap(([name, section]) => [
      '',
      `config ${section['.type']} '${name}'`,
      ...optionsOf(section).flatMap(formatOption)
    ])
    .concat('', '')
    .join('\n')
