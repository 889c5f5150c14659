import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { after, before, describe, test } from 'node:test'
import { Agent, RetryAgent } from 'undici'
import { pendingSetupCode } from '#server/accounts/sign-up-policy.js'
import { httpClient } from '#server/testing/http-client.js'
import { freePort } from '#server/testing/ports.js'
import { findProgram, needsProgram } from '#server/testing/programs.js'
import { PASSWORD, startTestServer } from '#server/testing/server.js'

const MANUAL = new URL('../../../docs/manual/operating.md', import.meta.url)

/** The manual's own example, moved to this test's ports and files. */
function nginxConfiguration({ folder, port, upstream }) {
  const example = /```nginx\n([^`]+)```/.exec(readFileSync(MANUAL, 'utf8'))[1]
  const site = example
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll('/etc/ssl/sitewave', folder)
    .replace('http://127.0.0.1:7080', upstream)
  const scratchPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${folder}/${kind};`
  )
  return `daemon off; master_process off; pid ${folder}/nginx.pid; events {}
    http { access_log off; ${scratchPaths.join(' ')} ${site} }`
}

describe("behind the manual's nginx example", needsProgram('nginx'), () => {
  let server, nginx, dispatcher, publicUrl, visitor
  before(async () => {
    const port = await freePort()
    publicUrl = `https://127.0.0.1:${port}`
    server = await startTestServer({ publicUrl })
    const { authority, settings } = server.services
    const folder = settings.dataDir
    const { cert, key } = await authority.issue(['127.0.0.1'])
    const file = path.join(folder, 'nginx.conf')
    writeFileSync(path.join(folder, 'fullchain.pem'), cert)
    writeFileSync(path.join(folder, 'privkey.pem'), key)
    writeFileSync(
      file,
      nginxConfiguration({ folder, port, upstream: server.url })
    )
    nginx = spawn(findProgram('nginx'), ['-e', 'stderr', '-c', file], {
      stdio: 'inherit'
    })

    dispatcher = new Agent({ connect: { ca: authority.certificate } })
    const patient = new RetryAgent(dispatcher, {
      minTimeout: 50,
      maxRetries: 10
    })
    await httpClient(publicUrl, { dispatcher: patient }).get('/server')
    visitor = httpClient(publicUrl, { dispatcher })
  })
  after(async () => {
    await dispatcher.close()
    nginx.kill()
    await once(nginx, 'close')
    await server.close()
  })

  test('sign-up is guarded, the cookie is Secure, and links name the public address', async () => {
    const person = {
      name: 'Owner',
      email: 'owner@example.com',
      password: PASSWORD,
      cookie: true
    }
    assert.equal(
      (await visitor.request('POST', '/auth/signup', person)).status,
      422
    )

    const setupCode = await pendingSetupCode(server.services)
    const { headers, body } = await visitor.request('POST', '/auth/signup', {
      ...person,
      setupCode
    })
    assert.match(headers.get('set-cookie'), /^__Host-.*; Secure/)
    assert.equal((await visitor.get('/server')).signUp, 'invite')

    const cookie = headers.get('set-cookie').split(';')[0]
    const browser = httpClient(publicUrl, {
      dispatcher,
      headers: { cookie, 'x-sitewave-client': 'web' }
    })
    const invite = await browser.post(
      `/accounts/${body.user.accounts[0].id}/invites`,
      { role: 'owner' }
    )
    assert.ok(invite.url.startsWith(`${publicUrl}/app/invite#`))
    const { url, needsAuthority } = await browser.get('/server/connect')
    assert.deepEqual([url, needsAuthority], [publicUrl, false])
  })
})
