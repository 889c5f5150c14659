import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import MenuIcon from 'lucide-react-native/icons/menu'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { QuickSearch, SiteFinder } from 'components/search'
import { toneOfSite } from 'components/sites/health'
import {
  Dot,
  Icon,
  IconButton,
  Link,
  Logo,
  Row,
  Text,
  Touchable,
  useShortcut
} from 'components/ui'
import { makeStyles, NAVBAR_HEIGHT, radius, TOUCH_SIZE, useLayout } from 'theme'
import { AccountMenus } from './AccountMenus'

const isSearchKey = ({ key, ctrlKey, metaKey }, { isTyping }) =>
  ctrlKey || metaKey ? key?.toLowerCase() === 'k' : key === '/' && !isTyping

const tabOf = (route) =>
  route.parent ?? (route.group === 'site' ? route.name : 'Dashboard')

export function Brand({ onFollow }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Link to="Sites" onFollow={onFollow} style={styles.brand}>
      <Logo />
      <Text variant="title" style={styles.name}>
        {t('product')}
      </Text>
    </Link>
  )
}

function SiteButton({ site, onPress }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  const { isPhone } = useLayout()
  return (
    <Touchable
      aria-label={
        site ? t('sites.current', { name: site.name }) : t('sites.choose')
      }
      aria-haspopup="dialog"
      onPress={onPress}
      style={[
        styles.picker,
        isPhone ? styles.phoneSite : [styles.framed, styles.site]
      ]}
    >
      {site && <Dot tone={toneOfSite(site)} />}
      <Text
        variant={isPhone ? 'title' : 'strong'}
        lines={1}
        style={styles.siteName}
      >
        {site?.name ?? t('sites.choose')}
      </Text>
      <Icon as={ChevronsUpDown} size={15} />
    </Touchable>
  )
}

function SearchButton({ onPress }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  if (useLayout().isPhone)
    return (
      <IconButton label={t('search.label')} icon={Search} onPress={onPress} />
    )
  return (
    <Touchable
      aria-haspopup="dialog"
      aria-keyshortcuts="/ Control+K"
      onPress={onPress}
      style={[styles.picker, styles.framed, styles.search]}
    >
      <Icon as={Search} size={16} />
      <Text color="muted" lines={1} style={styles.fill}>
        {t('search.label')}
      </Text>
      <Text aria-hidden variant="small" style={styles.key}>
        /
      </Text>
    </Touchable>
  )
}

export function Navbar({ route, site, sites, isMenuOpen, onMenu }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  const { isPhone } = useLayout()
  const [finder, setFinder] = useState(null)
  const closeFinder = () => setFinder(null)
  useShortcut(isSearchKey, () => setFinder('search'))

  const hasSiteButton = sites.length > 0
  return (
    <Row gap={isPhone ? 0 : 8} style={[styles.bar, isPhone && styles.phoneBar]}>
      <Row gap={isPhone ? 0 : 8} style={!isPhone && styles.start}>
        <IconButton
          label={t('menu')}
          icon={MenuIcon}
          aria-expanded={isMenuOpen}
          onPress={onMenu}
        />
        {!(isPhone && hasSiteButton) && <Brand />}
      </Row>
      {hasSiteButton && (
        <SiteButton site={site} onPress={() => setFinder('site')} />
      )}
      {isPhone && <View style={styles.fill} />}
      <SearchButton onPress={() => setFinder('search')} />
      {!isPhone && <View style={styles.fill} />}
      <AccountMenus />
      {finder === 'search' && <QuickSearch site={site} onClose={closeFinder} />}
      {finder === 'site' && (
        <SiteFinder sites={sites} tab={tabOf(route)} onClose={closeFinder} />
      )}
    </Row>
  )
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  siteName: { flexGrow: 1, flexShrink: 1 },
  bar: {
    height: NAVBAR_HEIGHT.wide,
    paddingHorizontal: 14,
    borderBottomWidth: 1,
    borderColor: colors.border
  },
  phoneBar: { height: NAVBAR_HEIGHT.phone, paddingHorizontal: 4 },
  start: { width: 238 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 6,
    borderRadius: radius.control
  },
  name: { fontSize: 18, fontWeight: '700', letterSpacing: -0.3 },
  picker: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: radius.control
  },
  framed: { height: 36, borderWidth: 1, borderColor: colors.control },
  site: { minWidth: 200, maxWidth: 320 },
  phoneSite: { minHeight: TOUCH_SIZE },
  search: { width: 280 },
  key: {
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: 4
  }
}))
