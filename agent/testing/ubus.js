import { parseArgs } from 'node:util'
import { formatJson } from './ubus-format.js'

const NOT_FOUND = { code: 4, stderr: 'Command failed: Not found\n' }

/** The `ubus` command, over `{ object: { method } }`. */
export function ubus(objects, args) {
  const [command, name, method, message = '{}'] = parseArgs({
    args,
    options: { t: { type: 'string' } },
    allowPositionals: true
  }).positionals

  if (command === 'list') {
    const prefix = name.replace(/\*$/, '')
    const names = Object.keys(objects).filter((one) => one.startsWith(prefix))
    if (names.length === 0) return NOT_FOUND
    return { stdout: `${names.sort().join('\n')}\n` }
  }
  if (!objects[name]?.[method]) return NOT_FOUND
  const answer = objects[name][method](JSON.parse(message))
  return { stdout: answer ? formatJson(answer) : '' }
}
