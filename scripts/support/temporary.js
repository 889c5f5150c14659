import { readFileSync, statfsSync } from 'node:fs'

const FOLDER = '/dev/shm'
const NEEDED_BYTES = 2 ** 31

// The agent's test device runs programs from its folder.
function isUsable() {
  if (process.platform !== 'linux') return false
  const mount = readFileSync('/proc/mounts', 'utf8')
    .split('\n')
    .findLast((line) => line.includes(` ${FOLDER} `))
  if (!mount || mount.includes('noexec')) return false
  const { bavail, bsize } = statfsSync(FOLDER)
  return bavail * bsize > NEEDED_BYTES
}

/** The environment that keeps a test's files in memory where it can, since every commit waits for the disk. */
export const IN_MEMORY = isUsable() ? { TMPDIR: FOLDER } : {}
