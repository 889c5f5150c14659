import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { toneOfSite } from 'components/sites/health'
import { routeNamed } from 'routes'
import { Finder } from './Finder'
import { matches } from './matching'

const MOST_SHOWN = 50

/** Changes site and stays on the same tab, named by `tab`. */
export function SiteFinder({ sites, tab, onClose }) {
  const { t } = useTranslation('shell')
  const [text, setText] = useState('')
  const found = sites
    .filter(({ name }) => matches(name, text))
    .sort((a, b) => a.name.localeCompare(b.name))
  const results = found.slice(0, MOST_SHOWN).map((site) => ({
    key: site.id,
    label: site.name,
    kind: t(`sites.wan.${site.wanStatus ?? 'unknown'}`),
    tone: toneOfSite(site),
    to: tab,
    params: { siteId: site.id }
  }))
  const allSites = {
    key: 'all',
    label: t('sites.all'),
    icon: routeNamed('Sites').icon,
    to: 'Sites'
  }

  function note() {
    if (found.length === 0) return t('search.nothing', { text })
    return found.length > MOST_SHOWN
      ? t('sites.more', { count: found.length - MOST_SHOWN })
      : null
  }

  return (
    <Finder
      label={t('sites.choose')}
      placeholder={t('sites.placeholder')}
      text={text}
      onChangeText={setText}
      results={text ? results : [allSites, ...results]}
      note={note()}
      onClose={onClose}
    />
  )
}
