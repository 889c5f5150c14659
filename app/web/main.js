import { createRoot } from 'react-dom/client'

import App from 'App'
import { watchForCrashes } from 'platform/crashReports'
import workerUrl from './service-worker.js?worker&url'

// The worker downloads every screen, which must not hold up the first one.
const WORKER_DELAY_MS = 10_000

function keepAppForOffline() {
  // Browsers allow it only on localhost and under a certificate that they trust.
  navigator.serviceWorker?.register(workerUrl).catch(console.warn)
}

if (!__DEV__) setTimeout(keepAppForOffline, WORKER_DELAY_MS)
watchForCrashes()
createRoot(document.getElementById('root')).render(<App />)
