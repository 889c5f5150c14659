/** Splits the server's reply into `fields`, by name, and `sections`: `{ name, argument, lines }`. */
export function parseReply(text) {
  const lines = text.trimEnd().split('\n')
  if (lines.pop() !== '@end') throw new Error(`Not a whole reply: ${text}`)
  const fields = {}
  const sections = []
  for (const line of lines) {
    const [name, ...words] = line.split(' ')
    if (line.startsWith('@')) {
      sections.push({ name: name.slice(1), argument: words[0], lines: [] })
    } else if (sections.length > 0) sections.at(-1).lines.push(line)
    else fields[name] = words.join(' ')
  }
  return { fields, sections }
}

/** The lines of one kind of part, from all features. */
export const linesOf = (sections, wanted) =>
  sections.filter(({ name }) => name === wanted).flatMap(({ lines }) => lines)
