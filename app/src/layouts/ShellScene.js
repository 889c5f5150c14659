import { useIsFocused } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ScreenVisible, useSites } from 'api'
import {
  isManagedElsewhere,
  ManagedElsewhere
} from 'components/controllers/ManagedElsewhere'
import { SiteBanner } from 'components/controllers/SiteBanner'
import { Button, ErrorState, Loading, Page, QueryState } from 'components/ui'
import { mayOpen, PageContext } from 'navigation'
import { routeNamed } from 'routes'
import { useUser } from 'store'
import { makeStyles, useLayout } from 'theme'
import { CrashBoundary } from './CrashBoundary'
import { Lazy } from './Lazy'
import { SiteTabs } from './SiteTabs'

function Refusal({ status }) {
  const { t } = useTranslation('shell')
  return (
    <Page
      actions={<Button variant="outline" label={t('backToSites')} to="Sites" />}
    >
      <ErrorState error={{ status }} />
    </Page>
  )
}

/** A view is drawn only once its site is known and the person may open it. */
function Admitted({ route, params, site, placement, sites }) {
  const user = useUser()
  if (params.siteId && !site) {
    // The list may be older than the site, so a refresh under way gets its chance.
    return (
      <QueryState query={sites}>
        {() =>
          sites.isFetching && !sites.isFetchedAfterMount ? (
            <Loading />
          ) : (
            <Refusal status={404} />
          )
        }
      </QueryState>
    )
  }
  if (!mayOpen(route, user, site)) return <Refusal status={403} />
  if (isManagedElsewhere(route, site))
    return <ManagedElsewhere route={route} site={site} />
  return (
    <>
      {site && placement !== 'pane' && <SiteBanner route={route} site={site} />}
      <Lazy load={route.load} />
    </>
  )
}

function Placed({ route, params, placement }) {
  const sites = useSites({ live: false })
  const site = sites.data?.find(({ id }) => id === params.siteId)
  const page = useMemo(
    () => ({ route, params, site, placement }),
    [route, params, site, placement]
  )
  // One item's state, such as a half-open dialog, never carries over to the next.
  const identity = route.path.replace(/:(\w+)/g, (_, name) => params[name])
  return (
    <PageContext value={page}>
      <CrashBoundary key={identity}>
        <Admitted {...page} sites={sites} />
      </CrashBoundary>
    </PageContext>
  )
}

function Columns({ route, params }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  const hasPane = useLayout().isWide && route.pane
  return (
    <View style={styles.columns}>
      <View style={hasPane ? styles.besidePane : styles.fill}>
        <Placed
          route={hasPane ? routeNamed(route.parent) : route}
          params={params}
          placement={hasPane ? 'besidePane' : 'page'}
        />
      </View>
      {hasPane && (
        <View
          role="region"
          aria-label={t(`routes.${route.name}`)}
          style={styles.pane}
        >
          <Placed route={route} params={params} placement="pane" />
        </View>
      )}
    </View>
  )
}

/** A signed-in screen: under a site's tabs on a phone, or beside its list on a wide screen. */
export default function ShellScene({ route, params }) {
  const { isPhone } = useLayout()
  const columns = <Columns route={route} params={params} />
  return (
    <ScreenVisible value={useIsFocused()}>
      {isPhone && route.group === 'site' ? (
        <SiteTabs route={route} siteId={params.siteId}>
          {columns}
        </SiteTabs>
      ) : (
        columns
      )}
    </ScreenVisible>
  )
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  besidePane: { width: '38%', maxWidth: 720 },
  pane: { flex: 1, borderLeftWidth: 1, borderColor: colors.border }
}))
