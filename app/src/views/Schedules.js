import Moon from 'lucide-react-native/icons/moon'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useSchedules } from 'api'
import {
  AddButton,
  FIRST_CARDS,
  ShowMore,
  useCan,
  useOpenItem
} from 'components/common'
import { ScheduleCard } from 'components/schedules/ScheduleCard'
import { ScheduleDialog } from 'components/schedules/ScheduleDialog'
import { Card, Empty, Grid, Page, QueryState } from 'components/ui'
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
    <Card>
      <Empty
        icon={Moon}
        title={t('empty.title')}
        message={t('empty.message')}
        action={addButton(t('empty.action'))}
      />
    </Card>
  )
  const cards = (schedules) => (
    <ShowMore items={schedules} first={FIRST_CARDS}>
      {(shown) => (
        <Grid minWidth={340} style={schedules.length === 1 && styles.alone}>
          {shown.map((schedule) => (
            <ScheduleCard
              key={schedule.id}
              schedule={schedule}
              onEdit={mayEdit && (() => edit(schedule))}
            />
          ))}
        </Grid>
      )}
    </ShowMore>
  )

  return (
    <Page
      title={t('title')}
      description={t('description', { zone: site.timezone })}
      actions={addButton(t('add'))}
    >
      <QueryState query={query}>
        {({ items }) => (items.length ? cards(items) : empty)}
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

const styles = StyleSheet.create({ alone: { maxWidth: 560 } })
