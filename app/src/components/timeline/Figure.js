import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { NOTHING } from 'components/ui'
import { ReadoutText } from './Lane'
import { t } from './words'

const ARROWS = { down: ArrowDown, up: ArrowUp }

// In a narrower chart an arrow stands for the name, and the peak goes underneath.
const ONE_LINE_WIDTH = 600

const Arrow = memo(({ as: Glyph, color }) => (
  <View aria-hidden style={styles.arrow}>
    <Glyph size={13} color={color} strokeWidth={3} />
  </View>
))

/** One series' value under the cursor, or its average over the range. */
export function Figure({ chart, format, series, moment }) {
  const figures = moment ? moment.sample : chart.history.totals
  const [value, peak] = [series.key, series.peakKey].map((key) =>
    figures?.[key] == null ? null : format(figures[key])
  )
  const missing = moment?.gap ? t(`states.${moment.gap.state}`) : NOTHING
  const isRoomy = chart.scale.width >= ONE_LINE_WIDTH
  const glyph = ARROWS[series.name]
  return (
    <View style={[styles.row, glyph && styles.column]}>
      {glyph && <Arrow as={glyph} color={series.color} />}
      <View style={[styles.words, isRoomy && styles.oneLine]}>
        <ReadoutText testID={`figure-${series.key}`}>
          {glyph && isRoomy && `${t(`measures.${series.name}`)} `}
          <ReadoutText color="heading">{value ?? missing}</ReadoutText>
          {!moment && value && ` ${t('average')}`}
        </ReadoutText>
        {series.peakKey && (
          <ReadoutText style={styles.peak}>
            {peak && peak !== value && t('peak', { value: peak })}
          </ReadoutText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3, flexShrink: 1 },
  // Equal columns keep the second figure still while the first one changes.
  column: { flex: 1, maxWidth: 300 },
  arrow: { paddingTop: 1.5 },
  words: { flexShrink: 1 },
  oneLine: { flexDirection: 'row', gap: 8 },
  peak: { minHeight: 16 }
})
