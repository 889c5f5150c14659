import { useTranslation } from 'react-i18next'

import { useAuditFacets, useSites } from 'api'
import { filterOf, namedOptions } from 'components/common'
import { formatTime } from 'components/ui'
import { boundsOf, NAMED_PERIODS } from './period'
import { actionWords } from './words'

/** The choice in the time filter that opens a dialog. */
export const ASK_PERIOD = 'ask'

export function useAuditFilters({ period, timezone, withSites }) {
  const { t } = useTranslation('audit')
  const { actors = [], actions = [] } = useAuditFacets().data ?? {}
  const sites = useSites({ live: false }).data ?? []

  function listed(key, options) {
    const filter = filterOf(t, key, [])
    filter.options.push(
      ...options.sort((a, b) => a.label.localeCompare(b.label))
    )
    return filter
  }

  const time = filterOf(t, 'period', [...NAMED_PERIODS, ASK_PERIOD])
  const { from, to } = boundsOf(period, timezone)
  if (to)
    time.options.push({
      value: period,
      label: `${formatTime(from, timezone)} – ${formatTime(to, timezone)}`
    })

  return [
    time,
    listed('actorId', namedOptions(actors)),
    withSites && listed('site', namedOptions(sites)),
    listed(
      'action',
      actions.map((action) => ({
        value: action,
        label: actionWords(t, action)
      }))
    )
  ].filter(Boolean)
}
