import { parsePublicKey } from '#rules/ssh-key.js'
import { idOf, listOf, NOW } from './fixtures'

const fingerprintFor = (name) => `SHA256:${name.padEnd(43, 'x')}`

export function fakeSshKeys(data, { remove }) {
  function create(controllerId, { publicKey, label }) {
    const { line, comment, kind, bits } = parsePublicKey(publicKey)
    const number = data.sshKeys.length
    data.sshKeys.push({
      id: idOf(800 + number),
      controllerId,
      label: label ?? comment,
      publicKey: line,
      fingerprint: fingerprintFor(`key${number}`),
      type: kind,
      bits,
      createdAt: NOW,
      deployment: { applied: 0, total: 0, devices: [] }
    })
    return data.sshKeys.at(-1)
  }

  return {
    list: () => listOf(data.sshKeys),
    create,
    remove: remove('sshKeys'),
    console: () => ({
      available: true,
      port: 7022,
      hostFingerprint: fingerprintFor('host'),
      fault: null,
      keys: data.sshKeys.map(({ fingerprint }) => ({
        fingerprint,
        lastUsedAt: null
      }))
    })
  }
}
