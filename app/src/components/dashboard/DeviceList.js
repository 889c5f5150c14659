import { sort } from 'd3-array'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from 'components/common'
import { DeviceBadge, DeviceName } from 'components/devices/DeviceCells'
import { Button, Card, Link } from 'components/ui'

const MOST_SHOWN = 5

/** The devices that need attention come first. */
export const DeviceList = memo(function DeviceList({ siteId, devices }) {
  const { t } = useTranslation('dashboard')
  const shown = sort(
    devices,
    ({ status }) => status !== 'offline',
    ({ status }) => status === 'online',
    ({ name }) => name
  ).slice(0, MOST_SHOWN)
  const all = (
    <Button
      small
      variant="link"
      label={t('devices.all', { count: devices.length })}
      to="Devices"
      params={{ siteId }}
    />
  )
  return (
    <Card flush title={t('devices.title')} actions={all}>
      {shown.map((device) => (
        <Link
          key={device.id}
          to="Device"
          params={{ siteId, deviceId: device.id }}
        >
          <ListRow after={<DeviceBadge device={device} />}>
            <DeviceName device={device} />
          </ListRow>
        </Link>
      ))}
    </Card>
  )
})
