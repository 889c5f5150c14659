import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { WAN_TONES } from 'components/sites/health'
import { formatLatency, formatPercent } from 'components/timeline/measures'
import {
  Badge,
  Card,
  Dot,
  formatTime,
  Heading,
  NOTHING,
  Notice,
  Row,
  Text
} from 'components/ui'
import { makeStyles, useLayout } from 'theme'
import { endOf } from './availability'
import { AvailabilityStrip } from './AvailabilityStrip'
import { Outages } from './Outages'

function Figures({ wan }) {
  const { t } = useTranslation('dashboard')
  const { isPhone } = useLayout()
  const styles = useStyles()
  // What a silent site last measured is no longer true.
  const current = (value, format) =>
    wan.silent || value == null ? NOTHING : format(value)
  const figures = {
    latency: current(wan.latencyMs, formatLatency),
    loss: current(wan.lossPct, formatPercent),
    publicIp: wan.publicIp ?? NOTHING
  }
  return (
    <Row gap={0}>
      {Object.entries(figures).map(([name, value], index) => (
        <View
          key={name}
          accessible
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Text
            variant={isPhone ? 'title' : 'figure'}
            selectable
            testID={`wan-${name}`}
          >
            {value}
          </Text>
          <Text variant="small">{t(`wan.${name}`)}</Text>
        </View>
      ))}
    </Row>
  )
}

export function WanCard({ dashboard, onChooseOutage }) {
  const { t } = useTranslation('dashboard')
  const styles = useStyles()
  const { wan, availability, site } = dashboard
  const tone = WAN_TONES[wan.status]
  const status = t(`wan.${wan.status ?? 'unknown'}`)
  const timeOf = (at) => formatTime(at, site.timezone)
  return (
    <Card testID="wan">
      <Row>
        <Dot tone={tone} />
        <Heading>{t('wan.title')}</Heading>
        <Text variant="small" style={styles.since}>
          {wan.since &&
            !wan.silent &&
            t('wan.since', { status, time: timeOf(wan.since) })}
        </Text>
        <Badge tone={tone} label={status} />
      </Row>
      {wan.silent && (
        <Notice
          tone="error"
          title={t('wan.silent', { time: timeOf(wan.lastContactAt) })}
        >
          {t('wan.silentHelp')}
        </Notice>
      )}
      {wan.status ? (
        <>
          <Figures wan={wan} />
          <AvailabilityStrip availability={availability} />
          <View style={styles.rule} />
          <Outages
            now={endOf(availability)}
            outages={availability.outages}
            timezone={site.timezone}
            onChoose={onChooseOutage}
          />
        </>
      ) : (
        <Text color="muted">{t('wan.unknownHelp')}</Text>
      )}
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  since: { flex: 1 },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    marginVertical: 4
  },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
  rule: { height: 1, backgroundColor: colors.border }
}))
