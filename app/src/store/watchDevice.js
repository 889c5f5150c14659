import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

/** Tells React Query when the phone loses or finds a network, and when the app is out of sight. */
export function watchDevice() {
  // By default NetInfo probes an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false)
  )
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active')
  )
  return () => {
    stopNetInfo()
    appState.remove()
  }
}
