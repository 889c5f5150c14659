import Ban from 'lucide-react-native/icons/ban'
import Cable from 'lucide-react-native/icons/cable'
import Wifi from 'lucide-react-native/icons/wifi'
import { useTranslation } from 'react-i18next'

import { Identity, joined, TwoLines } from 'components/common'
import {
  Badge,
  formatAgo,
  formatBytes,
  NOTHING,
  Row,
  Stack,
  Text
} from 'components/ui'
import { Signal } from './Signal'

const TONES = {
  blocked: 'error',
  scheduledOff: 'info',
  online: 'success',
  unobserved: 'warning',
  offline: 'neutral'
}

function stateOf({ blocked, online, unobserved, schedule }) {
  if (blocked) return 'blocked'
  if (online) return 'online'
  if (unobserved) return 'unobserved'
  return schedule?.off ? 'scheduledOff' : 'offline'
}

export const makerOf = (t, client) =>
  client.privateMac ? t('privateMac') : client.maker

export const networkOf = (t, { wired, ssid, band }) =>
  wired ? t('wired') : joined(ssid, band && t('parts:band', { band })) || null

export const hasSignal = (client) => client.online && client.rssiDbm != null

export function ClientName({ client, children }) {
  const { t } = useTranslation('clients')
  return (
    <Identity
      icon={client.blocked ? Ban : client.wired ? Cable : Wifi}
      tone={TONES[stateOf(client)]}
      name={client.label}
      detail={makerOf(t, client)}
    >
      {children}
    </Identity>
  )
}

export function ClientBadge({ client }) {
  const { t } = useTranslation('clients')
  const state = stateOf(client)
  return <Badge tone={TONES[state]} label={t(`filters.status.${state}`)} />
}

/** Why this client deserves a look, or when it left. */
export function ClientNote({ client: { flag, online, lastSeenAt } }) {
  const { t } = useTranslation('clients')
  if (flag)
    return (
      <Text variant="small" color="warning" lines={1}>
        {t(`flags.${flag}`)}
      </Text>
    )
  if (online || !lastSeenAt) return null
  return (
    <Text variant="small" lines={1}>
      {t('seen', { ago: formatAgo(lastSeenAt) })}
    </Text>
  )
}

export const ClientStatus = ({ client }) => (
  <Stack gap={2}>
    <ClientBadge client={client} />
    <ClientNote client={client} />
  </Stack>
)

export const ClientSignal = ({ client }) =>
  hasSignal(client) ? (
    <Signal rssiDbm={client.rssiDbm} />
  ) : (
    <Text color="muted">{NOTHING}</Text>
  )

const usageOf = ({ rxBytes, txBytes }) =>
  formatBytes(rxBytes == null ? null : rxBytes + txBytes)

const directionsOf = (t, { rxBytes, txBytes }) =>
  rxBytes == null
    ? null
    : t('directions', { down: formatBytes(rxBytes), up: formatBytes(txBytes) })

export function ClientUsage({ client }) {
  const { t } = useTranslation('clients')
  return (
    <TwoLines
      align="right"
      top={usageOf(client)}
      bottom={directionsOf(t, client)}
    />
  )
}

export function ClientCard({ client }) {
  const { t } = useTranslation('clients')
  return (
    <Stack gap={8}>
      <ClientName client={client}>
        <ClientBadge client={client} />
      </ClientName>
      <Stack gap={2}>
        <Row between>
          <TwoLines top={joined(networkOf(t, client), client.apName) || null} />
          {hasSignal(client) && <Signal rssiDbm={client.rssiDbm} />}
        </Row>
        <Text variant="small">
          {joined(
            client.ip,
            client.mac,
            client.rxBytes != null && usageOf(client)
          )}
        </Text>
        <ClientNote client={client} />
      </Stack>
    </Stack>
  )
}
