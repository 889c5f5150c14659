import AsyncStorage from '@react-native-async-storage/async-storage'

import { optionsFor } from 'crashReports/options'
import { ignoreStorageFailure } from 'store/remembered'

const STORAGE_KEY = 'sitewave.sentryDsn'

let activeDsn
let sentry

function start(dsn) {
  if (dsn === activeDsn) return
  activeDsn = dsn
  if (!dsn) {
    sentry?.close()
    return
  }
  // Without a DSN, none of the library's code runs.
  sentry ??= require('@sentry/react-native')
  sentry.init({
    ...optionsFor(dsn),
    // The native SDKs send reports of their own, which our scrubbing never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    integrations: [
      sentry.reactNativeErrorHandlersIntegration(),
      sentry.dedupeIntegration()
    ]
  })
}

/** Starts with the last DSN, so that a crash before the server answers is reported too. */
export async function watchForCrashes() {
  const dsn =
    await AsyncStorage.getItem(STORAGE_KEY).catch(ignoreStorageFailure)
  if (activeDsn === undefined) start(dsn)
}

/** Null turns reports off. */
export function reportCrashesTo(dsn) {
  start(dsn)
  const saving = dsn
    ? AsyncStorage.setItem(STORAGE_KEY, dsn)
    : AsyncStorage.removeItem(STORAGE_KEY)
  saving.catch(ignoreStorageFailure)
}

export function reportCrash(error) {
  if (activeDsn) sentry.captureException(error)
}
