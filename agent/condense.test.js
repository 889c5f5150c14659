import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { after, before, describe, it } from 'node:test'
import fc from 'fast-check'
import { needsProgram } from '#server/testing/programs.js'
import { createDevice } from './testing/device.js'
import { using } from './testing/site.js'
import { formatJson } from './testing/ubus-format.js'

const KEPT = ['ssid', 'bytes', 'up', '02:00:00:00:00:01', 'lan1']
const DROPPED = ['key', 'sae_password', 'capabilities', 'rx_errors']

const text = fc.string({
  unit: fc.constantFrom(...'a é@{}[],:"\\\t\n', '"key": ')
})
const { object } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.oneof(text, fc.maxSafeNat(), fc.boolean()),
    fc.array(tie('value'), { maxLength: 3 }),
    tie('object')
  ),
  object: fc.dictionary(fc.constantFrom(...KEPT, ...DROPPED), tie('value'))
}))

const without = (isDropped, json) =>
  JSON.parse(json, (name, value) => (isDropped(name) ? undefined : value))

describe('condensing ubus output', needsProgram('busybox'), () => {
  let device
  before(async () => (device = await createDevice()))
  after(() => device.close())

  async function condense(json) {
    device.files.write('/tmp/input', `@devices\n${json}`)
    const { stdout } = await device.run(
      `${using('condense.sh')}; condense <tmp/input`
    )
    const [, line, ...rest] = stdout.trimEnd().split('\n')
    assert.deepEqual(rest, [])
    return JSON.parse(line)
  }

  it('removes the unwanted members of any JSON, and nothing else', () =>
    fc.assert(
      fc.asyncProperty(object, async (value) => {
        const json = formatJson(value)
        const expected = without((name) => DROPPED.includes(name), json)
        assert.deepEqual(await condense(json), expected)
      }),
      { seed: 1, numRuns: 100 }
    ))

  if (process.env.RECORDED_SAMPLES) {
    const folder = path.join(process.env.RECORDED_SAMPLES, 'openwrt')
    const names = fs.readdirSync(folder).filter((name) => /\.json$/.test(name))

    it('keeps what the server reads from real devices, and no password', async () => {
      const READ =
        /"(authorized|signal|[rt]x_bytes|speed|carrier|ssid|channel|ifname|version|address|nexthop|budget|consumption|ports)": ?("[^"]*"|[\w.-]+)?/g
      const valuesRead = (value) => JSON.stringify(value).match(READ)
      for (const name of names) {
        const json = fs.readFileSync(path.join(folder, name), 'utf8')
        const condensed = await condense(json)
        const ipv4Only = without((key) => /^(ipv6-|inactive)/.test(key), json)
        assert.deepEqual(valuesRead(condensed), valuesRead(ipv4Only), name)
        assert.doesNotMatch(JSON.stringify(condensed), /"key"/, name)
      }
    })
  }
})
