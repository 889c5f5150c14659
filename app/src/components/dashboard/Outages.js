import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Glyph } from 'components/timeline/Glyph'
import { stretchText } from 'components/timeline/words'
import {
  Button,
  formatDuration,
  formatTime,
  Text,
  Touchable
} from 'components/ui'
import { radius, useLayout } from 'theme'

const SHOWN_AT_FIRST = 3

function Outage({ outage, now, timezone, onChoose }) {
  const { t } = useTranslation('dashboard')
  const { controlSize } = useLayout()
  const from = Date.parse(outage.from)
  const stretch = { from, to: outage.to ? Date.parse(outage.to) : now }
  const when = outage.to
    ? stretchText(stretch, timezone)
    : `${formatTime(from, timezone)} – ${t('wan.ongoing')}`
  return (
    <Touchable
      onPress={() => onChoose(stretch)}
      style={[styles.row, { minHeight: controlSize }]}
    >
      <Glyph type="wanDown" size={13} />
      <View style={styles.words}>
        <Text color="heading">{t(`wan.${outage.reason}`)}</Text>
        <Text variant="small">{when}</Text>
      </View>
      <Text variant="strong">{formatDuration(stretch.to - from)}</Text>
    </Touchable>
  )
}

/** Newest first. Choosing one opens it on the chart. */
export function Outages({ outages, ...shared }) {
  const { t } = useTranslation('dashboard')
  const [showsAll, setShowsAll] = useState(false)
  if (outages.length === 0)
    return <Text color="muted">{t('wan.noOutages')}</Text>

  const sorted = [...outages].sort(
    (a, b) => Date.parse(b.from) - Date.parse(a.from)
  )
  const shown = showsAll ? sorted : sorted.slice(0, SHOWN_AT_FIRST)
  return (
    <View role="group" aria-label={t('wan.outages')} style={styles.list}>
      {shown.map((outage) => (
        <Outage key={outage.from} outage={outage} {...shared} />
      ))}
      {shown.length < outages.length && (
        <Button
          small
          variant="ghost"
          label={t('wan.allOutages', { count: outages.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -8, marginVertical: -6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    borderRadius: radius.control
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10
  }
})
