import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { nameBrowserTab } from 'platform/browserTab'

/** Names the browser's tab, most specific part first. With no parts it leaves the name alone. */
export function useDocumentTitle(...parts) {
  const { t } = useTranslation()
  const named = [...new Set(parts.filter(Boolean))]
  const title = named.length > 0 && [...named, t('product')].join(' · ')
  useEffect(() => {
    if (title) nameBrowserTab(title)
  }, [title])
}
