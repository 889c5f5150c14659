import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'

import { Button } from 'components/ui'
import { usePreference } from 'store'
import { useLayout } from 'theme'
import { Banners } from './Banners'
import { Navbar } from './Navbar'
import { PhoneMenu } from './Sidebar'

function SkipLink({ onPress }) {
  const { t } = useTranslation('shell')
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

/** Memoised, because the shell is drawn again with each letter that a search adds to the address. */
export const Header = memo(function Header({ route, site, sites, main }) {
  const { isPhone } = useLayout()
  const [isFolded, setFolded] = usePreference('isSidebarFolded')
  const [isMenuOpen, setMenuOpen] = useState(false)
  return (
    <View role="banner">
      {Platform.OS === 'web' && (
        <SkipLink onPress={() => main.current.focus()} />
      )}
      <Navbar
        route={route}
        site={site}
        sites={sites}
        isMenuOpen={isPhone ? isMenuOpen : !isFolded}
        onMenu={() => (isPhone ? setMenuOpen(true) : setFolded(!isFolded))}
      />
      <Banners />
      {isPhone && isMenuOpen && (
        <PhoneMenu
          route={route}
          site={site}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  skip: { position: 'absolute', top: 14, left: 12, zIndex: 1 },
  offScreen: { top: -100 }
})
