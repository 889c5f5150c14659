// The `ucode` command. No package of Debian has it, so the agent's real programs, which keep
// to what is also JavaScript, run in Node with ucode's functions and modules played here.
import fs from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import vm from 'node:vm'
import { PURE_FUNCTIONS } from './language.js'
import { createModules, fromBytes } from './modules.js'

class Exit extends Error {
  constructor(code) {
    super('exit')
    this.code = code
  }
}

function start(file, ARGV, device, process) {
  const modules = createModules(device, process)
  const print = (text) => (process.output += text ?? '')
  const globals = {
    ...PURE_FUNCTIONS,
    ARGV,
    print,
    printf: (...values) => print(PURE_FUNCTIONS.sprintf(...values)),
    time: () => Math.floor(device.clock() / 1000),
    exit(code) {
      throw new Exit(code)
    },
    require: (name) =>
      (modules[name] ??= run(path.join(path.dirname(file), `${name}.uc`)))
  }
  const run = (filename) =>
    vm.compileFunction(
      // The loop cannot block here, so it is handed what follows it.
      fs
        .readFileSync(filename, 'latin1')
        .replace(/^uloop\.run\(\);(.*)/ms, 'uloop.run(() => {$1})'),
      Object.keys(globals),
      {
        filename
      }
    )(...Object.values(globals))
  run(file)
}

/** `device` has `ubusObjects()`, `clock()`, `time` and the emitter `radio`. */
export function createUcode(device) {
  const running = new Set()
  let restarting = false

  function ucode(args) {
    const [file, ...ARGV] = parseArgs({
      args,
      options: { L: { type: 'string' } },
      allowPositionals: true
    }).positionals

    return new Promise((resolve) => {
      const stop = new AbortController()
      const process = {
        output: '',
        signal: stop.signal,
        end(code, stderr) {
          stop.abort()
          running.delete(process)
          resolve({ code, stderr, stdout: fromBytes(process.output) })
        },
        loop(rest) {
          restarting = false
          running.add(process)
          process.endLoop = () => {
            running.delete(process)
            process.guard(rest)
          }
        },
        /** Runs a part of the program, unless that has ended. */
        guard(work) {
          if (stop.signal.aborted) return
          try {
            work()
          } catch (error) {
            // On 23.05, exit() within the loop crashes too.
            const isClean = error instanceof Exit && !running.has(process)
            if (!isClean) return process.end(254, error.stack)
            restarting = error.code === 0
            process.end(error.code)
          }
        }
      }
      process.guard(() => {
        start(file, ARGV, device, process)
        if (!running.has(process)) process.end(0)
      })
    })
  }

  return {
    ucode,
    /** While the shell starts a listener again, no time should pass. */
    isRestarting: () => restarting,
    powerOff() {
      restarting = false
      for (const process of running) process.end(1)
    }
  }
}
