import { Platform, StyleSheet } from 'react-native'
import { Dialog, Heading, Row, Stack, Text } from 'components/ui'
import { t } from './words'

const WAYS = Platform.OS === 'web' ? ['mouse', 'touch', 'keys'] : ['touch']

export function ChartHelp({ onClose }) {
  return (
    <Dialog title={t('help.title')} onClose={onClose}>
      {WAYS.map((way) => (
        <Stack key={way} gap={6}>
          <Heading level={3} variant="eyebrow">
            {t(`help.${way}`)}
          </Heading>
          {t(`help.${way}Moves`, { returnObjects: true }).map(([how, what]) => (
            <Row key={how} style={styles.move}>
              <Text color="heading" style={styles.half}>
                {how}
              </Text>
              <Text style={styles.half}>{what}</Text>
            </Row>
          ))}
        </Stack>
      ))}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  move: { alignItems: 'flex-start' },
  half: { flex: 1 }
})
