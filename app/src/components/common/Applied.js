import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useRouterDeployment } from 'api'
import { Dot, Link, Notice, Row, Stack, Text } from 'components/ui'
import { useSite } from 'navigation'

const TONES = {
  applied: 'success',
  deploying: 'info',
  pending: 'neutral',
  failed: 'error'
}

function DeviceProgress({ siteId, device: { id, name, state, reason } }) {
  const { t } = useTranslation('parts')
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

/** The devices that have not applied a change, and why. */
export function DevicesBehind({ siteId, devices }) {
  const behind = devices.filter(({ state }) => state !== 'applied')
  if (behind.length === 0) return null
  return (
    <Stack gap={6} role="list">
      {behind.map((device) => (
        <DeviceProgress key={device.id} siteId={siteId} device={device} />
      ))}
    </Stack>
  )
}

function toneOf({ applied, total, devices }) {
  if (devices.some(({ state }) => state === 'failed')) return 'error'
  return applied === total ? 'success' : 'info'
}

/** How far a setting that applies on save has got. `none` says that nothing can carry it. */
export function Applied({ siteId, deployment, none }) {
  const { t } = useTranslation('parts')
  const { applied, total, devices } = deployment
  if (total === 0) return <Notice>{none ?? t('noRouter')}</Notice>
  return (
    <Notice tone={toneOf(deployment)} title={t('applied', { applied, total })}>
      <DevicesBehind siteId={siteId} devices={devices} />
    </Notice>
  )
}

/**
 * Whether the site's router has all that was saved of a `feature`, deletions included.
 * `hidesSuccess` is for a page that is empty, or whose items show their own state.
 */
export function RouterStatus({ feature, hidesSuccess }) {
  const { id } = useSite()
  const { data } = useRouterDeployment(id, feature)
  if (!data) return null
  if (hidesSuccess && data.total > 0 && data.applied === data.total) return null
  return <Applied siteId={id} deployment={data} />
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, paddingVertical: 2 },
  state: { marginLeft: 'auto' },
  reason: { paddingLeft: 16 }
})
