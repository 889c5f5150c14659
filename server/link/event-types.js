// The `type` of an event in a message, and the two columns that it is stored as.

// Stored with no type, so that no list shows them.
const UNLISTED = {
  joined: 'repeatedJoin',
  left: 'supersededLeave',
  wan: 'wanObserved',
  note: 'reload'
}

const KINDS = {
  connect: 'joined',
  roam: 'joined',
  disconnect: 'left',
  failedJoin: 'refused',
  wanUp: 'wan',
  wanDegraded: 'wan',
  wanDown: 'wan'
}

export const typeOfEvent = ({ kind, type }) => type ?? UNLISTED[kind]

export function columnsOfType(type) {
  const unlisted = Object.keys(UNLISTED).find((kind) => UNLISTED[kind] === type)
  if (unlisted) return { kind: unlisted, type: null }
  return { kind: KINDS[type] ?? 'note', type }
}
