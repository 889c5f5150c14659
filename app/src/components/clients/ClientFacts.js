import { useTranslation } from 'react-i18next'

import { stateInWords } from 'components/schedules/stateInWords'
import { Card, Facts, factsOf, formatTime, Link, Text } from 'components/ui'
import { useSite } from 'navigation'
import { hasSignal, networkOf } from './ClientCells'
import { Signal } from './Signal'

export function ClientFacts({ client }) {
  const { t } = useTranslation('clients')
  const { id: siteId, timezone } = useSite()
  const { online, since, apId, apName } = client
  const values = {
    network: networkOf(t, client),
    ap: apName && (
      <Link to="Device" params={{ siteId, deviceId: apId }}>
        {apName}
      </Link>
    ),
    signal: hasSignal(client) ? <Signal rssiDbm={client.rssiDbm} /> : null,
    connectedSince: online && since ? formatTime(since, timezone) : null,
    filter: client.filter?.name,
    schedule: client.schedule && stateInWords(client.schedule, timezone),
    ip: client.ip,
    mac: client.mac,
    hostname: client.hostname === client.label ? null : client.hostname
  }
  return (
    <Card>
      <Facts items={factsOf(t, 'columns', values)} />
      {client.unobserved && <Text variant="small">{t('unobservedHelp')}</Text>}
      {client.privateMac && <Text variant="small">{t('privateMacHelp')}</Text>}
    </Card>
  )
}
