const WEEK_MINUTES = 7 * 1440
// Unix time began on a Thursday.
const EPOCH_MINUTE = 4 * 1440

/** Reads `@downtime`. Returns a function that lists the sections and MACs that are off at a time. */
export function readDowntime(lines = []) {
  const rows = lines.map((line) => line.split(' '))
  const offsets = rows.filter(([kind]) => kind === 'offset')
  const subjects = rows
    .filter(([kind]) => kind !== 'offset')
    .map(([kind, name, ...ranges]) => ({
      kind,
      name,
      ranges: ranges.map((range) => range.split('-').map(Number))
    }))

  return (time) => {
    const seconds = time / 1000
    const offset = offsets.findLast(([, from]) => seconds >= from)?.[2]
    const minute =
      (Math.floor((seconds + Number(offset)) / 60) + EPOCH_MINUTE) %
      WEEK_MINUTES
    const off = subjects.filter(({ ranges }) =>
      ranges.some(([from, to]) => minute >= from && minute < to)
    )
    const named = (wanted) =>
      off.filter(({ kind }) => kind === wanted).map(({ name }) => name)
    return { sections: named('network'), macs: named('client') }
  }
}
