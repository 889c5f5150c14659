import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Meter } from 'components/common'
import { Dot, Link, Row, Stack, Text } from 'components/ui'

const TONES = {
  applied: 'success',
  deploying: 'info',
  pending: 'neutral',
  failed: 'error'
}

function DeviceProgress({ siteId, device: { id, name, state, reason } }) {
  const { t } = useTranslation('wifi')
  return (
    <Stack gap={2} role="listitem">
      <Row>
        <Dot tone={TONES[state]} />
        <Link to="Device" params={{ siteId, deviceId: id }} style={styles.name}>
          {name}
        </Link>
        <Text
          variant="small"
          color={state === 'failed' ? 'error' : 'muted'}
          style={styles.state}
        >
          {t(`deviceStates.${state}`)}
        </Text>
      </Row>
      {reason ? (
        <Text variant="small" color="error" selectable style={styles.reason}>
          {reason}
        </Text>
      ) : null}
    </Stack>
  )
}

/** How far the last deploy of a network has got, and where it has not. */
export function Deployment({
  ssid: { siteId, name, deployState, deployment }
}) {
  const { t } = useTranslation('wifi')
  const { applied, total, devices } = deployment
  const isDraft = deployState === 'draft'

  if (total === 0)
    return (
      <Text color="muted">
        {t(isDraft ? 'uncarried.draft' : 'uncarried.deployed')}
      </Text>
    )
  if (devices.length === 0)
    return <Text color="muted">{t('neverDeployed', { count: total })}</Text>

  const progress = t('applied', { applied, total })
  const carriers = devices.filter(({ state }) => state === 'applied')
  const behind = devices.filter(({ state }) => state !== 'applied')
  return (
    <Stack gap={8}>
      <Row between wrap>
        <Text variant="strong">{progress}</Text>
        {isDraft && (
          <Text variant="small" color="warning">
            {t('editsWaiting')}
          </Text>
        )}
      </Row>
      <Meter
        label={t('progressOf', { name })}
        text={progress}
        value={applied}
        max={total}
        tone={isDraft ? 'neutral' : 'success'}
      />
      {applied > 0 && (
        <Text variant="small" lines={2}>
          {t('carriedBy', {
            names: carriers.map((device) => device.name).join(', ')
          })}
        </Text>
      )}
      {behind.length > 0 && (
        <Stack gap={6} role="list">
          {behind.map((device) => (
            <DeviceProgress key={device.id} siteId={siteId} device={device} />
          ))}
        </Stack>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, paddingVertical: 2 },
  state: { marginLeft: 'auto' },
  reason: { paddingLeft: 16 }
})
