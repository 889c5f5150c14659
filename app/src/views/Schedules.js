import Moon from 'lucide-react-native/icons/moon'
import { useTranslation } from 'react-i18next'

import { useSchedules } from 'api'
import { AddButton, CardGrid, useCan, useOpenItem } from 'components/common'
import { ScheduleCard } from 'components/schedules/ScheduleCard'
import { ScheduleDialog } from 'components/schedules/ScheduleDialog'
import { Empty, Page, QueryState } from 'components/ui'
import { useSite } from 'navigation'

export default function Schedules() {
  const { t } = useTranslation('schedules')
  const site = useSite()
  const mayEdit = useCan('schedules.edit')
  const query = useSchedules(site.id)
  const { item, add, edit, close } = useOpenItem('schedule', query.data?.items)

  const addButton = (label) =>
    mayEdit && <AddButton label={label} onPress={add} />
  const empty = (
    <Empty
      icon={Moon}
      title={t('empty.title')}
      message={t('empty.message')}
      action={addButton(t('empty.action'))}
    />
  )
  const card = (schedule) => (
    <ScheduleCard
      key={schedule.id}
      schedule={schedule}
      onEdit={mayEdit && (() => edit(schedule))}
    />
  )

  return (
    <Page
      title={t('title')}
      description={t('description', { zone: site.timezone })}
      actions={addButton(t('add'))}
    >
      <QueryState query={query}>
        {({ items }) => <CardGrid items={items} card={card} empty={empty} />}
      </QueryState>
      {mayEdit && item && (
        <ScheduleDialog
          key={item.id}
          site={site}
          schedule={item}
          onClose={close}
        />
      )}
    </Page>
  )
}
