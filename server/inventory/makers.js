import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { isPrivateMac } from '#rules/mac.js'
import { chunksOf } from '#server/platform/db/bulk.js'
import { createPacer } from '#server/platform/pacer.js'

// The IEEE's three registries, of prefixes 9, 7 and 6 digits long.
const REGISTRIES = ['oui-data/s', 'oui-data/m', 'oui-data/l']

let reading

/** Spelled as the start of a MAC is here: 001BC50 becomes 00:1b:c5:0. */
const asMacStart = (prefix) => prefix.toLowerCase().match(/..?/g).join(':')

/** Keeps the names alone: with their postal addresses they take several times the memory. */
async function readNames() {
  const { resolve } = createRequire(import.meta.url)
  const pause = createPacer()
  const names = new Map()
  for (const registry of REGISTRIES) {
    const entries = JSON.parse(await readFile(resolve(registry)))
    for (const prefixes of chunksOf(Object.keys(entries))) {
      const some = prefixes.map((prefix) => [
        asMacStart(prefix),
        entries[prefix].split('\n', 1)[0]
      ])
      for (const [start, name] of structuredClone(some)) names.set(start, name)
      await pause()
    }
  }
  return names
}

/** Resolves with `makerOf(mac)`. The registries are read on first use. */
export async function loadMakers() {
  reading ??= readNames().catch((error) => {
    reading = null
    throw error
  })
  const names = await reading
  return (mac) => {
    if (isPrivateMac(mac)) return null
    return (
      names.get(mac.slice(0, 13)) ??
      names.get(mac.slice(0, 10)) ??
      names.get(mac.slice(0, 8)) ??
      null
    )
  }
}
