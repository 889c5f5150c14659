import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { fuzzRuns } from '#server/testing/fuzz.js'
import { KeyError, parsePublicKey } from '#rules/ssh-key.js'
import { needsProgram } from '#server/testing/programs.js'
import { fingerprintOf } from './key-crypto.js'
import { startHardwareKey } from './testing/hardware-key.js'
import { keyLine, newPublicKey } from './testing/keys.js'
import { describeKey, keygen, sshHome } from './testing/ssh-client.js'

const refuses = (text, message) =>
  assert.throws(() => parsePublicKey(text), { message }, text)

describe('keys that OpenSSH made', needsProgram('ssh-keygen'), () => {
  test('each type has the fingerprint, size and name of ssh-keygen -l', async (t) => {
    const { newKey, folder } = sshHome(t)
    const keys = [
      newKey(),
      ...['2048', '2049'].map((bits) => newKey('-t', 'rsa', '-b', bits)),
      ...['256', '384', '521'].map((bits) => newKey('-t', 'ecdsa', '-b', bits)),
      await startHardwareKey(t, 'ed25519', path.join(folder, 'a')),
      await startHardwareKey(t, 'ecdsa', path.join(folder, 'b'))
    ]
    for (const { line } of keys) {
      const { bytes, bits, kind } = parsePublicKey(line)
      const fingerprint = fingerprintOf(bytes)
      assert.deepEqual({ bits, fingerprint, type: kind }, describeKey(line))
    }
  })

  test('an RFC 4716 export is the same key', (t) => {
    const { file, line } = sshHome(t).newKey('-t', 'ecdsa')
    const key = parsePublicKey(keygen(['-e', '-f', file]))
    assert.equal(key.line, parsePublicKey(line).line)
    assert.match(key.comment, /^256-bit ECDSA/)
  })

  test('what is not a plain public key is refused by name', (t) => {
    const { newKey } = sshHome(t)
    const { file, line } = newKey('-t', 'ecdsa')
    const secret = readFileSync(file, 'utf8')
    refuses(secret, /private key/)
    refuses(line + secret, /private key/)
    refuses(secret.split('\n').slice(1).join('\n'), /private key/)
    refuses(
      readFileSync(newKey('-t', 'ecdsa', '-m', 'PEM').file, 'utf8'),
      /private key/
    )
    refuses('PuTTY-User-Key-File-3: ssh-ed25519', /private key/)
    refuses(keygen(['-e', '-m', 'PKCS8', '-f', file]), /PEM format/)
    refuses(newKey('-t', 'rsa', '-b', '1024').line, /this one has 1024/)
    refuses(describeKey(line).fingerprint, /not an SSH public key/)
    keygen(['-q', '-s', newKey().file, '-I', 'admin', `${file}.pub`])
    refuses(readFileSync(`${file}-cert.pub`, 'utf8'), /certificate/)
  })
})

test('a key survives what mail, chat and editors do to it', () => {
  const line = newPublicKey()
  const [type, base64] = line.split(' ')
  const wrapped = base64.match(/.{1,30}/g)
  const pastes = [
    `\ufeff  ${line} work laptop\r\n\r\n`,
    `"${line} work laptop"`,
    `“${line} work laptop”`,
    `\`\`\`sh\n${line} work laptop\n\`\`\``,
    `# my key\n${type}\t${base64}\u00a0work  laptop`,
    `${type}\n${wrapped.join('\r\n')} work laptop`,
    `> ${type}\n> ${wrapped.join('\n> ')} work laptop`,
    `${type} ${wrapped.join('\u200b')} work laptop`,
    `${base64} work laptop`
  ]
  for (const paste of pastes) {
    const key = parsePublicKey(paste)
    assert.deepEqual([key.line, key.comment], [line, 'work laptop'], paste)
  }
})

test('options, several keys, DSA and damage each get their own message', () => {
  const line = newPublicKey()
  for (const options of [
    'restrict',
    'from="10.0.0.0/8"',
    'command="echo ssh-rsa hi",no-pty'
  ]) {
    refuses(`${options} ${line}`, /Key options/)
  }
  refuses(`${line}\n${newPublicKey()}`, /several keys/)
  refuses(keyLine('ssh-dss', 'p', 'q', 'g', 'y'), /DSA/)
  refuses(line.slice(0, -6), /incomplete/)
  refuses(line.replace('ssh-ed25519', 'ssh-rsa'), /damaged/)
  refuses(keyLine('ssh-ed25519', Buffer.alloc(32), 'more'), /damaged/)
})

test('whatever is spliced into a key gives a KeyError or one clean line', () => {
  const line = keyLine('ssh-ed25519', Buffer.alloc(32, 7))
  const splice = fc.tuple(
    fc.nat(line.length),
    fc.nat(8),
    fc.string({ unit: 'binary' })
  )
  fc.assert(
    fc.property(splice, ([at, cut, text]) => {
      try {
        const key = parsePublicKey(
          line.slice(0, at) + text + line.slice(at + cut)
        )
        return /^ssh-ed25519 [A-Za-z\d+/]{68}$/.test(key.line)
      } catch (error) {
        return error instanceof KeyError
      }
    }),
    fuzzRuns(1000)
  )
})
