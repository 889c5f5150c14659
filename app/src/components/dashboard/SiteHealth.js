import { StyleSheet, View } from 'react-native'
import { framing } from 'components/charts/timeWindow'
import { pinParams } from 'components/timeline/address'
import { Stack } from 'components/ui'
import { useLayout } from 'theme'
import { DeviceList } from './DeviceList'
import { Tiles } from './Tiles'
import { TopClients } from './TopClients'
import { WanCard } from './WanCard'

const AROUND_AN_OUTAGE_MS = 15 * 60_000

/** Two columns at 7:3 where they fit, and one where they do not. */
export function SiteHealth({ dashboard, timeline }) {
  const { isWide } = useLayout()
  const siteId = dashboard.site.id
  const { view, chart, events, revealChart } = timeline

  function showOutage(outage) {
    view.showWindow(framing(outage, AROUND_AN_OUTAGE_MS), {
      pin: pinParams(outage.from)
    })
    revealChart()
  }

  const devices = <DeviceList siteId={siteId} devices={dashboard.devices} />
  return (
    <Stack>
      <Tiles dashboard={dashboard} />
      <View style={[styles.columns, isWide && styles.beside]}>
        <Stack style={isWide && styles.main}>
          <WanCard dashboard={dashboard} onChooseOutage={showOutage} />
          {chart}
          {isWide && events}
        </Stack>
        <Stack style={isWide && styles.side}>
          {isWide && devices}
          <TopClients view={view} />
          {!isWide && devices}
          {!isWide && events}
        </Stack>
      </View>
    </Stack>
  )
}

const styles = StyleSheet.create({
  columns: { gap: 12 },
  beside: { flexDirection: 'row' },
  main: { flex: 7 },
  side: { flex: 3, minWidth: 300 }
})
