// Comparing a device's settings at two times.

const SECRET = /((?:option|list) \S*(?:key|pass|secret|psk)\S*) .*/

/** Each line of `uci export` with its place, so that a section's options may come in any order. */
export function settingsIn(exported) {
  const counts = new Map()
  const nth = (key) => counts.set(key, (counts.get(key) ?? 0) + 1).get(key)
  let file, section
  return exported
    .split('\n')
    .filter(Boolean)
    .map((line) => {
      const [word, name] = line.trim().split(' ')
      if (word === 'package') file = section = name
      if (word === 'config') section = `${file}, section ${nth(file)}`
      const item = word === 'list' ? `, item ${nth(`${section} ${name}`)}` : ''
      return `${section}${item}: ${line.trim()}`
    })
}

/** What is gone and what is new, without the owner's passwords. */
export function differences(before, after) {
  const only = (some, others, sign) =>
    some
      .filter((line) => !others.includes(line))
      .map((line) => `${sign} ${line.replace(SECRET, '$1 …')}`)
  return [...only(before, after, '-'), ...only(after, before, '+')]
}
