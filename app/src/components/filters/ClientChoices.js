import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useClients } from 'api'
import { joined, ShowMore } from 'components/common'
import { Checkbox, SearchInput, Stack, Text } from 'components/ui'

const SHOWN = 6

const macOf = ({ mac }) => mac

function among(clients) {
  const macs = new Set(clients.map(macOf))
  return (client) => macs.has(client.mac)
}

/** Ticks clients, found by search. Those `assigned` at the start, or ticked since, stay in view. */
export function ClientChoices({
  siteId,
  assigned,
  value: macs,
  onChange,
  ref
}) {
  const { t } = useTranslation('filters')
  const [search, setSearch] = useState('')
  const [kept, setKept] = useState(assigned)
  const q = useDeferredValue(search.trim())
  const { items, total } = useClients(siteId, { q, limit: SHOWN })

  const [wasAssigned, isFound, isKept] = [assigned, items, kept].map(among)
  // What was assigned stays first, and what the search found stays in its order.
  const below = (above) => {
    const isAbove = among(above)
    return [
      ...kept.filter((one) => !wasAssigned(one) && !isFound(one)),
      ...items.filter((one) => !isAbove(one))
    ]
  }

  function toggle(client, isTicked) {
    if (!isKept(client)) setKept([...kept, client])
    const others = macs.filter((mac) => mac !== client.mac)
    onChange(isTicked ? [...others, client.mac] : others)
  }
  const labelOf = (client) =>
    joined(
      client.label,
      client.label !== client.mac && client.mac,
      client.filter &&
        !wasAssigned(client) &&
        t('form.nowIn', { name: client.filter.name })
    )
  const choice = (client) => (
    <Checkbox
      key={client.mac}
      label={labelOf(client)}
      value={macs.includes(client.mac)}
      onChange={(isTicked) => toggle(client, isTicked)}
    />
  )

  return (
    <Stack gap={4}>
      <SearchInput
        ref={ref}
        label={t('form.findClient')}
        value={search}
        onChangeText={setSearch}
      />
      <Stack gap={0}>
        <ShowMore items={assigned} keyOf={macOf}>
          {(shown) => [...shown, ...below(shown)].map(choice)}
        </ShowMore>
      </Stack>
      {total === 0 && (
        <Text variant="small">{t(q ? 'form.noMatch' : 'form.noClients')}</Text>
      )}
      {total > SHOWN && (
        <Text variant="small">{t('form.more', { count: total - SHOWN })}</Text>
      )}
    </Stack>
  )
}
