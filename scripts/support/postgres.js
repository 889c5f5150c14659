import { execFileSync } from 'node:child_process'
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { freePort } from '#server/testing/ports.js'
import { findProgram } from '#server/testing/programs.js'
import { run } from './run.js'

// PostgreSQL refuses to run as root.
function serverUser() {
  if (process.getuid() !== 0) return {}
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']))
  return { uid: idOf('-u'), gid: idOf('-g') }
}

/** A throw-away PostgreSQL on loopback. `stop` is as sudden as a crash. */
export async function startPostgres() {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'sitewave-postgres-'))
  const user = serverUser()
  if (user.uid) chownSync(folder, user.uid, user.gid)
  const options = {
    ...user,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit']
  }
  const port = await freePort()
  const serverFlags = `-h 127.0.0.1 -p ${port} -k ${folder} -F -N 400`

  run(
    findProgram('initdb'),
    [
      '-D',
      'data',
      '-U',
      'postgres',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-locale'
    ],
    options
  )
  const control = (...args) =>
    run(findProgram('pg_ctl'), [...args, '-D', 'data'], options)
  const start = () => control('start', '-l', 'log', '-o', serverFlags)
  const stop = () => control('stop', '-m', 'immediate')
  start()
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    close() {
      if (existsSync(path.join(folder, 'data', 'postmaster.pid'))) stop()
      rmSync(folder, { recursive: true })
    }
  }
}
