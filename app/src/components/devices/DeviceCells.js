import { useTranslation } from 'react-i18next'

import { Identity, joined } from 'components/common'
import { Badge, formatDuration, Stack, Text } from 'components/ui'
import { iconOfDevice, isReporting, stateOf, toneOfDevice } from './status'

export function DeviceName({ device, children }) {
  const { t } = useTranslation('devices')
  return (
    <Identity
      icon={iconOfDevice(device)}
      tone={toneOfDevice(device)}
      name={device.name}
      detail={
        joined(device.type && t(`types.${device.type}`), device.model) ||
        device.serial
      }
    >
      {children}
    </Identity>
  )
}

export function DeviceBadge({ device }) {
  const { t } = useTranslation('devices')
  return (
    <Badge tone={toneOfDevice(device)} label={t(`states.${stateOf(device)}`)} />
  )
}

function troubleOf(t, { status, since, configFailure }) {
  if (status === 'offline')
    return t('offlineFor', {
      duration: formatDuration(Date.now() - new Date(since))
    })
  return configFailure && t('deployFailed')
}

export function DeviceStatus({ device }) {
  const { t } = useTranslation('devices')
  const trouble = troubleOf(t, device)
  return (
    <Stack gap={2}>
      <DeviceBadge device={device} />
      {trouble ? (
        <Text variant="small" lines={1}>
          {trouble}
        </Text>
      ) : null}
    </Stack>
  )
}

/** A figure from a device that has gone quiet is no longer true. */
export const whileOnline = (device, value) =>
  isReporting(device) ? value : null

export const uptimeOf = (device) =>
  whileOnline(
    device,
    device.uptimeS == null ? null : formatDuration(device.uptimeS * 1000)
  )

export function DeviceCard({ device }) {
  const { t } = useTranslation('devices')
  const facts = joined(
    troubleOf(t, device),
    device.ip,
    whileOnline(
      device,
      device.clientCount > 0 && t('clientCount', { count: device.clientCount })
    ),
    device.firmware
  )
  return (
    <Stack gap={8}>
      <DeviceName device={device}>
        <DeviceBadge device={device} />
      </DeviceName>
      {facts ? <Text variant="small">{facts}</Text> : null}
    </Stack>
  )
}
