import Building from 'lucide-react-native/icons/building-2'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'

import { Sparkline } from 'components/charts/Sparkline'
import { Identity, joined, TwoLines } from 'components/common'
import {
  Badge,
  formatDuration,
  formatTime,
  Icon,
  Row,
  Stack,
  Text
} from 'components/ui'
import { toneOfSite, WAN_TONES } from './health'

const ICONS = {
  error: CircleAlert,
  warning: TriangleAlert,
  info: Info,
  success: CircleCheck,
  neutral: CircleDashed
}

export const SiteName = ({ site, children }) => (
  <Identity
    icon={Building}
    tone={toneOfSite(site)}
    name={site.name}
    detail={joined(
      site.controller?.name,
      site.country,
      site.timezone.replaceAll('_', ' ')
    )}
  >
    {children}
  </Identity>
)

/** What is wrong and since when, or that nothing is. */
export function SiteStatus({ site }) {
  const { t } = useTranslation('sites')
  const tone = toneOfSite(site)
  const [worst, ...others] = site.problems
  const calm =
    tone === 'success'
      ? 'healthy'
      : site.deviceCounts.total > 0
        ? 'waiting'
        : 'noDevices'
  const since =
    worst?.since &&
    t('since', {
      time: formatTime(worst.since, site.timezone, 'zoned'),
      duration: formatDuration(Date.now() - new Date(worst.since))
    })
  return (
    <Row>
      <Icon as={ICONS[tone]} color={`${tone}Mark`} />
      {worst ? (
        <TwoLines
          variant="strong"
          color={tone}
          top={joined(
            t(`problems.${worst.code}`, { count: worst.count }),
            others.length > 0 && t('moreProblems', { count: others.length })
          )}
          bottom={since}
        />
      ) : (
        <Text color="muted">{t(calm)}</Text>
      )}
    </Row>
  )
}

function WanBadge({ site: { wanStatus } }) {
  const { t } = useTranslation('sites')
  return (
    <Badge
      tone={WAN_TONES[wanStatus]}
      label={t(`wan.${wanStatus ?? 'unknown'}`)}
    />
  )
}

export function SiteWan({ site }) {
  const { t } = useTranslation('sites')
  const isMeasured = site.wanStatus !== 'down' && site.latencyMs != null
  return (
    <Row>
      <WanBadge site={site} />
      {isMeasured && (
        <Text variant="small" lines={1}>
          {t('latency', { ms: Math.round(site.latencyMs) })}
        </Text>
      )}
    </Row>
  )
}

function deviceWords(
  t,
  { total, online, offline, pending },
  onlineKey = 'online'
) {
  return [
    total === 0
      ? t('deviceCount', { count: 0 })
      : t(onlineKey, { count: online }),
    joined(
      offline > 0 && t('offline', { count: offline }),
      pending > 0 && t('pending', { count: pending })
    )
  ]
}

export function SiteDevices({ site }) {
  const { t } = useTranslation('sites')
  const [top, bottom] = deviceWords(t, site.deviceCounts)
  return <TwoLines top={top} bottom={bottom} />
}

export function SiteTraffic({ site, width }) {
  const { t } = useTranslation('sites')
  return (
    <Sparkline
      values={site.sparkline}
      width={width}
      label={t('trafficOf', { name: site.name })}
    />
  )
}

export function SiteCard({ site }) {
  const { t } = useTranslation('sites')
  return (
    <Stack gap={10}>
      <SiteName site={site}>
        <WanBadge site={site} />
      </SiteName>
      <SiteStatus site={site} />
      <Row between>
        <TwoLines
          top={joined(...deviceWords(t, site.deviceCounts, 'devicesOnline'))}
          bottom={t('clientCount', { count: site.clientCount })}
        />
        <SiteTraffic site={site} width={96} />
      </Row>
    </Stack>
  )
}
