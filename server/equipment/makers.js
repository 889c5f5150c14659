import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { isPrivateMac } from '#rules/mac.js'

// The IEEE's three registries, of prefixes 9, 7 and 6 digits long.
const REGISTRIES = ['oui-data/s', 'oui-data/m', 'oui-data/l']

let makers

/** Keeps the names alone: with their postal addresses they take several times the memory. */
function loadMakers() {
  const { resolve } = createRequire(import.meta.url)
  const names = REGISTRIES.flatMap((registry) =>
    Object.entries(JSON.parse(readFileSync(resolve(registry))))
  ).map(([prefix, entry]) => [prefix, entry.split('\n', 1)[0]])
  return new Map(structuredClone(names))
}

export function makerOf(mac) {
  if (isPrivateMac(mac)) return null
  makers ??= loadMakers()
  const digits = mac.replaceAll(':', '').toUpperCase()
  return (
    makers.get(digits.slice(0, 9)) ??
    makers.get(digits.slice(0, 7)) ??
    makers.get(digits.slice(0, 6)) ??
    null
  )
}
