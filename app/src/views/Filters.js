import Funnel from 'lucide-react-native/icons/funnel'
import List from 'lucide-react-native/icons/list'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFilters, useRemoveFilter, useSites } from 'api'
import {
  AddButton,
  confirmed,
  RouterStatus,
  useAction,
  useOpenItem
} from 'components/common'
import { canOn } from 'components/common/useCan'
import { CategoriesDialog } from 'components/filters/CategoriesDialog'
import {
  FilterCard,
  FilterClients,
  FilterName,
  FilterRules,
  FilterStatus
} from 'components/filters/FilterCells'
import { FilterDetails } from 'components/filters/FilterDetails'
import { FilterDialog } from 'components/filters/FilterDialog'
import { ListGaps } from 'components/filters/ListGaps'
import { Table, useTableState } from 'components/table'
import { Button, Empty, Page, Row, Switch } from 'components/ui'
import { setParams, useParams, useSite } from 'navigation'

const columnsOf = (t) =>
  [
    { key: 'name', sort: 'name', width: 180, grow: 2, Cell: FilterName },
    { key: 'status', width: 120, Cell: FilterStatus },
    { key: 'rules', width: 200, grow: 3, Cell: FilterRules },
    { key: 'clients', width: 160, grow: 2, Cell: FilterClients }
  ].map(({ Cell, ...column }) => ({
    ...column,
    title: t(`columns.${column.key}`),
    render: (filter) => <Cell filter={filter} />
  }))

export default function Filters() {
  const { t } = useTranslation('filters')
  const site = useSite()
  const sites = useSites().data ?? [site]
  const { only } = useParams()
  const state = useTableState({ sort: 'name' })
  const query = useFilters(only ? site.id : null, state.params)
  const act = useAction()
  const remove = useRemoveFilter()
  const { item, isUnlisted, add, edit, close } = useOpenItem(
    'filter',
    query.items
  )
  const [showsCategories, showCategories] = useState(false)

  // A link may name a profile on a later page.
  useEffect(() => {
    if (isUnlisted && !query.error) query.loadMore()
  })

  const mayEdit = (siteId) =>
    sites.some((one) => one.id === siteId && canOn(one, 'filters.edit'))
  const addButton = (label) =>
    mayEdit(site.id) && <AddButton label={label} onPress={add} />

  const actionsOf = ({ id, name }) => [
    {
      label: t('common:edit'),
      icon: Pencil,
      edits: true,
      onPress: () => edit({ id })
    },
    {
      label: t('remove.confirm'),
      icon: Trash,
      danger: true,
      edits: true,
      onPress: () =>
        act(() => remove.mutateAsync(id), confirmed(t, 'remove', { name }))
    }
  ]

  const ofSite = query.items.filter((one) => one.siteId === site.id)
  const siteId = item?.siteId ?? site.id
  const ItemDialog = mayEdit(siteId) ? FilterDialog : item?.id && FilterDetails

  return (
    <Page
      scroll={false}
      title={t('title')}
      actions={
        <>
          <Button
            variant="outline"
            icon={List}
            label={t('lists.open')}
            onPress={() => showCategories(true)}
          />
          {addButton(t('add'))}
        </>
      }
    >
      <RouterStatus
        feature="filters"
        hidesSuccess={
          ofSite.length === 0 || ofSite.some((one) => one.listGaps?.length)
        }
      />
      <ListGaps filters={query.items} />
      <Row>
        <Switch
          label={t('onlyCurrentSite')}
          value={Boolean(only)}
          onChange={(isOn) => setParams({ only: isOn ? 'site' : undefined })}
        />
      </Row>
      <Table
        label={t('title')}
        searchLabel={t('search')}
        state={state}
        query={query}
        columns={columnsOf(t)}
        card={(filter) => <FilterCard filter={filter} />}
        rowKey={({ id }) => id}
        rowName={({ name }) => name}
        onOpen={edit}
        menu={(filter) => (mayEdit(filter.siteId) ? actionsOf(filter) : [])}
        empty={
          <Empty
            icon={Funnel}
            title={t('empty.title')}
            message={t('empty.message')}
            action={addButton(t('empty.action'))}
          />
        }
      />
      {item && ItemDialog && (
        <ItemDialog
          key={item.id}
          siteId={siteId}
          filter={item}
          onClose={close}
        />
      )}
      {showsCategories && (
        <CategoriesDialog site={site} onClose={() => showCategories(false)} />
      )}
    </Page>
  )
}
