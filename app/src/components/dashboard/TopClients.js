import { max } from 'd3-array'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTopClients } from 'api'
import { ListRow } from 'components/common'
import { stretchText } from 'components/timeline/words'
import {
  Card,
  Empty,
  formatBytes,
  Link,
  QueryState,
  Row,
  Text
} from 'components/ui'
import { useTheme } from 'theme'

const MOST_SHOWN = 10

const totalOf = (client) => client.rxBytes + client.txBytes

function Usage({ client, largest }) {
  const { t } = useTranslation('dashboard')
  const { colors } = useTheme()
  const { name, rxBytes, txBytes } = client
  const bar = (bytes, backgroundColor) => ({
    width: `${(bytes / largest) * 100}%`,
    backgroundColor
  })
  return (
    <ListRow>
      <Row between>
        <Text color="heading" lines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="strong">{formatBytes(totalOf(client))}</Text>
      </Row>
      <View style={[styles.track, { backgroundColor: colors.inset }]}>
        <View style={bar(rxBytes, colors.series[0])} />
        <View style={bar(txBytes, colors.series[1])} />
      </View>
      <Text variant="small">
        {t('top.usage', {
          down: formatBytes(rxBytes),
          up: formatBytes(txBytes)
        })}
      </Text>
    </ListRow>
  )
}

/** Follows the chart's range, so zooming in on a spike shows who caused it. */
export function TopClients({ view }) {
  const { t } = useTranslation('dashboard')
  const {
    subject: { siteId },
    query,
    fixed,
    range,
    live,
    timezone
  } = view
  const top = useTopClients(siteId, { ...query, limit: MOST_SHOWN }, { live })
  const period = fixed
    ? stretchText(fixed, timezone)
    : t('top.last', { range: t(`timeline:ranges.${range}`) })

  function list({ items }) {
    const largest = max(items, totalOf)
    if (!largest) return <Empty message={t('top.none')} />
    return items.map((client) => (
      <Link
        key={client.mac}
        to="Client"
        params={{ siteId, mac: client.mac, ...query }}
      >
        <Usage client={client} largest={largest} />
      </Link>
    ))
  }

  return (
    <Card
      flush
      title={t('top.title')}
      actions={<Text variant="small">{period}</Text>}
      testID="top-clients"
    >
      <QueryState query={top}>{list}</QueryState>
    </Card>
  )
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  track: {
    flexDirection: 'row',
    height: 5,
    borderRadius: 3,
    overflow: 'hidden'
  }
})
