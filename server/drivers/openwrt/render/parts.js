// The parts of a configuration, as docs/maintainers/agent-protocol.md gives them.
import { digest } from '../names.js'
import { batchText, RenderError } from './batch.js'

const ONE_LINE = /^[^@\p{Cc}]\P{Cc}*$/u

const fileLine = ({ file, sha256, service }) => `${file} ${sha256} ${service}`

function keyLine({ authorizedKey }) {
  if (ONE_LINE.test(authorizedKey)) return authorizedKey
  throw new RenderError('An SSH key is not a single line')
}

/** `parts` as `{ heading, text }`, without the empty ones, and the `files` that they name. */
export function partsOf(entries) {
  const having = (field) => entries.filter((entry) => entry[field])
  const files = having('file').map((entry) => ({
    ...entry,
    sha256: entry.sha256 ?? digest(entry.text)
  }))
  const parts = Object.entries({
    uci: having('config').map(batchText),
    files: files.filter(({ listOf }) => !listOf).map(fileLine),
    lists: files.filter(({ listOf }) => listOf).map(fileLine),
    downtime: having('downtime').flatMap(({ downtime }) => downtime),
    keys: having('authorizedKey').map(keyLine)
  })
    .filter(([, lines]) => lines.length > 0)
    .map(([heading, lines]) => ({ heading, text: lines.join('\n') }))
  return { parts, files }
}
