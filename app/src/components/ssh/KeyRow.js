import KeyRound from 'lucide-react-native/icons/key-round'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'

import { useRemoveSshKey } from 'api'
import {
  confirmed,
  Disclosure,
  Identity,
  joined,
  ListRow,
  RemoveButton
} from 'components/common'
import { Dot, formatAgo, Link, Row, Stack, Text } from 'components/ui'

const TONES = {
  applied: 'success',
  deploying: 'info',
  pending: 'neutral',
  unknown: 'neutral',
  unsupported: 'warning',
  failed: 'error'
}

/** `sshConsole` is null while the controller cannot be asked. */
function consoleState(sshConsole, held) {
  if (!sshConsole) return 'unknown'
  if (!held) return 'deploying'
  return sshConsole.fault ? 'failed' : 'applied'
}

function DevicePlace({
  device: { id, siteId, name, siteName, state, reason }
}) {
  const { t } = useTranslation('ssh')
  return (
    <Row wrap role="listitem">
      <Dot tone={TONES[state]} />
      <Link to="Device" params={{ siteId, deviceId: id }}>
        {name}
      </Link>
      <Text variant="small" style={styles.shrink}>
        {joined(siteName, t(`deviceStates.${state}`), reason)}
      </Text>
    </Row>
  )
}

function Devices({ sshKey: { type, deployment } }) {
  const { t } = useTranslation('ssh')
  if (deployment.total === 0)
    return <Text variant="small">{t('noDevices')}</Text>
  return (
    <>
      <Disclosure
        label={t('installedOn', { ...deployment, count: deployment.total })}
      >
        <Stack gap={8} role="list">
          {deployment.devices.map((device) => (
            <DevicePlace key={device.id} device={device} />
          ))}
        </Stack>
      </Disclosure>
      {type !== 'ED25519' && type !== 'RSA' && (
        <Text variant="small" color="warning">
          {t('rareType', { type })}
        </Text>
      )}
    </>
  )
}

export function KeyRow({ sshKey, sshConsole, isReachable }) {
  const { t } = useTranslation('ssh')
  const remove = useRemoveSshKey()
  const { id, label, type, bits, fingerprint } = sshKey
  const held = sshConsole?.keys.find((key) => key.fingerprint === fingerprint)
  const state = consoleState(sshConsole, held)
  const use =
    held &&
    (held.lastUsedAt
      ? t('used', { ago: formatAgo(held.lastUsedAt) })
      : t('unused'))
  return (
    <ListRow>
      <Identity
        icon={KeyRound}
        name={label}
        detail={joined(type === 'RSA' ? `RSA ${bits}` : type, use)}
      >
        <RemoveButton
          label={`${t('remove.confirm')}: ${label}`}
          remove={() => remove.mutateAsync(id)}
          {...confirmed(t, 'remove', {
            label,
            context: isReachable ? undefined : 'offline'
          })}
        />
      </Identity>
      <Stack gap={4} style={styles.underName}>
        <Text variant="mono" selectable style={styles.fingerprint}>
          {fingerprint}
        </Text>
        <Row>
          <Dot tone={TONES[state]} />
          <Text style={styles.shrink}>{t(`consoleStates.${state}`)}</Text>
        </Row>
        <Devices sshKey={sshKey} />
      </Stack>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  underName: { paddingLeft: 48 },
  fingerprint: {
    fontSize: 12,
    ...Platform.select({ web: { wordBreak: 'break-all' } })
  }
})
