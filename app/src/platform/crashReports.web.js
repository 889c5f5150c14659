const MOST_WAITING = 10

// Errors wait here until the server has named a DSN and the library has loaded.
const waiting = []
let report = (error) => waiting.length < MOST_WAITING && waiting.push(error)

export const reportCrash = (error) => report(error)

export function watchForCrashes() {
  window.addEventListener('error', ({ error }) => error && reportCrash(error))
  window.addEventListener('unhandledrejection', ({ reason }) =>
    reportCrash(reason)
  )
}

/** Null turns reports off. */
export async function reportCrashesTo(dsn) {
  // An ad blocker may refuse the file, and the app must carry on.
  const sdk = dsn && (await import('crashReports/browserSdk').catch(() => null))
  report = sdk ? sdk.startSdk(dsn) : () => {}
  waiting.splice(0).forEach(reportCrash)
}
