import { ScrollView, View } from 'react-native'
import { RANGES } from '#rules/ranges.js'
import { useTelemetry } from 'api'
import { uncovered } from 'components/charts/stretches'
import { lengthOf } from 'components/charts/timeWindow'
import {
  Dialog,
  formatBytes,
  formatTime,
  NOTHING,
  QueryState,
  Text
} from 'components/ui'
import { makeStyles } from 'theme'
import { samplesOf, stretchOf } from './history'
import { measuresOf } from './measures'
import { momentText, t } from './words'

const DAY = RANGES['24h']
const MOST_ROWS = 62

const fill = { flexGrow: 1 }

/** A row a day when there are several days, so that these are daily totals. */
function rowsFor(window) {
  const days = Math.ceil(lengthOf(window) / DAY)
  return days > 3 ? Math.min(days + 2, MOST_ROWS) : 32
}

function cellsOf(telemetry, { subject, timezone }) {
  const samples = samplesOf(telemetry)
  // Usage is given as bytes instead of rates.
  const measures = measuresOf(subject.kind, samples).filter(
    ({ series }) => series.length === 1
  )
  const when = ({ from }) => {
    if (telemetry.stepS * 1000 >= DAY) return formatTime(from, timezone, 'date')
    return momentText(from, timezone, telemetry.stepS < 60 ? 'seconds' : 'time')
  }
  const figures = (sample) => [
    formatBytes(sample.rxBytes),
    formatBytes(sample.txBytes),
    ...measures.map(({ series: [{ key }], format }) =>
      sample[key] == null ? NOTHING : format(sample[key])
    )
  ]
  const names = ['down', 'up', ...measures.map(({ name }) => name)]
  const holes = uncovered(samples, stretchOf(telemetry))
  const rows = [...samples, ...holes].sort((a, b) => b.from - a.from)
  return {
    headings: [t('table.from'), ...names.map((name) => t(`measures.${name}`))],
    rows: rows.map((row) => [
      when(row),
      ...(row.at ? figures(row) : [t('states.unmeasured')])
    ])
  }
}

function Cells({ cells, role, color }) {
  const styles = useStyles()
  return (
    <View role="row" style={styles.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={role}
          variant="small"
          color={color}
          style={index === 0 ? styles.time : styles.figure}
        >
          {cell}
        </Text>
      ))}
    </View>
  )
}

/** The chart's series as text. */
export function SeriesTable({ view, onClose }) {
  const telemetry = useTelemetry(
    view.subject,
    { ...view.query, points: rowsFor(view.window) },
    { live: false }
  )
  const title = t('table.title', { zone: view.timezone })
  return (
    <Dialog title={title} onClose={onClose} wide>
      <QueryState query={telemetry}>
        {(data) => {
          const { headings, rows } = cellsOf(data, view)
          return (
            <ScrollView horizontal tabIndex={0} contentContainerStyle={fill}>
              <View role="table" aria-label={title} style={fill}>
                <Cells cells={headings} role="columnheader" />
                {rows.map((cells, index) => (
                  <Cells
                    key={index}
                    cells={cells}
                    role="cell"
                    color="heading"
                  />
                ))}
              </View>
            </ScrollView>
          )
        }}
      </QueryState>
    </Dialog>
  )
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: 4,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border
  },
  time: { width: 100 },
  figure: {
    flexGrow: 1,
    width: 68,
    textAlign: 'right',
    fontVariant: ['tabular-nums']
  }
}))
