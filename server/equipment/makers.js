import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { isPrivateMac } from '#rules/mac.js'

// The IEEE's three registries, of prefixes 9, 7 and 6 digits long.
const REGISTRIES = ['oui-data/s', 'oui-data/m', 'oui-data/l']

let makers

/** Spelled as the start of a MAC is here: 001BC50 becomes 00:1b:c5:0. */
const asMacStart = (prefix) => prefix.toLowerCase().match(/..?/g).join(':')

/** Keeps the names alone: with their postal addresses they take several times the memory. */
function loadMakers() {
  const { resolve } = createRequire(import.meta.url)
  const names = REGISTRIES.flatMap((registry) =>
    Object.entries(JSON.parse(readFileSync(resolve(registry))))
  ).map(([prefix, entry]) => [asMacStart(prefix), entry.split('\n', 1)[0]])
  return new Map(structuredClone(names))
}

export function makerOf(mac) {
  if (isPrivateMac(mac)) return null
  makers ??= loadMakers()
  return (
    makers.get(mac.slice(0, 13)) ??
    makers.get(mac.slice(0, 10)) ??
    makers.get(mac.slice(0, 8)) ??
    null
  )
}
