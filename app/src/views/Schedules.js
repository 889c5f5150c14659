import Moon from 'lucide-react-native/icons/moon'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useSchedules } from 'api'
import { useCan } from 'components/common'
import { ScheduleCard } from 'components/schedules/ScheduleCard'
import { ScheduleDialog } from 'components/schedules/ScheduleDialog'
import { Button, Card, Empty, Grid, Page, QueryState } from 'components/ui'
import { useParams, useSetParams, useSite } from 'navigation'

const NEW = 'new'

export default function Schedules() {
  const { t } = useTranslation('schedules')
  const site = useSite()
  const { schedule: openId } = useParams()
  const setParams = useSetParams()
  const mayEdit = useCan('schedules.edit')
  const query = useSchedules(site.id)

  const open = (schedule) => setParams({ schedule })
  const edited = query.data?.items.find(({ id }) => id === openId)
  const addButton = (label) =>
    mayEdit && (
      <Button edits icon={Plus} label={label} onPress={() => open(NEW)} />
    )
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
    <Grid minWidth={340} style={schedules.length === 1 && styles.alone}>
      {schedules.map((schedule) => (
        <ScheduleCard
          key={schedule.id}
          schedule={schedule}
          onEdit={mayEdit && (() => open(schedule.id))}
        />
      ))}
    </Grid>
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
      {mayEdit && (edited || openId === NEW) && (
        <ScheduleDialog
          key={openId}
          site={site}
          schedule={edited}
          onClose={() => open(undefined)}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ alone: { maxWidth: 560 } })
