// `npm run demo`: the real server in a throw-away folder, with simulated sites.
import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { readSettings } from '#server/platform/settings.js'
import { SetupError } from '#server/platform/setup-error.js'
import { startServer } from '#server/start.js'
import { OWNER, runWithHistory } from './history.js'
import { runLinkedController } from './on-site.js'
import { SITES } from './sites.js'
import { storyOf } from './story.js'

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

  console.log('Simulating 30 days at three sites, and a linked controller…')
  const { server, hints, running } = await runWithHistory(settings, {
    plans: SITES,
    days: 30,
    storyOf
  })
  const onSite = await runLinkedController(server)
  console.log(['', 'To look into:', ...hints, onSite.hint].join('\n  '))
  console.log(`\nThe demo is at ${server.url}`)
  console.log(`Sign in: ${OWNER.email} ${OWNER.password}`)
  await Promise.all([running, onSite.running])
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
