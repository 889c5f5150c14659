import Funnel from 'lucide-react-native/icons/funnel'
import { useTranslation } from 'react-i18next'

import { Identity, joined, TwoLines } from 'components/common'
import { Badge, Stack } from 'components/ui'

const TONES = {
  applied: 'success',
  applying: 'info',
  partly: 'warning',
  failed: 'error'
}

function stateOf({ clientMacs, deployment, listGaps = [] }) {
  const { applied, total, devices } = deployment
  if (total === 0) return 'noRouter'
  if (clientMacs.length === 0) return 'unused'
  if (devices.some(({ state }) => state === 'failed')) return 'failed'
  if (applied < total) return 'applying'
  return listGaps.some(({ gap }) => gap === 'missing') ? 'partly' : 'applied'
}

export function FilterStatus({ filter }) {
  const { t } = useTranslation('filters')
  const state = stateOf(filter)
  return <Badge tone={TONES[state]} label={t(`states.${state}`)} />
}

export const FilterName = ({ filter, children }) => (
  <Identity icon={Funnel} name={filter.name} detail={filter.siteName}>
    {children}
  </Identity>
)

export function FilterRules({ filter }) {
  const { t } = useTranslation('filters')
  const counted = (key, { length: count }) => count > 0 && t(key, { count })
  return (
    <TwoLines
      top={
        filter.categories.map((id) => t(`categories.${id}`)).join(', ') ||
        t('noCategories')
      }
      bottom={joined(
        counted('blockedCount', filter.blockedDomains),
        counted('allowedCount', filter.allowedDomains)
      )}
    />
  )
}

export function FilterClients({ filter: { clients } }) {
  const { t } = useTranslation('filters')
  return (
    <TwoLines
      top={t('clients', { count: clients.length })}
      bottom={clients.map(({ label }) => label).join(', ')}
    />
  )
}

export const FilterCard = ({ filter }) => (
  <Stack gap={8}>
    <FilterName filter={filter}>
      <FilterStatus filter={filter} />
    </FilterName>
    <FilterRules filter={filter} />
    {filter.clients.length > 0 && <FilterClients filter={filter} />}
  </Stack>
)
