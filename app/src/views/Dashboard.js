import { useDashboard } from 'api'
import { NoDevices } from 'components/dashboard/NoDevices'
import { SiteHealth } from 'components/dashboard/SiteHealth'
import { Page, QueryState } from 'components/ui'
import { useParams } from 'navigation'

function content(dashboard) {
  const { site, devices } = dashboard
  const isEquipped = devices.some(({ status }) => status !== 'pending')
  return isEquipped ? (
    <SiteHealth dashboard={dashboard} />
  ) : (
    <NoDevices siteId={site.id} waiting={site.deviceCounts.pending} />
  )
}

export default function Dashboard() {
  const dashboard = useDashboard(useParams().siteId)
  return (
    <Page>
      <QueryState query={dashboard}>{content}</QueryState>
    </Page>
  )
}
