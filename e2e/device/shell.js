import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { SECOND } from '#rules/time.js'

const LIMIT_S = 90

/** Runs scripts through a `command` that takes one as its last argument, as ssh does. */
export function remoteShell(command, name) {
  /** Resolves with `{ code, output, errors }`, whatever the exit code. */
  async function attempt(script, { input = '', withinS = LIMIT_S } = {}) {
    // In a group of its own, which Ctrl-C does not reach.
    const child = spawn('sh', ['-c', `${command} "$1"`, 'sh', script], {
      detached: true
    })
    const result = { output: '', errors: '' }
    child.stdout.setEncoding('utf8').on('data', (s) => (result.output += s))
    child.stderr.setEncoding('utf8').on('data', (s) => (result.errors += s))
    // A command that ends without reading says why through its exit code.
    child.stdin.on('error', () => {}).end(input)
    const signal = AbortSignal.timeout(withinS * SECOND)
    try {
      const [code] = await once(child, 'close', { signal })
      return { ...result, code }
    } catch (error) {
      if (!signal.aborted) throw error
      if (child.exitCode === null) process.kill(-child.pid, 'SIGKILL')
      throw new Error(`The ${name} did not answer within ${withinS} s`, {
        cause: error
      })
    }
  }

  /** Expects success, and resolves with what it printed. */
  async function run(script, options) {
    const { code, output, errors } = await attempt(script, options)
    if (code === 0) return output.trim()
    const [firstLine] = script.trim().split('\n')
    throw new Error(
      `On the ${name}, "${firstLine.slice(0, 60)}" ended with ${code}: ${(errors || output).trim()}`
    )
  }

  const succeeds = async (script) => (await attempt(script)).code === 0

  async function expectRoot() {
    const { code, output, errors } = await attempt('id -u', { withinS: 20 })
    if (code !== 0) {
      throw new Error(
        `The ${name} does not answer to "${command}", which must not ask for a password: ${errors.trim()}`
      )
    }
    if (output.trim() !== '0') {
      throw new Error(`"${command}" must reach the ${name} as root`)
    }
  }

  /** Those of `programs` that are installed. */
  async function installed(programs) {
    const found = await run(
      `for p in ${programs.join(' ')}; do ! command -v $p >/dev/null || echo $p; done`
    )
    return found.split('\n').filter(Boolean)
  }

  return { attempt, run, succeeds, expectRoot, installed }
}
