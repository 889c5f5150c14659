// A device's facts are what seldom changes about it, such as its board, radios and interfaces.
// They arrive only when they change, so the driver state keeps what is needed. Never raw text.
import { BANDS } from '#rules/channels.js'
import { parseBoard, parseHardware } from './parse/board.js'
import { parseLeases, parseNeighbours, parseSoleMacs } from './parse/hosts.js'
import { describeLayout, parseInterfaces } from './parse/interfaces.js'
import { parseInstalled, parseTunnels } from './parse/services.js'
import { parseOwnConfig } from './parse/uci.js'
import { parseRadios } from './parse/wireless.js'

export const NO_FACTS = Object.freeze({
  board: null,
  hardware: null,
  radios: null,
  ownConfig: null,
  leases: null,
  neighbours: null,
  soleMacs: null,
  layout: null,
  installed: [],
  tunnels: null
})

// These never all change at once, so a report with all of them has every fact.
const FULL_SET = ['board', 'board-json', 'interfaces']

const GENERATIONS = [
  ['eht', '7'],
  ['he', '6'],
  ['vht', '5'],
  ['ht', '4']
]

export const sectionNamed = (report, wanted) =>
  report.sections.find(({ name }) => name === wanted)

export const sectionsNamed = (report, wanted) =>
  report.sections.filter(({ name }) => name === wanted)

export const hasEveryFact = (report) =>
  FULL_SET.every((name) => sectionNamed(report, name))

const statusesOf = (report) =>
  new Map(sectionsNamed(report, 'bss').map((bss) => [bss.argument, bss.text]))

function readLayout(text, facts) {
  const interfaces = parseInterfaces(text)
  const evidence = {
    earlier: facts.layout,
    servesDhcp: facts.leases?.length > 0
  }
  return interfaces && describeLayout(interfaces, evidence)
}

// In order: the layout looks at the leases.
const READERS = [
  ['board', 'board', parseBoard],
  ['board-json', 'hardware', parseHardware],
  [
    'wireless',
    'radios',
    (text, _, report) => parseRadios(text, statusesOf(report))
  ],
  ['uci', 'ownConfig', parseOwnConfig],
  ['installed', 'installed', parseInstalled],
  ['tunnels', 'tunnels', parseTunnels],
  ['leases', 'leases', parseLeases],
  ['neighbours', 'neighbours', parseNeighbours],
  ['macs', 'soleMacs', parseSoleMacs],
  ['interfaces', 'layout', readLayout]
]

/** The same object if nothing changed. A fact that cannot be read keeps its last value. */
export function updateFacts(facts, report) {
  for (const [sectionName, fact, read] of READERS) {
    const section = sectionNamed(report, sectionName)
    const value = section && read(section.text, facts, report)
    if (value) facts = { ...facts, [fact]: value }
  }
  return facts
}

function wifiAbilities({ hardware, radios, ownConfig }) {
  const known = [...(radios ?? []), ...(ownConfig?.radios ?? [])]
  // A radio that could tune to two bands serves only the one it is set to.
  const usable =
    known.length > 0 ? known.map(({ band }) => band) : hardware?.bands
  const bands = BANDS.filter((band) => usable?.includes(band))
  const standards = known
    .map(({ standard }) => standard)
    .concat(hardware?.standards ?? [])
  const [, wifi = null] =
    GENERATIONS.find(([standard]) => standards.includes(standard)) ?? []
  return { bands, wifi: wifi === '6' && bands.includes('6') ? '6E' : wifi }
}

export function describeIdentity(facts, { hasPoeService }) {
  const { bands, wifi } = wifiAbilities(facts)
  const routing = Boolean(facts.layout?.wan)
  const ssh = facts.installed.includes('dropbear')
  const poe = hasPoeService || Boolean(facts.hardware?.poe)
  return {
    model: facts.board?.model ?? null,
    hostname: facts.board?.hostname ?? null,
    firmware: facts.board?.firmware ?? null,
    type: routing ? 'router' : bands.length > 0 ? 'ap' : 'switch',
    ip: facts.layout?.ip ?? null,
    abilities: { bands, wifi, poe, routing, ssh }
  }
}
