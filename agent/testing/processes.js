import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { BUSYBOX } from './folder.js'
import { SEPARATOR } from './stand-ins.js'

/** Returns whether there was such a process. Signal 0 only asks. */
export function signal(pid, name) {
  try {
    return process.kill(pid, name)
  } catch {
    return false
  }
}

/** The device's processes. Each command leads a group, so that it can be ended whole. */
export function createProcesses(files, env) {
  const groups = new Map()

  function start([command, ...args], standInPort) {
    const group = randomUUID()
    const child = spawn(command, args, {
      cwd: files.root,
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...env,
        PATH: files.at('/bin'),
        TMPDIR: files.at('/tmp'),
        SITEWAVE_ROOT: files.root,
        STAND_IN_PORT: standInPort,
        GROUP: group,
        SEPARATOR,
        BUSYBOX
      }
    })
    const result = { stdout: '', stderr: '' }
    child.stdout.on('data', (chunk) => (result.stdout += chunk))
    child.stderr.on('data', (chunk) => (result.stderr += chunk))
    child.on('exit', () => signal(-child.pid, 'SIGKILL'))
    const ended = once(child, 'close').then(([code]) => {
      groups.delete(group)
      return { ...result, code }
    })
    const started = { child, ended, end: () => signal(-child.pid, 'SIGKILL') }
    groups.set(group, started)
    return started
  }

  return {
    start,
    groups: () => [...groups.keys()],
    async endAll() {
      const all = [...groups.values()]
      all.forEach(({ end }) => end())
      await Promise.all(all.map(({ ended }) => ended))
    }
  }
}
