import CircleHelp from 'lucide-react-native/icons/circle-question-mark'
import Download from 'lucide-react-native/icons/download'
import Table from 'lucide-react-native/icons/table'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { RANGES } from '#rules/ranges.js'
import { api, exportCsv } from 'api'
import { Menu, Row, Segmented, useToast } from 'components/ui'
import { Lazy } from 'layouts/Lazy'
import { timeText } from './address'
import { ChartHelp } from './ChartHelp'
import { JumpToTime } from './JumpToTime'
import { SeriesTable } from './SeriesTable'
import { t } from './words'

// The most that the server gives: every 10 s sample of a day.
const EXPORTED_POINTS = 10_000

// The form library is large, and a chart is usually read without it.
const loadCustomRange = () => import('./CustomRange')
const CustomRange = (props) => (
  <Lazy load={loadCustomRange} fallback={null} {...props} />
)

const DIALOGS = { custom: CustomRange, table: SeriesTable, help: ChartHelp }

function useExports({ subject, query, window }) {
  const toast = useToast()
  const name = (part) =>
    [subject.kind, subject.id, part, timeText(window.from).slice(0, 16)]
      .filter(Boolean)
      .join('-')
      .replaceAll(':', '')
  const item = (part, read) => ({
    label: t(`export.${part}`),
    icon: Download,
    onPress: () => exportCsv(name(part), read()).catch(toast.error)
  })
  return [
    item('series', () =>
      api.history.telemetryCsv(subject, { ...query, points: EXPORTED_POINTS })
    ),
    item('events', () => api.history.eventsCsv(subject, query))
  ]
}

/** Chooses the stretch of time, and offers it in other forms. */
export function RangeBar({ view, onJump }) {
  const [dialog, setDialog] = useState(null)
  const OpenDialog = DIALOGS[dialog]
  const options = [...Object.keys(RANGES), 'custom'].map((value) => ({
    value,
    label: t(`ranges.${value}`)
  }))
  const items = [
    { label: t('table.open'), icon: Table, onPress: () => setDialog('table') },
    ...useExports(view),
    {
      label: t('help.title'),
      icon: CircleHelp,
      onPress: () => setDialog('help')
    }
  ]
  return (
    <Row wrap between style={styles.top}>
      <Segmented
        label={t('range')}
        options={options}
        value={view.fixed ? 'custom' : view.range}
        onChange={(value) =>
          value === 'custom' ? setDialog(value) : view.showRange(value)
        }
      />
      <Row gap={4} style={[styles.top, styles.end]}>
        <JumpToTime view={view} onJump={onJump} style={styles.jump} />
        <Menu label={t('more')} items={items} />
      </Row>
      {OpenDialog && <OpenDialog view={view} onClose={() => setDialog(null)} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  end: { flexGrow: 1, flexBasis: 236, maxWidth: 360 },
  jump: { flex: 1 }
})
