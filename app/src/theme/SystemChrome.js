import { useEffect } from 'react'
import { Appearance, StatusBar } from 'react-native'

/** Makes the status bar, keyboard and native pickers follow the theme. */
export function SystemChrome({ theme, mode }) {
  useEffect(() => {
    Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode)
  }, [mode])
  return (
    <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
  )
}
