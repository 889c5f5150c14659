// The parts of a configuration, as docs/agent-protocol.md gives them.
import { digest } from '../names.js'
import { batchLines, RenderError } from './batch.js'

const ONE_LINE = /^[^@\p{Cc}]\P{Cc}*$/u

const fileLine = ({ file, sha256, service }) => `${file} ${sha256} ${service}`

function keyLines(entries) {
  const keys = entries.flatMap(({ authorizedKey }) => authorizedKey ?? [])
  if (keys.every((key) => ONE_LINE.test(key))) return keys
  throw new RenderError('An SSH key is not a single line')
}

/** `parts` as `{ heading, lines }`, without the empty ones, and the `files` that they name. */
export function partsOf(entries) {
  const having = (field) => entries.filter((entry) => entry[field])
  const files = having('file').map((entry) => ({
    ...entry,
    sha256: entry.sha256 ?? digest(entry.text)
  }))
  const parts = [
    { heading: 'uci', lines: batchLines(having('config')) },
    { heading: 'files', lines: files.map(fileLine) },
    {
      heading: 'downtime',
      lines: having('downtime').flatMap(({ downtime }) => downtime)
    },
    { heading: 'keys', lines: keyLines(having('authorizedKey')) }
  ]
  return { parts: parts.filter(({ lines }) => lines.length > 0), files }
}
