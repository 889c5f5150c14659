import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSearch } from 'api'
import { joined } from 'components/common'
import { errorText } from 'components/ui'
import { routesFor } from 'navigation'
import { routeNamed } from 'routes'
import { useOnline, useUser } from 'store'
import { Finder } from './Finder'
import { matches } from './matching'

/** Where each kind of hit opens, and the list whose icon it wears. */
const KINDS = {
  site: {
    list: 'Sites',
    to: 'Dashboard',
    params: ({ id }) => ({ siteId: id })
  },
  device: {
    list: 'Devices',
    to: 'Device',
    params: ({ siteId, id }) => ({ siteId, deviceId: id })
  },
  client: {
    list: 'Clients',
    to: 'Client',
    params: ({ siteId, id }) => ({ siteId, mac: id })
  },
  ssid: {
    list: 'Wifi',
    to: 'Wifi',
    params: ({ siteId, id }) => ({ siteId, ssid: id })
  }
}

function useScreens(site) {
  const { t } = useTranslation('shell')
  const user = useUser()
  return ['general', site && 'site', 'account']
    .filter(Boolean)
    .flatMap((group) =>
      routesFor(group, user, site).map(({ name, icon }) => ({
        key: name,
        label: t(`routes.${name}`),
        detail: group === 'site' ? site.name : null,
        kind: t('search.kinds.screen'),
        icon,
        to: name,
        params: group === 'site' ? { siteId: site.id } : {}
      }))
    )
}

/** Finds screens here, and sites, devices, networks and clients on the server. */
export function QuickSearch({ site, onClose }) {
  const { t } = useTranslation('shell')
  const [text, setText] = useState('')
  const typed = text.trim()
  const isOnline = useOnline()
  const search = useSearch(typed)
  const screens = useScreens(site).filter(({ label }) => matches(label, typed))
  const isSearching = typed !== '' && search.isFetching

  const hits = ((typed && isOnline && search.data?.items) || []).map((hit) => ({
    key: `${hit.kind}:${hit.siteId}:${hit.id}`,
    label: hit.label,
    detail: joined(hit.kind !== 'site' && hit.siteName, hit.detail),
    kind: t(`search.kinds.${hit.kind}`),
    icon: routeNamed(KINDS[hit.kind].list).icon,
    to: KINDS[hit.kind].to,
    params: KINDS[hit.kind].params(hit)
  }))
  const results = [...screens, ...hits]

  function note() {
    if (!isOnline) return t('search.offline')
    if (search.error) return errorText(search.error)
    if (results.length === 0)
      return isSearching
        ? t('search.searching')
        : t('search.nothing', { text: typed })
    return null
  }

  return (
    <Finder
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      text={text}
      onChangeText={setText}
      results={results}
      isSearching={isSearching && screens.length === 0}
      note={note()}
      onClose={onClose}
    />
  )
}
