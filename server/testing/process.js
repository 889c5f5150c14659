import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { freePort } from './ports.js'

export const CLI = fileURLToPath(new URL('../cli.js', import.meta.url))

/** Settings that keep a server on loopback, on ports of its own. */
export const ON_LOOPBACK = {
  PORT: '0',
  TLS_HOST: '127.0.0.1',
  TLS_PORT: '0',
  SSH_PORT: '0'
}

/**
 * Starts `sitewave serve` as a process of its own and waits until it is ready.
 * Rejects with what it printed if it exits first.
 */
export async function serveInProcess(env, command = [process.execPath, CLI]) {
  // A test may start it again on the same ones.
  const ports = { PORT: await freePort(), TLS_PORT: await freePort() }
  const child = spawn(command[0], command.slice(1), {
    env: { PATH: process.env.PATH, ...ON_LOOPBACK, ...ports, ...env }
  })
  const exited = once(child, 'close')
  let output = ''
  await new Promise((ready, fail) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text
        if (output.includes('Sitewave is at ')) ready()
      })
    }
    exited.then(([code]) => fail(new Error(`Exit ${code}: ${output}`)), fail)
  })
  return {
    pid: child.pid,
    url: /Sitewave is at (\S+)/.exec(output)[1],
    deviceUrl: /Devices call (\S+)/.exec(output)[1],
    output: () => output,
    /** Resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      const [code] = await exited
      return code
    }
  }
}

/** Runs a command such as `sitewave status` to its end. */
export async function runCommand(args, env) {
  const child = spawn(process.execPath, [CLI, ...args], {
    env: { PATH: process.env.PATH, ...ON_LOOPBACK, ...env }
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text))
  }
  const [code] = await once(child, 'close')
  return { code, output }
}
