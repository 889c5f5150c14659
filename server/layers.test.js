import assert from 'node:assert/strict'
import path from 'node:path'
import { test } from 'node:test'
import { ESLint } from 'eslint'

const eslint = new ESLint({ cwd: path.dirname(import.meta.dirname) })

async function complaints(file, code) {
  const [{ messages }] = await eslint.lintText(code, {
    filePath: `server/${file}`
  })
  return messages.map(({ message }) => message).join('\n')
}

test('an import that points up is refused, however it is written', async () => {
  for (const code of [
    "import '#server/network/version.js'",
    "import '../../network/version.js'",
    "import '../../platform/../network/version.js'",
    "await import('#server/network/version.js')",
    "export * from '../../network/version.js'",
    "export { routes } from '#server/network/index.js'"
  ]) {
    assert.match(
      await complaints('history/live/new.js', code),
      /^history may not import from network/,
      code
    )
  }
})

test('no layer imports the top-level wiring', async () => {
  assert.match(
    await complaints('operations/new.js', "import '../services.js'"),
    /^operations may not import from the top level/
  )
})

test('a folder that is not among the layers is refused', async () => {
  assert.match(await complaints('extras/new.js', ''), /^Add extras to/)
})

test('imports that point down or stay in a layer pass, as do those of tests', async () => {
  for (const [file, specifier] of [
    ['history/live/new.js', '#server/platform/pacer.js'],
    ['history/live/new.js', '../timeline/index.js'],
    ['history/live/new.js', '#rules/time.js'],
    ['new.js', './operations/routes.js'],
    ['platform/new.test.js', '#server/network/index.js'],
    ['platform/testing/new.js', '#server/services.js']
  ]) {
    assert.equal(await complaints(file, `import '${specifier}'`), '', file)
  }
})

test('a driver can reach neither the database nor the code that queries it', async () => {
  for (const code of [
    "export const list = ({ db }) => db('ssids')",
    "export const list = (services) => services.db('ssids')",
    "import '#server/platform/db/bulk.js'",
    "import '../../inventory/devices.js'",
    "await import('#server/network/configuration.js')"
  ]) {
    assert.match(
      await complaints('drivers/acme/new.js', code),
      /^A driver runs no SQL/,
      code
    )
  }
})
