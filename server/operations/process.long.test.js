import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync, writeFileSync } from 'node:fs'
import http from 'node:http'
import path from 'node:path'
import { test } from 'node:test'
import { emptyPlace, scratchFolder } from '#server/testing/place.js'
import { CLI, runCommand, serveInProcess } from '#server/testing/process.js'
import { needsProgram } from '#server/testing/programs.js'
import { until } from '#server/testing/until.js'
import { createLoad, restartableServer } from './testing/load.js'

test('a second server on one SQLite file, or on a taken port, is refused by name', async (t) => {
  const { env } = await emptyPlace(t, { sqlite: true })
  const server = await restartableServer(t, env)
  await assert.rejects(serveInProcess(env), {
    message: new RegExp(
      `^Exit 1: Another Sitewave process is using ${env.DATA_DIR}/sitewave.db`
    )
  })
  const other = await emptyPlace(t, { sqlite: true })
  for (const [setting, url] of [
    ['PORT', server.url],
    ['TLS_PORT', server.deviceUrl]
  ]) {
    const { port } = new URL(url)
    await assert.rejects(
      serveInProcess({ ...other.env, [setting]: port }),
      new RegExp(`:${port}: it is already in use.* with ${setting}`)
    )
  }
})

test('commands work beside a busy server, and fail none of its requests', async (t) => {
  const { env } = await emptyPlace(t)
  const server = await restartableServer(t, env)
  const load = await createLoad(server)
  const { email } = await server.signUp()
  const file = path.join(scratchFolder(t), 'backup.age')
  const withPassphrase = { ...env, BACKUP_PASSPHRASE: 'seven sleepy routers' }

  let results
  const commands = [['pair'], ['reset-password', email], ['backup', file]]
  Promise.all(commands.map((args) => runCommand(args, withPassphrase))).then(
    (all) => (results = all)
  )
  await until(async () => {
    assert.equal((await load.write()).status, 201)
    assert.ok((await load.devices[0].send()).ack)
    return results
  })
  for (const { code, output } of results) assert.equal(code, 0, output)
})

test('SIGTERM lets a request that has begun finish, and takes no new one', async (t) => {
  const server = await restartableServer(t, (await emptyPlace(t)).env)
  const owner = await server.signUp()
  const request = http.request(`${server.url}/sites`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      expect: '100-continue'
    }
  })
  await once(request, 'continue')
  const stopped = server.stop()
  await until(() =>
    server.anonymous.get('/health').then(
      () => false,
      () => true
    )
  )

  request.end(JSON.stringify({ name: 'Late', timezone: 'UTC', country: 'DE' }))
  const [response] = await once(request, 'response')
  assert.equal(response.resume().statusCode, 201)
  assert.equal(await stopped, 0)
  await server.start()
  assert.equal((await server.as(owner).get('/sites')).items[0].name, 'Late')
})

test('--help names every command', async () => {
  const { code, output } = await runCommand(['--help'])
  assert.equal(code, 0)
  for (const name of [
    'serve',
    'pair',
    'reset-password',
    'backup',
    'restore',
    'status'
  ]) {
    assert.match(output, new RegExp(`^  ${name} `, 'm'))
  }
})

test(
  'systemd finds no fault in the unit',
  needsProgram('systemd-analyze'),
  (t) => {
    const unit = readFileSync(
      new URL('sitewave.service', import.meta.url),
      'utf8'
    )
    const file = path.join(scratchFolder(t), 'sitewave.service')
    // It insists that the program is installed.
    writeFileSync(
      file,
      unit.replace('ExecStart=sitewave', `ExecStart=${process.execPath} ${CLI}`)
    )
    const verify = ['-c', 'systemd-analyze verify "$0" 2>&1', file]
    assert.equal(execFileSync('sh', verify, { encoding: 'utf8' }), '')
  }
)
