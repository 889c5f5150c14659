import Server from 'lucide-react-native/icons/server'
import { useTranslation } from 'react-i18next'

import { useControllers } from 'api'
import { AddButton } from 'components/common'
import {
  ControllerCard,
  ControllerName,
  ControllerStatus
} from 'components/controllers/ControllerCells'
import { useControllerActions } from 'components/controllers/useControllerActions'
import { Table, useTableState } from 'components/table'
import { Card, Empty, formatAgo, NOTHING, Page, Text } from 'components/ui'

const columnsOf = (t) => [
  {
    key: 'name',
    title: t('columns.name'),
    sort: 'name',
    width: 260,
    grow: 2,
    render: (controller) => <ControllerName controller={controller} />
  },
  {
    key: 'status',
    title: t('columns.status'),
    sort: 'status',
    width: 260,
    grow: 2,
    render: (controller) => <ControllerStatus controller={controller} />
  },
  {
    key: 'sites',
    title: t('sites.title'),
    width: 70,
    grow: 0,
    render: ({ sites }) => <Text>{sites.length}</Text>
  },
  {
    key: 'lastSync',
    title: t('facts.lastSync'),
    width: 110,
    grow: 0,
    render: ({ lastSyncAt }) => (
      <Text>{lastSyncAt ? formatAgo(lastSyncAt) : t('never')}</Text>
    )
  },
  {
    key: 'version',
    title: t('facts.version'),
    width: 100,
    grow: 0,
    render: ({ version }) => <Text lines={1}>{version ?? NOTHING}</Text>
  }
]

export default function Controllers() {
  const { t } = useTranslation('controllers')
  const state = useTableState({ sort: 'status' })
  const controllers = useControllers(state.params)
  const { add, menuOf, dialog } = useControllerActions()
  const isEmpty = controllers.total === 0 && !state.isNarrowed
  const addButton = <AddButton label={t('titles.add')} onPress={add} />

  return (
    <Page
      scroll={false}
      description={t('description')}
      actions={!isEmpty && addButton}
    >
      {isEmpty ? (
        <Card>
          <Empty
            icon={Server}
            title={t('empty.title')}
            message={t('empty.message')}
            action={addButton}
          />
        </Card>
      ) : (
        <Table
          label={t('shell:routes.Controllers')}
          searchLabel={t('search')}
          state={state}
          query={controllers}
          columns={columnsOf(t)}
          card={(controller) => <ControllerCard controller={controller} />}
          rowKey={({ id }) => id}
          rowName={({ name }) => name}
          link={({ id }) => ({
            to: 'Controller',
            params: { controllerId: id }
          })}
          menu={menuOf}
        />
      )}
      {dialog}
    </Page>
  )
}
