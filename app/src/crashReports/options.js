import { Platform } from 'react-native'

import { appVersion } from 'platform/appVersion'
import { scrubEvent } from './scrub'

/** Errors and nothing else: no breadcrumbs, sessions, traces or screenshots. */
export const optionsFor = (dsn) => ({
  dsn,
  release: `sitewave@${appVersion()}`,
  environment: Platform.OS,
  defaultIntegrations: false,
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  beforeSend: scrubEvent
})
