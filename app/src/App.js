import { NavigationContainer, DefaultTheme } from '@react-navigation/native'
import { useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import { View } from 'react-native'
import {
  initialWindowMetrics,
  SafeAreaProvider
} from 'react-native-safe-area-context'

import { ConfirmProvider, ToastProvider } from 'components/ui'
import { CrashReports } from 'crashReports/CrashReports'
import { i18n } from 'i18n'
import { CrashBoundary } from 'layouts/CrashBoundary'
import { frame, Scene } from 'layouts/Frame'
import { linking, navigationRef } from 'navigation'
import { Navigator } from 'navigation/Navigator'
import { StoreProvider, useColorMode } from 'store'
import { ThemeProvider, useTheme } from 'theme'

// Pages name the tab themselves, after the item that they show.
const documentTitle = { enabled: false }

function Screens() {
  const { colors, isDark } = useTheme()
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page }
    }),
    [colors, isDark]
  )
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <ToastProvider>
        <ConfirmProvider>
          <NavigationContainer
            ref={navigationRef}
            linking={linking}
            theme={navigationTheme}
            documentTitle={documentTitle}
          >
            <CrashBoundary isWholeApp>
              <Navigator layout={frame} scene={Scene} />
            </CrashBoundary>
          </NavigationContainer>
        </ConfirmProvider>
      </ToastProvider>
    </View>
  )
}

function Themed({ children }) {
  const [mode] = useColorMode()
  return <ThemeProvider mode={mode}>{children}</ThemeProvider>
}

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <StoreProvider>
          <CrashReports />
          <Themed>
            <Screens />
          </Themed>
        </StoreProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  )
}
