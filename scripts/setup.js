// Installs and builds whatever is missing or stale. It runs before anything is
// installed, so it may import only Node's own modules.
import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { filesUnder } from './support/files.js'
import { ROOT, npm } from './support/run.js'

const INSTALLED_LIST = 'node_modules/.package-lock.json'
const BUILD_STAMP = 'app/dist/.source-hash'
const WEB_SOURCES = [
  'app/src',
  'app/web',
  'app/index.html',
  'app/vite.config.mjs',
  'rules',
  'package-lock.json'
]

const packagesIn = (file) => JSON.parse(readFileSync(file)).packages

function isInstalled() {
  if (!existsSync(INSTALLED_LIST)) return false
  const installed = packagesIn(INSTALLED_LIST)
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([name]) => name.includes('node_modules/'))
    .filter(([, { optional, devOptional }]) => !optional && !devOptional)
    .every(([name, { version }]) => installed[name]?.version === version)
}

// The compiled part of SQLite fits only the Node release that built it.
const sqliteLoads = () =>
  spawnSync(process.execPath, ['-e', 'require("better-sqlite3")(":memory:")'])
    .status === 0

function sourceHash() {
  const hash = createHash('sha256')
  for (const file of WEB_SOURCES.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file))
  }
  return hash.digest('hex')
}

const isBuilt = () =>
  existsSync(BUILD_STAMP) && readFileSync(BUILD_STAMP, 'utf8') === sourceHash()

process.chdir(ROOT)
if (!isInstalled()) {
  console.error('Installing packages. The first time takes a few minutes.')
  // Without scripts, or it would run this one again.
  npm('ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund')
}
if (!sqliteLoads()) npm('rebuild', 'better-sqlite3')
if (!isBuilt()) {
  console.error('Building the web app.')
  npm('run', 'build', '--workspace=app', '--silent', '--', '--logLevel=warn')
  writeFileSync(BUILD_STAMP, sourceHash())
}
