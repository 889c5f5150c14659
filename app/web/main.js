import { createRoot } from 'react-dom/client'

import App from 'App'
import { watchForCrashes } from 'platform/crashReports'

watchForCrashes()
createRoot(document.getElementById('root')).render(<App />)
