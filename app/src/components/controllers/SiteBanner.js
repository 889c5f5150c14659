import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'

import { can } from '#rules/roles.js'
import { Banner, Button } from 'components/ui'
import { editsOf } from 'routes'

/** Why a site's data is old, or else why this screen cannot change it. */
export function SiteBanner({ route, site: { controller, limits, role } }) {
  const { t } = useTranslation('controllers')
  const edits = editsOf(route)
  const isAway = controller && controller.status !== 'online'
  const limit = edits && can(role, edits) && limits[edits]
  if (!isAway && !limit) return null

  const action = controller && can(role, 'account.manage') && (
    <Button
      small
      variant="outline"
      label={t('banner.open')}
      to="Controller"
      params={{ controllerId: controller.id }}
    />
  )
  const away =
    isAway && t(`banner.${controller.status}`, { name: controller.name })
  return (
    <Banner
      tone={isAway ? 'warning' : 'info'}
      icon={isAway ? undefined : Lock}
      action={action}
    >
      {[away, limit].filter(Boolean).join(' ')}
    </Banner>
  )
}
