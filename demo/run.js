// `npm run demo`: the real server in a throw-away folder, with simulated sites.
import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { readSettings } from '#server/settings.js'
import { SetupError } from '#server/setup-error.js'
import { startServer } from '#server/start.js'
import { createTransport } from '../simulator/index.js'
import { OWNER, liveThroughHistory } from './history.js'

// Nothing else is read from the environment, so no real database is touched.
function demoSettings(dataDir) {
  const { HOST, PORT, TLS_PORT, WEB_DIR } = process.env
  const { TLS_HOST = '127.0.0.1', LOG_LEVEL = 'warn' } = process.env
  return readSettings(
    { dataDir },
    { HOST, PORT, TLS_HOST, TLS_PORT, WEB_DIR, LOG_LEVEL }
  )
}

async function runDemo(dataDir) {
  const settings = demoSettings(dataDir)
  // A port that is taken is reported now, not after the history has loaded.
  await (await startServer(settings)).close()

  console.log('Simulating 30 days at three sites…')
  const { sites, hints, clock } = await liveThroughHistory(settings)
  const server = await startServer(settings)
  clock.release()
  const transport = createTransport({
    url: server.deviceUrl,
    authority: server.services.authority.certificate
  })
  for (const site of sites) site.use(transport)
  await Promise.all(sites.map((site) => site.catchUp()))

  const onError = (err) => server.services.log.warn({ err }, 'Report failed')
  const running = sites.map((site) => site.run({ onError }))
  console.log(['', 'To look into:', ...hints].join('\n  '))
  console.log(`\nThe demo is at ${server.url}`)
  console.log(`Sign in: ${OWNER.email} ${OWNER.password}`)
  await Promise.all(running)
}

const dataDir = mkdtempSync(path.join(os.tmpdir(), 'sitewave-demo-'))
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }))
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit())
}

try {
  await runDemo(dataDir)
} catch (error) {
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exit(1)
}
