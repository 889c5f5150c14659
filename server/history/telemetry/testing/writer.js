// A server process that appends and folds without rest until it is killed. It
// prints the end of each batch once that batch's commit has returned.
import { writeSync } from 'node:fs'
import { createServices } from '#server/services.js'
import { phoneGets, storeOf } from './site.js'

const { settings, siteId, from, now } = JSON.parse(process.argv[2])
const services = await createServices(settings, { clock: { now: () => now } })
const { append, foldAll } = storeOf(services, siteId)

async function keepFolding() {
  for (;;) {
    await foldAll()
    await new Promise(setImmediate)
  }
}

async function keepAppending() {
  for (let start = from; ; start += 10_000) {
    await append([{ from: start, to: start + 10_000, ...phoneGets(1) }])
    writeSync(1, `${start + 10_000}\n`)
    await new Promise(setImmediate)
  }
}

await Promise.all([keepFolding(), keepAppending()])
