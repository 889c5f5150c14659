// OpenWrt's UCI, for the simulator and for the agent's test device. A package is
// { section: { '.type': type, option: 'value' or ['list'] } }, and every section has a name.

export class UciError extends Error {}
export const notFound = () => new UciError('Entry not found')

const quote = (value) => `'${String(value).replaceAll("'", "'\\''")}'`

/** The words of a line, with quotes and backslashes resolved. */
export const splitWords = (line) =>
  (line.match(/(?:'[^']*'|\\.|[^\s'\\])+/g) ?? []).map((word) =>
    word.replace(/'([^']*)'|\\(.)/g, '$1$2')
  )

/** Reads `package.section.option=value`, or as much of it as is there. */
export function parseTarget(argument) {
  const match = /^([\w-]+)(?:\.(\w+)(?:\.(\w+))?)?(?:=(.*))?$/s.exec(argument)
  if (!match) throw new UciError('Parse error')
  const [, config, section, option, value] = match
  return { config, section, option, value }
}

export const optionsOf = (section) =>
  Object.entries(section).filter(([name]) => name !== '.type')

/** `[name, options]` of the sections of some types in a package. */
export const sectionsOf = (sections = {}, ...types) =>
  Object.entries(sections).filter(([, options]) =>
    types.includes(options['.type'])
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

function formatOption([name, value]) {
  const keyword = Array.isArray(value) ? 'list' : 'option'
  return [value].flat().map((one) => `\t${keyword} ${name} ${quote(one)}`)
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

/** The lines that `uci show` prints for a section, whose `path` is `package.section`. */
export const showSection = (path, section) => [
  `${path}=${section['.type']}`,
  ...optionsOf(section).map(
    ([name, value]) => `${path}.${name}=${[value].flat().map(quote).join(' ')}`
  )
]

// Each command gets a package's sections and its target.
export const READS = {
  export: (sections, { config }) =>
    `package ${config}\n${formatPackage(sections)}`,
  show(sections, { config, section }) {
    if (section && !sections[section]) throw notFound()
    return (section ? [section] : Object.keys(sections))
      .flatMap((name) => showSection(`${config}.${name}`, sections[name]))
      .map((line) => `${line}\n`)
      .join('')
  },
  get(sections, { section, option = '.type' }) {
    if (!sections[section]?.[option]) throw notFound()
    return `${[sections[section][option]].flat().join(' ')}\n`
  }
}

export const WRITES = {
  set(sections, { section, option, value }) {
    if (!option) sections[section] = { ...sections[section], '.type': value }
    else if (!sections[section]) throw new UciError('Invalid argument')
    else if (value === '') delete sections[section][option]
    else sections[section][option] = value
  },
  add_list(sections, { section, option, value }) {
    if (!sections[section]) throw new UciError('Invalid argument')
    sections[section][option] = [sections[section][option] ?? [], value].flat()
  },
  del_list(sections, { section, option, value }) {
    const list = sections[section]?.[option]
    if (list) sections[section][option] = list.filter((one) => one !== value)
  },
  delete(sections, { section, option }) {
    if (!sections[section]?.[option ?? '.type']) throw notFound()
    if (option) delete sections[section][option]
    else delete sections[section]
  }
}
