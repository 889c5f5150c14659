import fs from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { shellQuote } from '../bundle.js'
import {
  formatPackage,
  optionsOf,
  parsePackage,
  splitWords
} from './uci-files.js'

const OPTIONS = {
  c: { type: 'string' },
  t: { type: 'string' },
  q: { type: 'boolean' },
  n: { type: 'boolean' },
  X: { type: 'boolean' }
}

class UciError extends Error {}
const notFound = () => new UciError('Entry not found')

function showSection(prefix, section) {
  const quoted = (value) => [value].flat().map(shellQuote).join(' ')
  return [
    `${prefix}=${section['.type']}\n`,
    ...optionsOf(section).map(
      ([name, value]) => `${prefix}.${name}=${quoted(value)}\n`
    )
  ].join('')
}

// Each gets the package's sections and the parts of its argument.
const READS = {
  export: (sections, { config }) =>
    `package ${config}\n${formatPackage(sections)}`,
  show(sections, { config, section }) {
    if (section && !sections[section]) throw notFound()
    return (section ? [section] : Object.keys(sections))
      .map((name) => showSection(`${config}.${name}`, sections[name]))
      .join('')
  },
  get(sections, { section, option = '.type' }) {
    if (!sections[section]?.[option]) throw notFound()
    return `${[sections[section][option]].flat().join(' ')}\n`
  }
}

const WRITES = {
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

function parseTarget(argument) {
  const match = /^([\w-]+)(?:\.(\w+)(?:\.(\w+))?)?(?:=(.*))?$/.exec(argument)
  if (!match) throw new UciError('Parse error')
  const [, config, section, option, value] = match
  return { config, section, option, value }
}

function readPackage(file) {
  if (!fs.existsSync(file)) throw notFound()
  return parsePackage(fs.readFileSync(file, 'utf8'))
}

// Writes to copies go straight to the file, so there is nothing left to commit.
function runOnCopy(folder, [command, argument]) {
  if (command === 'commit') return ''
  const target = parseTarget(argument)
  const file = path.join(folder, target.config)
  const sections = readPackage(file)
  if (READS[command]) return READS[command](sections, target)
  WRITES[command](sections, target)
  fs.writeFileSync(file, formatPackage(sections))
  return ''
}

const CHANGES = '/tmp/.uci/changes.json'

const pendingChanges = (files) =>
  files.exists(CHANGES) ? JSON.parse(files.read(CHANGES)) : []

/** A package as its readers see it: the file, and the changes that wait in RAM. */
export function liveSections(files, config) {
  const sections = readPackage(files.at(`/etc/config/${config}`))
  for (const { command, ...target } of pendingChanges(files)) {
    const applies = !target.option || sections[target.section]
    const isMoot =
      command === 'delete' && !sections[target.section]?.[target.option]
    if (target.config === config && applies && !isMoot)
      WRITES[command](sections, target)
  }
  return sections
}

function runOnDevice(files, [command, argument]) {
  const pending = pendingChanges(files)
  const keep = (changes) => files.write(CHANGES, JSON.stringify(changes))
  if (command === 'commit') {
    for (const { config } of pending) {
      files.write(
        `/etc/config/${config}`,
        formatPackage(liveSections(files, config))
      )
    }
    keep([])
    return ''
  }
  const target = parseTarget(argument)
  const sections = liveSections(files, target.config)
  if (READS[command]) return READS[command](sections, target)
  if (command === 'revert') {
    const isTarget = (change) =>
      ['config', 'section', 'option'].every(
        (part) => change[part] === target[part]
      )
    keep(pending.filter((change) => !isTarget(change)))
  } else {
    WRITES[command](sections, target)
    keep([...pending, { command, ...target }])
  }
  return ''
}

/** The `uci` command. Like the real one, a batch exits 0 whatever fails in it. */
export function uci(files, args, input) {
  const { values, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true
  })
  const isBatch = positionals[0] === 'batch'
  const commands = isBatch
    ? input.split('\n').filter(Boolean).map(splitWords)
    : [positionals]
  const result = { code: 0, stdout: '', stderr: '' }
  for (const words of commands) {
    try {
      result.stdout += values.c
        ? runOnCopy(values.c, words)
        : runOnDevice(files, words)
    } catch (error) {
      if (!(error instanceof UciError)) throw error
      if (!values.q) result.stderr += `uci: ${error.message}\n`
      if (!isBatch) result.code = 1
    }
  }
  return result
}
