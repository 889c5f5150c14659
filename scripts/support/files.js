import { existsSync, readdirSync, statSync } from 'node:fs'
import path from 'node:path'

/** Every file at or below `place`, in a stable order. */
export function filesUnder(place) {
  if (!existsSync(place)) return []
  if (statSync(place).isFile()) return [place]
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesUnder(path.join(place, name)))
}
