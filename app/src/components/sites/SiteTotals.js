import Globe from 'lucide-react-native/icons/globe'
import Laptop from 'lucide-react-native/icons/laptop'
import Router from 'lucide-react-native/icons/router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'

import { Grid, StatTile } from 'components/ui'

export function SiteTotals({ totals }) {
  const { t, i18n } = useTranslation('sites')
  return (
    <Grid minWidth={110}>
      <StatTile
        icon={TriangleAlert}
        tone={totals.troubled > 0 ? 'warning' : undefined}
        label={t('totals.troubled')}
        value={`${totals.troubled} / ${totals.sites}`}
      />
      <StatTile
        icon={Globe}
        tone={totals.down > 0 ? 'error' : undefined}
        label={t('totals.down')}
        value={totals.down}
      />
      <StatTile
        icon={Router}
        label={t('totals.online')}
        value={`${totals.online} / ${totals.adopted}`}
      />
      <StatTile
        icon={Laptop}
        label={t('totals.clients')}
        value={totals.clients.toLocaleString(i18n.language)}
      />
    </Grid>
  )
}
