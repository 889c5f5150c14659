import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useClients } from 'api'
import { joined } from 'components/common'
import { Checkbox, SearchInput, Stack, Text } from 'components/ui'

const SHOWN = 6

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

  const isIn = (list, { mac }) => list.some((other) => other.mac === mac)
  // What was assigned stays first, and what the search found stays in its order.
  const above = kept.filter((one) => isIn(assigned, one) || !isIn(items, one))
  const shown = [...above, ...items.filter((one) => !isIn(above, one))]

  function toggle(client, isTicked) {
    if (!isIn(kept, client)) setKept([...kept, client])
    const others = macs.filter((mac) => mac !== client.mac)
    onChange(isTicked ? [...others, client.mac] : others)
  }
  const labelOf = (client) =>
    joined(
      client.label,
      client.label !== client.mac && client.mac,
      client.filter &&
        !isIn(assigned, client) &&
        t('form.nowIn', { name: client.filter.name })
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
        {shown.map((client) => (
          <Checkbox
            key={client.mac}
            label={labelOf(client)}
            value={macs.includes(client.mac)}
            onChange={(isTicked) => toggle(client, isTicked)}
          />
        ))}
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
