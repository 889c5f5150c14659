import { greatest } from 'd3-array'

// Outlines around (0, 0), 12 across. Each meaning has a shape as well as a colour.
const DISC = 'M-6 0a6 6 0 1 0 12 0a6 6 0 1 0-12 0Z'
const SHAPES = {
  up: 'M0-5.5L6 5H-6Z',
  hollowDown: 'M0 5.5L6-5H-6ZM0 2L3-3.2H-3Z',
  down: 'M0 5.5L6-5H-6Z',
  diamond: 'M0-6L6 0L0 6L-6 0Z',
  cross:
    'M-3.5-5.5L0-2L3.5-5.5L5.5-3.5L2 0L5.5 3.5L3.5 5.5L0 2L-3.5 5.5L-5.5 3.5L-2 0L-5.5-3.5Z',
  noEntry: `${DISC}M-4-1.2h8v2.4h-8Z`,
  ring: `${DISC}M-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0Z`,
  half: `${DISC}M0-4a4 4 0 0 1 0 8Z`,
  moon: 'M-1-6A6 6 0 1 0 6 1.5A5.2 5.2 0 0 1-1-6Z',
  dot: 'M-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0Z',
  bolt: 'M2-6.5L-5 1.5H-1L-2 6.5L5-1.5H1Z',
  plus: 'M-1.5-5.5h3v4h4v3h-4v4h-3v-4h-4v-3h4Z',
  square: 'M-5-5h10v10h-10Z',
  frame: 'M-5-5h10v10h-10ZM-2.8-2.8h5.6v5.6h-5.6Z'
}

/** Our own type for a disconnect that the client chose, which must not look like a fault. */
export const LEFT = 'left'

export const typeOf = ({ type, cause }) =>
  type === 'disconnect' && cause?.code === 'leftNormally' ? LEFT : type

// Weightiest first: a cluster takes the look of the first type that it holds.
const TYPES = [
  ['wanDown', 'noEntry', 'error', 'problems'],
  ['offline', 'down', 'error', 'problems'],
  ['radioDown', 'noEntry', 'error', 'problems'],
  ['blocked', 'noEntry', 'error', 'changes'],
  ['restart', 'bolt', 'warning', 'problems'],
  ['scheduledOff', 'moon', 'neutral', 'changes'],
  ['disconnect', 'down', 'error', 'problems'],
  ['failedJoin', 'cross', 'warning', 'problems'],
  ['wanDegraded', 'half', 'warning', 'problems'],
  ['deploy', 'square', 'info', 'changes'],
  ['change', 'frame', 'info', 'changes'],
  [LEFT, 'hollowDown', 'neutral'],
  ['roam', 'diamond', 'info', 'roams'],
  ['channel', 'diamond', 'neutral', 'changes'],
  ['link', 'plus', 'neutral', 'connections'],
  ['unblocked', 'ring', 'success', 'changes'],
  ['scheduledOn', 'dot', 'success', 'changes'],
  ['wanUp', 'ring', 'success', 'connections'],
  ['radioUp', 'ring', 'success', 'connections'],
  ['online', 'up', 'success', 'connections'],
  ['connect', 'up', 'success', 'connections']
].map(([type, shape, tone, group], index, all) => ({
  type,
  shape: SHAPES[shape],
  tone,
  group,
  weight: all.length - index
}))

const byType = new Map(TYPES.map((look) => [look.type, look]))

// A phone's app may be older than its server.
const UNFAMILIAR = { shape: SHAPES.dot, tone: 'neutral', weight: 0 }

export const lookOf = (type) => byType.get(type) ?? UNFAMILIAR

const typesWhere = (matches) => TYPES.filter(matches).map(({ type }) => type)
const inGroup = (name) => typesWhere(({ group }) => group === name)
const COMINGS_AND_GOINGS = ['connect', 'disconnect', 'roam', 'failedJoin']

/** The event list's filters, each with the types that it lets through. */
export const FILTERS = {
  network: typesWhere(
    ({ type, group }) => group && !COMINGS_AND_GOINGS.includes(type)
  ),
  all: undefined,
  problems: inGroup('problems'),
  connections: inGroup('connections'),
  roams: inGroup('roams'),
  changes: inGroup('changes')
}

export const leadingType = (mark) =>
  greatest(Object.keys(mark.types), (type) => lookOf(type).weight)

export const weightOf = (mark) => lookOf(leadingType(mark)).weight
