import { StyleSheet, View } from 'react-native'
import { formatBytes, formatDuration, Notice, Text } from 'components/ui'
import { formatSignal } from './measures'
import { t } from './words'

// The count that each flag is about.
const FLAGGED = { dropping: 'drops', bouncing: 'roams' }

function figuresOf(kind, { summary, totals }) {
  const count = (name) => [name, summary[name]]
  const data = [
    ['downloaded', formatBytes(totals.coveredS ? totals.rxBytes : null)],
    ['uploaded', formatBytes(totals.coveredS ? totals.txBytes : null)]
  ]
  const time = formatDuration(summary.connectedMs)
  if (kind === 'site') return [...data, ['internetUp', time]]
  if (kind === 'device') return [['online', time], count('restarts'), ...data]
  return [
    ['connected', time],
    ['drops', summary.drops - (summary.leftNormally ?? 0)],
    summary.leftNormally > 0 && count('leftNormally'),
    count('roams'),
    summary.failedJoins > 0 && count('failedJoins'),
    ...data,
    totals.rssiDbm != null && ['signal', formatSignal(totals.rssiDbm)]
  ].filter(Boolean)
}

/** The range in figures. */
export function Summary({ kind, history }) {
  const { flag } = history.summary
  return (
    <View style={styles.figures} testID="summary">
      {figuresOf(kind, history).map(([name, value]) => {
        const color = name === FLAGGED[flag] ? 'warning' : undefined
        return (
          <View key={name} accessible style={styles.figure}>
            <Text variant="small">{t(`summary.${name}`)}</Text>
            <Text variant="title" color={color} testID={`summary-${name}`}>
              {value}
              {color && (
                <Text
                  variant="small"
                  color={color}
                >{` ${t(`flags.${flag}`)}`}</Text>
              )}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

/** What the server finds worth saying about the range. */
export const Notes = ({ notes }) =>
  notes.length > 0 && (
    <Notice>
      {notes.map((note) => (
        <Text key={note}>{note}</Text>
      ))}
    </Notice>
  )

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    rowGap: 10
  },
  figure: { flexGrow: 1, minWidth: 44, maxWidth: 180 }
})
