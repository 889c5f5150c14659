// Records this release's link, which every later release must still understand at both ends.
// Run it once for each release: node scripts/record-link.js [VERSION]
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'
import { startGoBetween } from '#server/link/backend/testing/go-between.js'
import { endOf } from '#server/link/backend/testing/linked.js'
import { pairingCredentials } from '#server/link/on-site/testing/backend.js'
import { newPublicKey } from '#server/link/ssh/testing/keys.js'
import {
  RECORDINGS,
  liveThroughLink,
  outcomeOn,
  wholePictureOf
} from '#server/link/testing/recording.js'
import { configure } from '#server/network/testing/every-resource.js'
import { VERSION } from '#server/platform/settings.js'
import { startTestServer } from '#server/testing/server.js'
import { startSimulation } from '../simulator/testing/site.js'
import { withCleanUp } from './support/clean-up.js'

const folder = path.join(RECORDINGS, process.argv[2] ?? VERSION)

// It fails if the file is there: a release's recording is never made again.
const save = (name, content) =>
  writeFileSync(path.join(folder, `${name}.gz`), gzipSync(content), {
    flag: 'wx'
  })

/** A controller with every resource, and history of many kinds. */
async function startController(t) {
  const clients = [{ kind: 'till' }, { kind: 'phone' }, { kind: 'printer' }]
  const { clock, server, owner, site } = await startSimulation(t, { clients })
  const there = endOf(owner, site.id)
  await configure(there, site.clients[0])
  site.stage.tryWrongPassword(site.addClient({ kind: 'till' }), {
    times: 3,
    everyMs: 15_000
  })
  await site.step(80)
  site.stage.roam(site.clients[1], { ap: site.device('Back') })
  await owner.post(`/devices/${(await there.device('Front')).id}/restart`)
  await site.skip(600)
  await server.services.series.foldAll()
  await site.step(20)
  await server.services.jobs.close()
  return { clock, server, there, siteId: site.id }
}

async function record(t) {
  const { clock, server, there, siteId } = await startController(t)
  const given = {
    ...(await pairingCredentials(there.api)),
    siteId,
    publicKey: newPublicKey(),
    now: clock.now(),
    operatorToken: there.api.token,
    secretKey: readFileSync(
      path.join(server.settings.dataDir, 'secret.key'),
      'utf8'
    ).trim()
  }
  const copy = path.join(server.settings.dataDir, 'copy.db')
  await server.services.db.raw('vacuum into ?', [copy])

  const stages = []
  let calls = []
  const goBetween = await startGoBetween(t, server)
  goBetween.handle = async (request, pass) => {
    const now = clock.now()
    const reply = await pass()
    calls.push({ now, request, reply })
    return reply
  }
  async function reached(name, here) {
    const outcome = await outcomeOn(server, there)
    const atBackend = name === 'imported' ? await wholePictureOf(here) : null
    stages.push({ name, calls, now: clock.now(), outcome, atBackend })
    calls = []
  }
  const backend = await startTestServer({ clock })
  t.after(() => backend.close())
  await liveThroughLink({
    clock,
    backend,
    port: goBetween.port,
    given,
    reached
  })

  mkdirSync(folder, { recursive: true })
  save('controller.db', readFileSync(copy))
  save('link.json', JSON.stringify({ given, stages }))
  console.log(`Wrote ${folder}.`)
}

await withCleanUp(record)
