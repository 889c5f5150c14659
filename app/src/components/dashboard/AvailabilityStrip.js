import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RANGES } from '#rules/ranges.js'
import { stretchOf } from 'components/timeline/history'
import { Row, Stack, Text } from 'components/ui'
import { makeStyles, useLayout } from 'theme'
import { availabilityText, endOf, segmentsOf } from './availability'

// Half hours on a phone, and quarter hours where there is room.
const SEGMENTS = { phone: 48, wide: 96 }

export const AvailabilityStrip = memo(function AvailabilityStrip({
  availability
}) {
  const { t } = useTranslation('dashboard')
  const { isPhone } = useLayout()
  const styles = useStyles()
  const spans = availability.spans.map(stretchOf)
  const to = endOf(availability)
  const segments = segmentsOf(
    spans,
    { from: to - RANGES['24h'], to },
    isPhone ? SEGMENTS.phone : SEGMENTS.wide
  )
  const percent = availabilityText(availability.uptimePct)
  return (
    <Stack gap={6}>
      <View
        accessible
        role="img"
        aria-label={t('wan.strip', { percent })}
        style={styles.strip}
      >
        {segments.map(({ state }, index) => (
          <View
            key={index}
            testID={`availability-${state}`}
            style={[styles.segment, styles[state]]}
          />
        ))}
      </View>
      <Row between>
        <Text variant="small">{t('wan.dayAgo')}</Text>
        {availability.uptimePct != null && (
          <Text variant="small" color="text">
            {t('wan.available', { percent })}
          </Text>
        )}
        <Text variant="small">{t('wan.now')}</Text>
      </Row>
    </Stack>
  )
})

const useStyles = makeStyles((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 26 },
  segment: { flex: 1, borderRadius: 2 },
  // Trouble stands taller as well as changing colour.
  unobserved: { height: 14, backgroundColor: colors.selected },
  up: { height: 14, backgroundColor: colors.successMark },
  degraded: { height: 20, backgroundColor: colors.warningMark },
  down: { height: '100%', backgroundColor: colors.errorMark }
}))
