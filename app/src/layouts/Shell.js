import { useEffect, useRef } from 'react'
import { KeyboardAvoidingView, Platform, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'

import { useMe, useSites } from 'api'
import { routes } from 'routes'
import {
  refreshUser,
  siteVisited,
  useCurrentSiteId,
  usePreference
} from 'store'
import { makeStyles, useLayout } from 'theme'
import { Header } from './Header'
import { preload } from './Lazy'
import { Sidebar } from './Sidebar'

const isWeb = Platform.OS === 'web'
const PRELOAD_AFTER_MS = 2500
// On iOS each page's scroller makes room for the keyboard itself.
const KEYBOARD_BEHAVIOR = Platform.select({ android: 'padding' })

/** The site in the URL; elsewhere the one last looked at, or the only one. */
function useCurrentSite(sites, siteId) {
  const dispatch = useDispatch()
  const lastId = useCurrentSiteId()
  useEffect(() => {
    if (siteId) dispatch(siteVisited(siteId))
  }, [dispatch, siteId])
  const site = sites.find(({ id }) => id === (siteId ?? lastId))
  return site ?? (!siteId && sites.length === 1 ? sites[0] : undefined)
}

function useFreshUser() {
  const dispatch = useDispatch()
  const { data: user, isFetchedAfterMount } = useMe()
  useEffect(() => {
    if (isFetchedAfterMount && user) dispatch(refreshUser(user))
  }, [dispatch, user, isFetchedAfterMount])
}

/** With every screen's code at hand, a tab keeps working offline and through a server upgrade. */
function usePreloadedScreens() {
  useEffect(() => {
    if (!isWeb) return undefined
    const timer = setTimeout(
      () => Promise.allSettled(routes.map(({ load }) => preload(load))),
      PRELOAD_AFTER_MS
    )
    return () => clearTimeout(timer)
  }, [])
}

/** After a move to another screen, the keyboard and screen reader carry on from its top. */
function useFocusOnArrival(main, place) {
  const previous = useRef(place)
  useEffect(() => {
    if (isWeb && previous.current !== place) main.current.focus()
    previous.current = place
  }, [main, place])
}

/** Navbar, sidebar and banners around the signed-in screens. */
export default function Shell({ route, siteId, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { isPhone } = useLayout()
  const sites = useSites().data ?? []
  const site = useCurrentSite(sites, siteId)
  const [isFolded] = usePreference('isSidebarFolded')
  const main = useRef(null)
  useFreshUser()
  usePreloadedScreens()
  useFocusOnArrival(
    main,
    `${siteId}/${route.pane && !isPhone ? route.parent : route.name}`
  )

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right
  }
  return (
    <GestureHandlerRootView style={[styles.shell, safeArea]}>
      <Header route={route} site={site} sites={sites} main={main} />
      <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.body}>
        {!isPhone && <Sidebar route={route} site={site} isFolded={isFolded} />}
        <View ref={main} role="main" tabIndex={-1} style={styles.main}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  )
}

const useStyles = makeStyles((colors) => ({
  shell: { flex: 1, backgroundColor: colors.navbar },
  body: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, backgroundColor: colors.page }
}))
