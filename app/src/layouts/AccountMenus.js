import CircleUser from 'lucide-react-native/icons/circle-user'
import LogOut from 'lucide-react-native/icons/log-out'
import Monitor from 'lucide-react-native/icons/monitor'
import Moon from 'lucide-react-native/icons/moon'
import Settings from 'lucide-react-native/icons/settings'
import Sun from 'lucide-react-native/icons/sun'
import { useTranslation } from 'react-i18next'

import { Menu, useToast } from 'components/ui'
import { navigate } from 'navigation'
import { useColorMode, useSignOut, useUser } from 'store'
import { useLayout, useTheme } from 'theme'

const MODE_ICONS = { system: Monitor, light: Sun, dark: Moon }

export function AccountMenus() {
  const { t } = useTranslation('shell')
  const [colorMode, setColorMode] = useColorMode()
  const { name: themeName } = useTheme()
  // A phone's navbar needs the room for the site's name. Settings has the same choice.
  const { isPhone } = useLayout()
  const user = useUser()
  const signOut = useSignOut()
  const toast = useToast()
  const modes = Object.entries(MODE_ICONS).map(([mode, icon]) => ({
    label: t(`appearance.${mode}`),
    icon,
    chosen: mode === colorMode,
    onPress: () => setColorMode(mode)
  }))
  return (
    <>
      {!isPhone && (
        <Menu
          label={t('appearance.label')}
          icon={MODE_ICONS[themeName]}
          items={modes}
        />
      )}
      <Menu
        label={t('account', { name: user.name })}
        icon={CircleUser}
        items={[
          {
            label: t('routes.Settings'),
            icon: Settings,
            onPress: () => navigate('Settings')
          },
          {
            label: t('signOut'),
            icon: LogOut,
            onPress: () => signOut().catch(toast.error)
          }
        ]}
      />
    </>
  )
}
