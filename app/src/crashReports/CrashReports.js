import { useEffect } from 'react'
import { Platform } from 'react-native'

import { api } from 'api'
import { reportCrashesTo } from 'platform/crashReports'
import { useSession } from 'store'

/** The server says where crash reports go, if anywhere. */
export function CrashReports() {
  const { status, serverUrl } = useSession()
  // Starting asks the same question, and a browser would queue it behind this one.
  const server = status !== 'starting' && (Platform.OS === 'web' || serverUrl)

  useEffect(() => {
    if (!server) return undefined
    let isCurrent = true
    api.server.describe().then(
      ({ sentryDsn }) => isCurrent && reportCrashesTo(sentryDsn),
      // A phone then keeps the address that it was last told.
      () => {}
    )
    return () => (isCurrent = false)
  }, [server])

  return null
}
