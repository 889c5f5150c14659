import { StyledProvider } from '@gluestack-style/react'
import { useColorScheme } from 'react-native'

import { ThemeContext, themes } from './context'
import { gluestackConfig } from './gluestack'
import { SystemChrome } from './SystemChrome'

/** `mode` is 'light', 'dark' or 'system'. */
export function ThemeProvider({ mode, children }) {
  const systemScheme = useColorScheme()
  const theme = themes[mode] ?? themes[systemScheme] ?? themes.light
  return (
    <ThemeContext value={theme}>
      <SystemChrome theme={theme} mode={mode} />
      <StyledProvider config={gluestackConfig} colorMode={theme.name}>
        {children}
      </StyledProvider>
    </ThemeContext>
  )
}
