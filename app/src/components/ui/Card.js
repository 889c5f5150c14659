import { Card as GluestackCard } from '@gluestack-ui/themed'
import { StyleSheet, View } from 'react-native'

import { useLayout } from 'theme'
import { Icon } from './Icon'
import { Row } from './layout'
import { Heading, Text } from './Text'

/** `flush` lets the content run to the card's edges, as a list's rows do. */
export function Card({
  title,
  eyebrow,
  actions,
  flush,
  style,
  children,
  ...props
}) {
  const hasHeader = Boolean(title || eyebrow || actions)
  return (
    <GluestackCard
      style={[flush ? styles.flush : styles.padded, style]}
      {...props}
    >
      {hasHeader && (
        <Row between wrap style={flush && styles.flushHeader}>
          <View style={styles.shrink}>
            {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
            {title ? <Heading>{title}</Heading> : null}
          </View>
          {actions ? (
            <Row wrap style={styles.shrink}>
              {actions}
            </Row>
          ) : null}
        </Row>
      )}
      {children}
    </GluestackCard>
  )
}

export function StatTile({ icon, label, value, unit, tone, hint }) {
  const { isPhone } = useLayout()
  return (
    <GluestackCard style={[styles.tile, isPhone && styles.tightTile]}>
      {icon && (
        <Icon
          as={icon}
          size={isPhone ? 18 : 22}
          color={tone ? `${tone}Mark` : 'muted'}
        />
      )}
      <View style={styles.fill}>
        <Text variant="small">{label}</Text>
        <Text variant="figure" style={isPhone && styles.tightFigure}>
          {value}
          {unit ? (
            <Text variant="small" style={styles.unit}>{` ${unit}`}</Text>
          ) : null}
        </Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </View>
    </GluestackCard>
  )
}

/** Labelled values in columns. Items with no value are left out. */
export function Facts({ items }) {
  const known = items.filter(
    (item) => item && item.value != null && item.value !== ''
  )
  return (
    <View style={styles.facts}>
      {known.map(({ label, value }) => (
        <View key={label} style={styles.fact}>
          <Text variant="small">{label}</Text>
          {typeof value === 'object' ? (
            value
          ) : (
            <Text color="heading" selectable>
              {value}
            </Text>
          )}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  padded: { padding: 16, gap: 12 },
  flush: { overflow: 'hidden' },
  flushHeader: { padding: 16, paddingBottom: 12 },
  shrink: { flexShrink: 1 },
  fill: { flex: 1, gap: 2 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 14
  },
  tightTile: { gap: 10, paddingHorizontal: 12, paddingVertical: 12 },
  tightFigure: { fontSize: 17, lineHeight: 24 },
  unit: { fontWeight: '400' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, columnGap: 24 },
  fact: { minWidth: 140, maxWidth: '100%', gap: 2 }
})
