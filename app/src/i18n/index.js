import { createInstance } from 'i18next'

import * as en from './en'

export const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: { ...en } },
  initAsync: false,
  // React escapes what it renders, so names arrive on screen as typed.
  interpolation: { escapeValue: false }
})

i18n.init()
