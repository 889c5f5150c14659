import { useTranslation } from 'react-i18next'

import { useRouterDeployment } from 'api'
import { DevicesBehind } from 'components/common'
import { Notice } from 'components/ui'
import { useSite } from 'navigation'

function RouterNotice({ siteId, feature }) {
  const { t } = useTranslation('clients')
  const { data } = useRouterDeployment(siteId, feature)
  if (!data) return null
  const title = t(`wiredBlock.${feature}`)
  if (data.total === 0) {
    return (
      <Notice tone="warning" title={title}>
        {t('wiredBlock.noRouter')}
      </Notice>
    )
  }
  const isIn = (wanted) => data.devices.some(({ state }) => state === wanted)
  if (!isIn('failed') && !isIn('pending')) return null
  return (
    <Notice
      tone={isIn('failed') ? 'error' : 'warning'}
      title={isIn('failed') ? title : t('wiredBlock.offline')}
    >
      <DevicesBehind siteId={siteId} devices={data.devices} />
    </Notice>
  )
}

/** Says so if no router cuts off a wired client that is blocked or on a schedule. */
export function WiredBlockNotice({ client: { wired, blocked, schedule } }) {
  const { id, capabilities } = useSite()
  if (!wired || !capabilities.blocksAtRouter) return null
  if (!blocked && !schedule) return null
  return <RouterNotice siteId={id} feature={blocked ? 'blocks' : 'schedules'} />
}
