import Moon from 'lucide-react-native/icons/moon'
import Wifi from 'lucide-react-native/icons/wifi'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { rangesOf } from '#rules/schedule.js'
import { useRemoveSchedule } from 'api'
import { Applied, ItemControls, NameChips } from 'components/common'
import {
  Card,
  Chip,
  Heading,
  RingIcon,
  Row,
  Text,
  useWidth
} from 'components/ui'
import { WeekGrid } from './WeekGrid'
import { blocksInWords } from './words'

function Actions({ schedule: { id, name }, onEdit }) {
  const { t } = useTranslation('schedules')
  const remove = useRemoveSchedule()
  return (
    <ItemControls
      name={name}
      onEdit={onEdit}
      remove={() => remove.mutateAsync(id)}
      removeWarning={t('removeWarning')}
    />
  )
}

function Users({ schedule: { siteId, ssidNames, clientCount, deployment } }) {
  const { t } = useTranslation('schedules')
  if (ssidNames.length + clientCount === 0)
    return <Text color="muted">{t('unused')}</Text>
  return (
    <>
      <Row wrap gap={6}>
        <NameChips names={ssidNames} icon={Wifi} />
        {clientCount > 0 && (
          <Chip label={t('clients', { count: clientCount })} />
        )}
      </Row>
      <Applied
        siteId={siteId}
        deployment={deployment}
        none={t('noAccessPoint')}
      />
    </>
  )
}

/** With no `onEdit` it is for reading only. */
export function ScheduleCard({ schedule, onEdit }) {
  const { t } = useTranslation('schedules')
  const [width, onLayout] = useWidth()
  const { name, blocks } = schedule
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap={12}>
        <RingIcon icon={Moon} size={40} />
        <Heading style={styles.fill}>{name}</Heading>
        {onEdit && <Actions schedule={schedule} onEdit={onEdit} />}
      </Row>
      <View onLayout={onLayout}>
        <WeekGrid ranges={rangesOf(blocks)} width={width} rowHeight={16} />
      </View>
      <Text color="heading">
        {blocks.length
          ? t('offAt', { times: blocksInWords(blocks).join('; ') })
          : t('neverOff')}
      </Text>
      <Users schedule={schedule} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  fill: { flex: 1, minWidth: 0 }
})
