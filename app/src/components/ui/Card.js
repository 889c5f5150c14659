import { Card as GluestackCard } from '@gluestack-ui/themed'
import { StyleSheet, View } from 'react-native'

import { Row } from './layout'
import { Heading } from './Text'

/** `flush` lets the content run to the card's edges, as a list's rows do. */
export function Card({ title, actions, flush, style, children, ...props }) {
  const hasHeader = Boolean(title || actions)
  return (
    <GluestackCard
      style={[flush ? styles.flush : styles.padded, style]}
      {...props}
    >
      {hasHeader && (
        <Row between wrap style={flush && styles.flushHeader}>
          <View style={styles.shrink}>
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

const styles = StyleSheet.create({
  padded: { padding: 16, gap: 12 },
  flush: { overflow: 'hidden' },
  flushHeader: { padding: 16, paddingBottom: 12 },
  shrink: { flexShrink: 1 }
})
