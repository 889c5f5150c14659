import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'

import { Card, Empty, Page } from 'components/ui'
import { editsOf } from 'routes'
import { brandOf } from './words'

export const isManagedElsewhere = (route, site) =>
  site?.capabilities[route.capability] === false

/** In place of a screen that the site's controller has nothing for. */
export function ManagedElsewhere({ route, site }) {
  const { t } = useTranslation('controllers')
  const isTooOld = site.capabilities.needsUpgrade.includes(route.capability)
  const title = isTooOld
    ? t('upgrade.screen')
    : t('managedIn', { brand: brandOf(t, site.controller) })
  return (
    <Page>
      <Card>
        <Empty
          icon={Lock}
          title={title}
          message={site.limits[editsOf(route)]}
        />
      </Card>
    </Page>
  )
}
