// The `uci` command on a test device's files. The simulator has UCI's rules.
import fs from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import {
  formatPackage,
  notFound,
  parsePackage,
  parseTarget,
  READS,
  splitWords,
  UciError,
  WRITES
} from '../../simulator/openwrt/uci.js'

const OPTIONS = {
  c: { type: 'string' },
  t: { type: 'string' },
  q: { type: 'boolean' },
  n: { type: 'boolean' },
  X: { type: 'boolean' }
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
