/** Splits the server's reply into `fields` and `sections`, both by name. */
export function parseReply(text) {
  const lines = text.trimEnd().split('\n')
  if (lines.pop() !== '@end') throw new Error(`Not a whole reply: ${text}`)
  const fields = {}
  const sections = {}
  let section = null
  for (const line of lines) {
    const [name, ...words] = line.split(' ')
    if (line.startsWith('@')) {
      section = sections[name.slice(1)] = { token: words[0], lines: [] }
    } else if (section) section.lines.push(line)
    else fields[name] = words.join(' ')
  }
  return { fields, sections }
}
