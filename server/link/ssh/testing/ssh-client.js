// OpenSSH's own programs, kept away from the user's configuration, keys and agent.
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

export const keygen = (args, input) =>
  execFileSync('ssh-keygen', args, { input, encoding: 'utf8' })

/** What `ssh-keygen -l` says of a key's line. */
export function describeKey(line) {
  const listed = keygen(['-l', '-f', '-'], line)
  const [, bits, fingerprint, type] = /^(\d+) (\S+) .*\((\S+)\)$/m.exec(listed)
  return { bits: Number(bits), fingerprint, type }
}

export function sshHome(t) {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'sitewave-ssh-'))
  t.after(() => rmSync(folder, { recursive: true, force: true }))
  const knownHosts = path.join(folder, 'known_hosts')
  let count = 0

  function newKey(...type) {
    const file = path.join(folder, `key${(count += 1)}`)
    const options = type.length > 0 ? type : ['-t', 'ed25519']
    keygen(['-q', '-N', '', '-C', 'admin@laptop', '-f', file, ...options])
    return { file, line: readFileSync(`${file}.pub`, 'utf8') }
  }

  /** Starts `ssh`. `key` has a `file`, or the socket of an `agent`. */
  function open(port, key, { flags = [], command = [] } = {}) {
    const options = [
      'BatchMode=yes',
      'LogLevel=ERROR',
      'StrictHostKeyChecking=accept-new',
      `UserKnownHostsFile=${knownHosts}`,
      `IdentityAgent=${key.agent ?? 'none'}`,
      `IdentityFile=${key.file ?? 'none'}`
    ].flatMap((option) => ['-o', option])
    const child = spawn('ssh', [
      ...['-F', 'none', '-p', port, ...options, ...flags],
      ...['admin@127.0.0.1', ...command]
    ])
    t.after(() => child.kill())
    let output = ''
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text
        child.emit('output')
      })
    }
    child.stdin.on('error', () => {})
    const ended = once(child, 'close').then(([status]) => ({ status, output }))
    return {
      ended,
      input: child.stdin,
      async shows(pattern) {
        while (!pattern.test(output)) {
          const result = await Promise.race([once(child, 'output'), ended])
          if ('status' in result) throw new Error(`ssh ended: ${output}`)
        }
      }
    }
  }

  function run(port, key, command, flags) {
    const session = open(port, key, {
      flags,
      command: command ? [command] : []
    })
    session.input.end()
    return session.ended
  }

  return { folder, knownHosts, newKey, open, run }
}
