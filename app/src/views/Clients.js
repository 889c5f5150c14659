import Laptop from 'lucide-react-native/icons/laptop'
import { useTranslation } from 'react-i18next'

import { api, exportCsv, useClients, useDevices } from 'api'
import {
  ClientCard,
  ClientName,
  ClientSignal,
  ClientStatus,
  ClientUsage,
  networkOf
} from 'components/clients/ClientCells'
import { useClientActions } from 'components/clients/useClientActions'
import { filterOf, namedOptions, TwoLines } from 'components/common'
import { Table, useTableState } from 'components/table'
import { Button, Empty, Page } from 'components/ui'
import { useSite } from 'navigation'

const columnsOf = (t) =>
  [
    {
      key: 'name',
      sort: 'name',
      width: 176,
      grow: 3,
      render: (client) => <ClientName client={client} />
    },
    {
      key: 'status',
      sort: 'status',
      width: 120,
      render: (client) => <ClientStatus client={client} />
    },
    {
      key: 'network',
      sort: 'ssid',
      width: 160,
      grow: 2,
      render: (client) => (
        <TwoLines top={networkOf(t, client)} bottom={client.apName} />
      )
    },
    {
      key: 'signal',
      sort: 'rssiDbm',
      width: 110,
      render: (client) => <ClientSignal client={client} />
    },
    {
      key: 'address',
      sort: 'ip',
      width: 140,
      render: (client) => <TwoLines top={client.ip} bottom={client.mac} />
    },
    {
      key: 'usage',
      sort: 'usage',
      descFirst: true,
      width: 150,
      align: 'right',
      render: (client) => <ClientUsage client={client} />
    }
  ].map((column) => ({ ...column, title: t(`columns.${column.key}`) }))

function useAccessPointFilter(siteId) {
  const { t } = useTranslation('clients')
  const { items } = useDevices(siteId, { sort: 'name' }, { live: false })
  const options = namedOptions(
    items.filter(({ abilities }) => abilities?.bands.length > 0)
  )
  return {
    key: 'apId',
    label: t('columns.ap'),
    options: [{ value: '', label: t('allAccessPoints') }, ...options]
  }
}

export default function Clients() {
  const { t } = useTranslation('clients')
  const site = useSite()
  const state = useTableState({
    sort: 'status',
    filters: ['status', 'kind', 'apId']
  })
  const clients = useClients(site.id, state.params)
  const accessPoints = useAccessPointFilter(site.id)
  const { actionsOf, bulkActions, dialog } = useClientActions(site.id)
  const hasDevices = site.deviceCounts.total > 0

  return (
    <Page scroll={false} title={t('title')}>
      <Table
        label={t('title')}
        searchLabel={t('search')}
        state={state}
        query={clients}
        filters={[
          filterOf(t, 'status', ['online', 'offline', 'flagged', 'blocked']),
          filterOf(t, 'kind', ['wifi', 'wired']),
          accessPoints
        ]}
        columns={columnsOf(t)}
        card={(client) => <ClientCard client={client} />}
        rowKey={(client) => client.mac}
        rowName={(client) => client.label}
        link={(client) => ({
          to: 'Client',
          params: { siteId: site.id, mac: client.mac }
        })}
        menu={actionsOf}
        bulkActions={bulkActions}
        onExport={() =>
          exportCsv(
            `${site.name} clients`,
            api.clients.csv(site.id, state.params)
          )
        }
        empty={
          <Empty
            icon={Laptop}
            title={t('empty.title')}
            message={t(hasDevices ? 'empty.message' : 'empty.noDevices')}
            action={
              !hasDevices && (
                <Button
                  variant="outline"
                  label={t('empty.action')}
                  to="Devices"
                  params={{ siteId: site.id }}
                />
              )
            }
          />
        }
      />
      {dialog}
    </Page>
  )
}
