import Building from 'lucide-react-native/icons/building-2'
import Pencil from 'lucide-react-native/icons/pencil'
import Server from 'lucide-react-native/icons/server'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useRemoveSite, useSites } from 'api'
import { AddButton, confirmed, filterOf, useAction } from 'components/common'
import { canOn } from 'components/common/useCan'
import { useControllerActions } from 'components/controllers/useControllerActions'
import { boardRows } from 'components/sites/board'
import { totalsOf } from 'components/sites/health'
import {
  SiteCard,
  SiteDevices,
  SiteName,
  SiteStatus,
  SiteTraffic,
  SiteWan
} from 'components/sites/SiteCells'
import { SiteTotals } from 'components/sites/SiteTotals'
import { Table, useTableState } from 'components/table'
import { Button, Card, Empty, Page, Text } from 'components/ui'
import { Lazy } from 'layouts/Lazy'
import { useOwnedAccounts } from 'store'
import { useLayout } from 'theme'

// The lists of zones and countries are large, and seldom needed.
const loadSiteDialog = () => import('components/sites/SiteDialog')

const columnsOf = (t) => [
  {
    key: 'name',
    title: t('columns.site'),
    sort: 'name',
    width: 220,
    grow: 4,
    render: (site) => <SiteName site={site} />
  },
  {
    key: 'health',
    title: t('columns.health'),
    sort: 'health',
    width: 240,
    grow: 2,
    render: (site) => <SiteStatus site={site} />
  },
  {
    key: 'wan',
    title: t('columns.wan'),
    width: 190,
    grow: 0,
    render: (site) => <SiteWan site={site} />
  },
  {
    key: 'devices',
    title: t('columns.devices'),
    sort: 'devices',
    descFirst: true,
    render: (site) => <SiteDevices site={site} />
  },
  {
    key: 'clients',
    title: t('columns.clients'),
    sort: 'clients',
    descFirst: true,
    width: 80,
    grow: 0,
    render: (site) => <Text>{site.clientCount}</Text>
  },
  {
    key: 'traffic',
    title: t('columns.traffic'),
    width: 140,
    grow: 0,
    render: (site) => <SiteTraffic site={site} />
  }
]

function NoSites({ onAdd }) {
  const { t } = useTranslation('sites')
  return (
    <Card>
      <Empty
        icon={Building}
        title={t('empty.title')}
        message={t(onAdd ? 'empty.message' : 'empty.notShared')}
        action={
          onAdd && <AddButton label={t('empty.action')} onPress={onAdd} />
        }
      />
    </Card>
  )
}

export default function Sites() {
  const { t } = useTranslation('sites')
  const { isPhone } = useLayout()
  const act = useAction()
  const sites = useSites()
  const remove = useRemoveSite()
  const state = useTableState({ sort: 'health', filters: ['show'] })
  const [edited, edit] = useState(null)

  const add = useOwnedAccounts().length > 0 ? () => edit({}) : undefined
  const controllers = useControllerActions()
  const items = boardRows(sites.data ?? [], state.params)
  const totals = sites.data?.length > 0 && totalsOf(sites.data)

  const menuOf = (site) =>
    [
      canOn(site, 'site.manage') && {
        label: t('edit'),
        icon: Pencil,
        edits: true,
        onPress: () => edit(site)
      },
      canOn(site, 'site.remove') && {
        label: t('remove.confirm'),
        icon: Trash,
        danger: true,
        edits: true,
        onPress: () =>
          act(
            () => remove.mutateAsync(site.id),
            confirmed(t, 'remove', {
              name: site.name,
              context: site.controller ? 'imported' : undefined
            })
          )
      }
    ].filter(Boolean)

  return (
    <Page
      scroll={false}
      title={t('title')}
      description={totals && t('summary', { count: totals.troubled })}
      actions={
        add &&
        sites.data && (
          <>
            <Button
              edits
              variant="outline"
              icon={Server}
              label={t('controllers:titles.add')}
              onPress={controllers.add}
            />
            {totals && <AddButton label={t('add')} onPress={add} />}
          </>
        )
      }
    >
      {totals && !isPhone && <SiteTotals totals={totals} />}
      {sites.data?.length === 0 ? (
        <NoSites onAdd={add} />
      ) : (
        <Table
          label={t('title')}
          searchLabel={t('search')}
          state={state}
          query={{ ...sites, items, total: items.length }}
          filters={[filterOf(t, 'show', ['attention', 'healthy'])]}
          columns={columnsOf(t)}
          card={(site) => <SiteCard site={site} />}
          rowKey={(site) => site.id}
          rowName={(site) => site.name}
          link={(site) => ({ to: 'Dashboard', params: { siteId: site.id } })}
          menu={menuOf}
        />
      )}
      {edited && (
        <Lazy
          fallback={null}
          load={loadSiteDialog}
          site={edited}
          onClose={() => edit(null)}
        />
      )}
      {controllers.dialog}
    </Page>
  )
}
