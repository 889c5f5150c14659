import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Platform, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'

import { useMe, useSites } from 'api'
import { Button } from 'components/ui'
import { routes } from 'routes'
import {
  refreshUser,
  siteVisited,
  useCurrentSiteId,
  usePreference
} from 'store'
import { makeStyles, useLayout } from 'theme'
import { Banners } from './Banners'
import { preload } from './Lazy'
import { Navbar } from './Navbar'
import { PhoneMenu, Sidebar } from './Sidebar'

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

function SkipLink({ onPress }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  const [isFocused, setFocused] = useState(false)
  return (
    <View style={[styles.skip, !isFocused && styles.offScreen]}>
      <Button
        label={t('skip')}
        onPress={onPress}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  )
}

/** Navbar, sidebar and banners around the signed-in screens. */
export default function Shell({ route, siteId, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { isPhone } = useLayout()
  const sites = useSites().data ?? []
  const site = useCurrentSite(sites, siteId)
  const [isFolded, setFolded] = usePreference('isSidebarFolded')
  const [isMenuOpen, setMenuOpen] = useState(false)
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
      <View role="banner">
        <Navbar
          route={route}
          site={site}
          sites={sites}
          isMenuOpen={isPhone ? isMenuOpen : !isFolded}
          onMenu={() => (isPhone ? setMenuOpen(true) : setFolded(!isFolded))}
          skipLink={isWeb && <SkipLink onPress={() => main.current.focus()} />}
        />
        <Banners />
      </View>
      <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.body}>
        {!isPhone && <Sidebar route={route} site={site} isFolded={isFolded} />}
        <View ref={main} role="main" tabIndex={-1} style={styles.main}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {isPhone && isMenuOpen && (
        <PhoneMenu
          route={route}
          site={site}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </GestureHandlerRootView>
  )
}

const useStyles = makeStyles((colors) => ({
  shell: { flex: 1, backgroundColor: colors.navbar },
  body: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, backgroundColor: colors.page },
  skip: { position: 'absolute', left: 12, zIndex: 1 },
  offScreen: { top: -100 }
}))
