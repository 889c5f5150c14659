import { useTranslation } from 'react-i18next'

import { useFilters, useUpdateClients } from 'api'
import { useCan } from 'components/common'
import { MIXED, ProfileField } from 'components/common/ProfileField'
import { FormDialog } from 'components/form'
import { ScheduleField } from 'components/schedules/ScheduleField'
import { useToast } from 'components/ui'

const ALL_AT_ONCE = { limit: 1000 }

const shared = (clients, field) =>
  clients.every((client) => client[field] === clients[0][field])
    ? clients[0][field]
    : MIXED

function FilterField({ siteId, mixed }) {
  const { t } = useTranslation('filters')
  const { items, total, data, error } = useFilters(siteId, ALL_AT_ONCE)
  return (
    <ProfileField
      name="filterProfileId"
      label={t('field.label')}
      none={t('field.none')}
      hint={t(total === 0 ? 'field.noneYet' : 'field.hint')}
      profiles={items}
      failed={error && !data}
      mixed={mixed}
    />
  )
}

/** Gives one client or many a filter profile and a schedule. */
export function ProfilesDialog({ siteId, clients, onClose }) {
  const { t } = useTranslation('clients')
  const toast = useToast()
  const update = useUpdateClients(siteId)
  const mayFilter = useCan('filters.edit')
  const maySchedule = useCan('schedules.edit')
  const words = { count: clients.length, name: clients[0].label }
  const defaults = {
    filterProfileId: shared(clients, 'filterProfileId'),
    scheduleProfileId: shared(clients, 'scheduleProfileId')
  }

  async function submit(values) {
    const changes = Object.entries(values).filter(
      ([field, value]) => value !== defaults[field]
    )
    if (changes.length === 0) return
    const macs = clients.map(({ mac }) => mac)
    await update.mutateAsync({ macs, ...Object.fromEntries(changes) })
    toast.success(t('profiles.done', words))
  }

  return (
    <FormDialog
      title={t('profiles.title', words)}
      defaults={defaults}
      onSubmit={submit}
      onClose={onClose}
    >
      {mayFilter && (
        <FilterField
          siteId={siteId}
          mixed={defaults.filterProfileId === MIXED}
        />
      )}
      {maySchedule && (
        <ScheduleField
          siteId={siteId}
          mixed={defaults.scheduleProfileId === MIXED}
          hint={t(
            clients.some(({ wired }) => wired)
              ? 'profiles.wiredHint'
              : 'profiles.scheduleHint'
          )}
        />
      )}
    </FormDialog>
  )
}
