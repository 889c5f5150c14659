import Activity from 'lucide-react-native/icons/activity'
import Laptop from 'lucide-react-native/icons/laptop'
import Router from 'lucide-react-native/icons/router'
import Timer from 'lucide-react-native/icons/timer'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { WAN_TONES } from 'components/sites/health'
import { Grid, StatTile } from 'components/ui'
import { availabilityText } from './availability'

export const Tiles = memo(function Tiles({ dashboard }) {
  const { t } = useTranslation('dashboard')
  const { wan, availability, site, clientCount } = dashboard
  const { online, offline, total } = site.deviceCounts
  return (
    <Grid minWidth={150}>
      <StatTile
        icon={Activity}
        label={t('tiles.internet')}
        value={t(`wan.${wan.status ?? 'unknown'}`)}
        tone={WAN_TONES[wan.status]}
      />
      <StatTile
        icon={Timer}
        label={t('tiles.availability')}
        value={availabilityText(availability.uptimePct)}
      />
      <StatTile
        icon={Router}
        label={t('tiles.devices')}
        value={`${online} / ${total}`}
        tone={offline > 0 ? 'error' : undefined}
      />
      <StatTile icon={Laptop} label={t('tiles.clients')} value={clientCount} />
    </Grid>
  )
})
