import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { StyleSheet, View } from 'react-native'
import { SHORTEST_RANGE_MS } from '#rules/ranges.js'
import { contains, lengthOf, pan, zoom } from 'components/charts/timeWindow'
import { joined } from 'components/common'
import {
  Dot,
  formatDuration,
  IconButton,
  Row,
  Text,
  zoneName
} from 'components/ui'
import { useOnline } from 'store'
import { stretchText, t } from './words'

const BUTTON_ZOOM = 3
const ONE_ROW_WIDTH = 480

function detailText({ stepMs, resolutionMs }) {
  const isCoarse = resolutionMs > SHORTEST_RANGE_MS && resolutionMs >= stepMs
  if (isCoarse) return t('coarse', { every: formatDuration(resolutionMs) })
  const every = formatDuration(stepMs)
  return t(stepMs > SHORTEST_RANGE_MS ? 'averaged' : 'samples', { every })
}

function Freshness({ view }) {
  const isBehind = !useOnline() || Boolean(view.result.error)
  if (view.fixed) return null
  return (
    <Row gap={4}>
      <Dot tone={isBehind ? 'warning' : 'success'} />
      <Text variant="small">{t(isBehind ? 'notUpdating' : 'live')}</Text>
    </Row>
  )
}

/** Says what is on screen, in which zone and how finely, and moves it without gestures. */
export function WindowBar({ view, history, window, adjust, width }) {
  const { timezone, pinnedAt } = view
  const zone = t('zone', { timezone, name: zoneName(timezone, window.to) })
  const anchor = contains(window, pinnedAt) ? pinnedAt : undefined
  const panBy = (share) => adjust((now) => pan(now, lengthOf(now) * share))
  const zoomBy = (factor) => adjust((now) => zoom(now, factor, anchor))
  return (
    <Row wrap between gap={0}>
      <View style={styles.words}>
        <Row wrap style={styles.line}>
          <Text variant="strong" testID="shown-range">
            {stretchText(window, timezone)}
          </Text>
          <Freshness view={view} />
        </Row>
        <Text variant="small">
          {joined(zone, view.isStale ? t('loading') : detailText(history))}
        </Text>
      </View>
      <Row gap={0} between style={width < ONE_ROW_WIDTH && styles.ownRow}>
        <IconButton
          label={t('earlier')}
          icon={ChevronLeft}
          onPress={() => panBy(-0.5)}
        />
        <IconButton
          label={t('zoomOut')}
          icon={ZoomOut}
          onPress={() => zoomBy(1 / BUTTON_ZOOM)}
        />
        <IconButton
          label={t('zoomIn')}
          icon={ZoomIn}
          onPress={() => zoomBy(BUTTON_ZOOM)}
        />
        <IconButton
          label={t('later')}
          icon={ChevronRight}
          disabled={!view.fixed}
          onPress={() => panBy(0.5)}
        />
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 2 },
  ownRow: { width: '100%' },
  line: { rowGap: 0 }
})
