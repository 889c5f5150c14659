import Ban from 'lucide-react-native/icons/ban'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Pencil from 'lucide-react-native/icons/pencil'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useUpdateClient, useUpdateClients } from 'api'
import { question, RenameDialog, useAction, useCan } from 'components/common'
import { ProfilesDialog } from './ProfilesDialog'

/** What this person may do to one client or to many, and the dialog that it may open. */
export function useClientActions(siteId) {
  const { t } = useTranslation('clients')
  const mayEdit = useCan('clients.edit')
  const mayFilter = useCan('filters.edit')
  const maySchedule = useCan('schedules.edit')
  const act = useAction()
  const update = useUpdateClient(siteId)
  const updateMany = useUpdateClients(siteId)
  const [renamed, rename] = useState(null)
  const [assigned, assign] = useState(null)

  function setBlocked(clients, blocked) {
    const key = blocked ? 'block' : 'unblock'
    const words = {
      count: clients.length,
      name: clients[0].label,
      context: clients.some(({ wired }) => wired) ? 'wired' : undefined
    }
    const macs = clients.map(({ mac }) => mac)
    return act(() => updateMany.mutateAsync({ macs, blocked }), {
      ask: blocked && question(t, key, words),
      done: t(`${key}.done`, words)
    })
  }

  const block = {
    label: t('block.confirm'),
    icon: Ban,
    danger: true,
    edits: true,
    onPress: (clients) => setBlocked(clients, true)
  }
  const unblock = {
    label: t('unblock.confirm'),
    icon: CircleCheck,
    edits: true,
    onPress: (clients) => setBlocked(clients, false)
  }

  const profiles =
    mayFilter || maySchedule
      ? [
          {
            label: t('profiles.action'),
            icon: SlidersHorizontal,
            edits: true,
            onPress: (clients) => assign(clients)
          }
        ]
      : []

  function actionsOf(client) {
    if (!mayEdit) return []
    const toggle = client.blocked ? unblock : block
    return [
      {
        label: t('parts:rename'),
        icon: Pencil,
        edits: true,
        onPress: () => rename(client)
      },
      ...[...profiles, toggle].map((action) => ({
        ...action,
        onPress: () => action.onPress([client])
      }))
    ]
  }

  const renameDialog = renamed && (
    <RenameDialog
      title={t('renameTitle')}
      name={renamed.name}
      fallback={renamed.hostname ?? renamed.mac}
      revision={renamed.revision}
      onSave={(values) => update.mutateAsync({ mac: renamed.mac, ...values })}
      onClose={() => rename(null)}
    />
  )
  const profilesDialog = assigned && (
    <ProfilesDialog
      siteId={siteId}
      clients={assigned}
      onClose={() => assign(null)}
    />
  )
  return {
    actionsOf,
    bulkActions: mayEdit ? [block, unblock, ...profiles] : undefined,
    dialog: renameDialog ?? profilesDialog
  }
}
