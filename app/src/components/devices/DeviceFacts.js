import { useTranslation } from 'react-i18next'

import { joined } from 'components/common'
import { Card, Facts, factsOf, formatAgo, Link } from 'components/ui'
import { uptimeOf, whileOnline } from './DeviceCells'

export function DeviceFacts({ device }) {
  const { t } = useTranslation('devices')
  const { abilities, clientCount } = device
  const clients = clientCount != null && abilities?.bands.length > 0 && (
    <Link
      to="Clients"
      params={{ siteId: device.siteId, apId: device.id, status: 'online' }}
    >
      {t('clientCount', { count: clientCount })}
    </Link>
  )
  const values = {
    serial: device.serial,
    ip: device.ip,
    firmware: device.firmware,
    abilities: joined(
      abilities?.wifi && t('wifiGeneration', { generation: abilities.wifi }),
      abilities?.poe && t('poe.short'),
      abilities?.routing && t('routing')
    ),
    uptime: uptimeOf(device),
    lastContact: device.lastContactAt && formatAgo(device.lastContactAt),
    clients: whileOnline(device, clients || null)
  }
  return (
    <Card>
      <Facts items={factsOf(t, 'columns', values)} />
    </Card>
  )
}
