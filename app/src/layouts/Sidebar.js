import X from 'lucide-react-native/icons/x'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Icon, IconButton, Link, Overlay, Row, Text } from 'components/ui'
import { routesFor } from 'navigation'
import { useUser } from 'store'
import { makeStyles, NAVBAR_HEIGHT, useLayout } from 'theme'
import { Brand } from './Navbar'

function Entry({ route, params, isCurrent, isFolded, onFollow }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  const { isPhone } = useLayout()
  const label = t(`routes.${route.name}`)
  return (
    <Link
      to={route.name}
      params={params}
      label={isFolded ? label : undefined}
      aria-current={isCurrent ? 'page' : undefined}
      active={isCurrent}
      onFollow={onFollow}
      // With only icons showing, a browser's tooltip gives the name.
      ref={(element) => element?.setAttribute?.('title', isFolded ? label : '')}
      style={[
        styles.entry,
        isCurrent && styles.current,
        { minHeight: isPhone ? 48 : 42 }
      ]}
    >
      <Icon as={route.icon} color={isCurrent ? 'heading' : 'muted'} />
      {!isFolded && (
        <Text variant={isCurrent ? 'strong' : 'body'} lines={1}>
          {label}
        </Text>
      )}
    </Link>
  )
}

function Groups({ route: current, site, isFolded, onFollow }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  const user = useUser()
  const groups = [
    { group: 'general' },
    site && { group: 'site', heading: site.name, params: { siteId: site.id } },
    { group: 'account', heading: t('accountGroup') }
  ].filter(Boolean)
  return (
    <ScrollView
      role="navigation"
      aria-label={t('mainMenu')}
      contentContainerStyle={styles.groups}
    >
      {groups.map(({ group, heading, params }) => (
        <View key={group}>
          {heading ? (
            <View style={styles.heading}>
              {isFolded ? (
                <View style={styles.rule} />
              ) : (
                <Text variant="eyebrow" color="heading" lines={1}>
                  {heading}
                </Text>
              )}
            </View>
          ) : null}
          {routesFor(group, user, site).map((route) => (
            <Entry
              key={route.name}
              {...{ route, params, isFolded, onFollow }}
              isCurrent={route.name === (current.parent ?? current.name)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  )
}

export const Sidebar = memo(function Sidebar(props) {
  const styles = useStyles()
  return (
    <View style={[styles.sidebar, { width: props.isFolded ? 64 : 240 }]}>
      <Groups {...props} />
    </View>
  )
})

export function PhoneMenu({ onClose, ...props }) {
  const { t } = useTranslation('shell')
  const styles = useStyles()
  return (
    <Overlay label={t('menu')} onClose={onClose}>
      <View style={styles.phoneMenu}>
        <Row gap={0} style={styles.phoneTop}>
          <IconButton label={t('common:close')} icon={X} onPress={onClose} />
          <Brand onFollow={onClose} />
        </Row>
        <Groups {...props} onFollow={onClose} />
      </View>
    </Overlay>
  )
}

const useStyles = makeStyles((colors) => ({
  sidebar: {
    backgroundColor: colors.sidebar,
    borderRightWidth: 1,
    borderColor: colors.border
  },
  groups: { paddingVertical: 8 },
  heading: {
    minHeight: 44,
    justifyContent: 'flex-end',
    paddingHorizontal: 23,
    paddingBottom: 8
  },
  rule: { height: 1, marginBottom: 14, backgroundColor: colors.control },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    borderLeftWidth: 3,
    borderColor: 'transparent'
  },
  current: { borderColor: colors.accent },
  phoneMenu: { flex: 1, backgroundColor: colors.sidebar },
  phoneTop: {
    height: NAVBAR_HEIGHT.phone,
    paddingHorizontal: 4,
    backgroundColor: colors.navbar,
    borderBottomWidth: 1,
    borderColor: colors.border
  }
}))
