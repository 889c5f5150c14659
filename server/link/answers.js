// What people are told of links and SSH keys. The link's own messages are elsewhere.
import { DEVICE_STATES, deviceProgress } from '#server/network/answers.js'
import {
  arrayOf,
  boolean,
  integer,
  listOf,
  named,
  object,
  oneOf,
  text,
  time,
  uuid
} from '#server/platform/http/answers.js'

export const linkStatusAnswer = named(
  'LinkStatus',
  'Which backend manages this server',
  {
    backend: object({
      name: text(),
      since: time(),
      lastContactAt: time('Accurate to a minute'),
      sites: arrayOf(
        object({ id: uuid(), name: text() }),
        'Those that it manages'
      )
    }).allow(null)
  }
)

export const pairingCodeAnswer = named(
  'PairingCode',
  'What a backend needs to link',
  {
    code: text('It works once'),
    fingerprint: text("The SHA-256 hash of this server's authority"),
    address: text('host:port'),
    expiresAt: time()
  }
)

export const sshKeyAnswer = named(
  'SshKey',
  "A controller administrator's key",
  {
    id: uuid(),
    controllerId: uuid(),
    label: text("By default, the key's own comment"),
    publicKey: text('A line of an authorized_keys file, without options'),
    fingerprint: text('As ssh-keygen -l prints it'),
    type: text('Such as ED25519'),
    bits: integer(),
    createdAt: time(),
    deployment: object({
      applied: integer('How many devices have it'),
      total: integer(),
      devices: arrayOf(
        deviceProgress.keys({
          state: oneOf([...DEVICE_STATES, 'unsupported']),
          siteId: uuid(),
          siteName: text()
        })
      )
    })
  }
)

export const sshKeyListAnswer = listOf('SshKey', sshKeyAnswer)

export const sshConsoleAnswer = named(
  'SshConsole',
  "A controller's SSH console",
  {
    available: boolean('If it has none, the other fields are left out'),
    port: integer().optional(),
    hostFingerprint: text('Null while it does not listen')
      .allow(null)
      .optional(),
    fault: oneOf(
      ['inUse', 'notAllowed', 'failed'],
      'Why it cannot open its port'
    )
      .allow(null)
      .optional(),
    keys: arrayOf(
      object({ fingerprint: text(), lastUsedAt: time().allow(null) })
    ).optional()
  }
)
