import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { TabView } from 'react-native-tab-view'

import { useSites } from 'api'
import { Link, Text } from 'components/ui'
import { navigate, routesFor } from 'navigation'
import { useUser } from 'store'
import { makeStyles, TOUCH_SIZE } from 'theme'

const PEEK = 80

/** The library's own bar has no links, so a tab could not be opened or copied as one. */
function TabLinks({ tabs, current, siteId }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  const bar = useRef(null)
  const [offsets, setOffsets] = useState({})
  const offset = offsets[current] ?? 0
  useEffect(() => {
    bar.current?.scrollTo({ x: Math.max(0, offset - PEEK) })
  }, [offset])

  const measure =
    (name) =>
    ({ nativeEvent }) =>
      setOffsets((known) => ({ ...known, [name]: nativeEvent.layout.x }))

  return (
    <View role="navigation" aria-label={t('siteTabs')} style={styles.bar}>
      <ScrollView
        ref={bar}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ name }) => {
          const isCurrent = name === current
          return (
            <Link
              key={name}
              to={name}
              params={{ siteId }}
              aria-current={isCurrent ? 'page' : undefined}
              accessibilityState={{ selected: isCurrent }}
              onLayout={measure(name)}
              style={[styles.tab, isCurrent && styles.current]}
            >
              <Text variant="strong" color={isCurrent ? 'heading' : 'muted'}>
                {t(`routes.${name}`)}
              </Text>
            </Link>
          )
        })}
      </ScrollView>
    </View>
  )
}

/** The URL decides the tab. Swiping is off, because a sideways drag scrubs a chart. */
export function SiteTabs({ route, siteId, children }) {
  const user = useUser()
  const { width } = useWindowDimensions()
  const site = useSites({ live: false }).data?.find(({ id }) => id === siteId)
  const tabs = site ? routesFor('site', user, site) : []
  const index = tabs.indexOf(route)
  if (index < 0) return children
  return (
    <TabView
      navigationState={{
        index,
        routes: tabs.map(({ name }) => ({ key: name }))
      }}
      onIndexChange={(next) =>
        next !== index && navigate(tabs[next].name, { siteId })
      }
      renderTabBar={() => (
        <TabLinks tabs={tabs} current={route.name} siteId={siteId} />
      )}
      renderScene={({ route: { key } }) =>
        key === route.name ? children : null
      }
      initialLayout={{ width }}
      swipeEnabled={false}
      keyboardDismissMode="none"
      animationEnabled={false}
    />
  )
}

const useStyles = makeStyles((colors) => ({
  bar: {
    backgroundColor: colors.navbar,
    borderBottomWidth: 1,
    borderColor: colors.border
  },
  tabs: { flexGrow: 1, paddingHorizontal: 4 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent'
  },
  current: { borderColor: colors.accent }
}))
