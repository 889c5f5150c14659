import { cleanText } from '#server/drivers/values.js'

const MOST_LINES = 4096

const linesOf = (text) => text.split('\n', MOST_LINES).filter(Boolean)

/** `@installed` */
export const parseInstalled = (text) =>
  text === null
    ? null
    : linesOf(text)
        .slice(0, 16)
        .map((line) => cleanText(line))

/** `@tunnels` */
export function parseTunnels(text) {
  if (text === null) return null
  return linesOf(text).map((line) => {
    const [name, state] = line.split(' ')
    return { name: cleanText(name, 128), state: cleanText(state) }
  })
}
