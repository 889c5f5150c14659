import { StyleSheet, View } from 'react-native'
import { formatBytes, formatDuration, Notice, Stack, Text } from 'components/ui'
import { formatSignal } from './measures'
import { t } from './words'

function figuresOf(kind, { summary, totals }) {
  const count = (name, color) => [name, summary[name], summary[name] && color]
  const data = [
    ['downloaded', formatBytes(totals.coveredS ? totals.rxBytes : null)],
    ['uploaded', formatBytes(totals.coveredS ? totals.txBytes : null)]
  ]
  const time = formatDuration(summary.connectedMs)
  if (kind === 'site') return [['internetUp', time], ...data]
  if (kind === 'device') {
    return [['online', time], count('restarts', 'warning'), ...data]
  }
  return [
    ['connected', time],
    count('drops', 'error'),
    count('roams'),
    summary.failedJoins > 0 && count('failedJoins', 'warning'),
    ...data,
    totals.rssiDbm != null && ['signal', formatSignal(totals.rssiDbm)]
  ].filter(Boolean)
}

/** The range in figures, and what the server finds worth saying about it. */
export function Summary({ kind, history }) {
  const { flag, notes } = history.summary
  return (
    <Stack>
      <View style={styles.figures} testID="summary">
        {figuresOf(kind, history).map(([name, value, color]) => (
          <View key={name} accessible style={styles.figure}>
            <Text variant="small">{t(`summary.${name}`)}</Text>
            <Text
              variant="title"
              color={color || undefined}
              testID={`summary-${name}`}
            >
              {value}
            </Text>
          </View>
        ))}
      </View>
      {(flag || notes.length > 0) && (
        <Notice
          tone={flag ? 'warning' : 'info'}
          title={flag && t(`flags.${flag}`)}
        >
          {notes.map((note) => (
            <Text key={note}>{note}</Text>
          ))}
        </Notice>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    rowGap: 10
  },
  figure: { flexGrow: 1, minWidth: 56, maxWidth: 160 }
})
