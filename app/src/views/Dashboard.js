import { useDashboard } from 'api'
import { NoDevices } from 'components/dashboard/NoDevices'
import { SiteHealth } from 'components/dashboard/SiteHealth'
import { SubjectTimeline } from 'components/timeline'
import { Page, QueryState } from 'components/ui'
import { useParams } from 'navigation'

function Content({ timeline }) {
  const query = useDashboard(timeline.view.subject.siteId)
  function draw(dashboard) {
    const { site, devices } = dashboard
    const isEquipped = devices.some(({ status }) => status !== 'pending')
    return isEquipped ? (
      <SiteHealth dashboard={dashboard} timeline={timeline} />
    ) : (
      <NoDevices siteId={site.id} waiting={site.deviceCounts.pending} />
    )
  }
  return <QueryState query={query}>{draw}</QueryState>
}

/** The timeline goes outside, so that its requests leave with the dashboard's. */
export default function Dashboard() {
  const { siteId } = useParams()
  return (
    <Page>
      <SubjectTimeline
        kind="site"
        siteId={siteId}
        arrange={(timeline) => <Content timeline={timeline} />}
      />
    </Page>
  )
}
