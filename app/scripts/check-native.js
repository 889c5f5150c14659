// Checks what can be checked of the phone apps without Xcode or the Android SDK.
const assert = require('node:assert/strict')
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')
const { dependencies, version } = require('../package.json')

const app = path.join(__dirname, '..')
const packages = path.join(app, '..', 'node_modules')
const HERMES_FOLDERS = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin'
}

const run = (program, ...args) =>
  execFileSync(program, args, {
    cwd: app,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit']
  })

const reactNative = (...args) =>
  run(process.execPath, path.join(packages, 'react-native/cli.js'), ...args)

const hasNativeCode = (name) =>
  fs
    .readdirSync(path.join(packages, name))
    .some((file) => file.endsWith('.podspec'))

function checkAutolinking() {
  const { project, dependencies: linked } = JSON.parse(reactNative('config'))
  assert.equal(project.android.packageName, 'app.sitewave')
  assert.equal(project.ios.sourceDir, path.join(app, 'ios'))

  const native = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name)
  )
  for (const name of native) {
    assert.ok(linked[name]?.platforms.ios, `${name} is not linked on iOS`)
    assert.ok(
      linked[name]?.platforms.android,
      `${name} is not linked on Android`
    )
  }
  console.log(`Autolinking: ${native.length} native modules on both platforms`)
}

function checkIosVersion() {
  const project = path.join(app, 'ios/Sitewave.xcodeproj/project.pbxproj')
  assert.ok(
    fs
      .readFileSync(project, 'utf8')
      .includes(`MARKETING_VERSION = ${version};`),
    `Set MARKETING_VERSION to ${version} in ${project}`
  )
}

function checkBundle(platform, folder) {
  const script = path.join(folder, `${platform}.js`)
  const sourceMap = `${script}.map`
  const bytecode = path.join(folder, `${platform}.hbc`)
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`
  )

  const { sources } = JSON.parse(fs.readFileSync(sourceMap, 'utf8'))
  const strays = sources.filter(
    (file) =>
      /src\/testing\/|\.web\.js$/.test(file) && !file.includes('node_modules')
  )
  assert.deepEqual(strays, [], `Test or browser code in the ${platform} bundle`)

  const hermes = path.join(
    packages,
    'hermes-compiler/hermesc',
    HERMES_FOLDERS[process.platform],
    'hermesc'
  )
  run(hermes, '-O', '-w', '-emit-binary', '-out', bytecode, script)
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1)
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`
  )
}

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sitewave-native-'))
try {
  checkAutolinking()
  checkIosVersion()
  checkBundle('android', folder)
  checkBundle('ios', folder)
} finally {
  fs.rmSync(folder, { recursive: true })
}
