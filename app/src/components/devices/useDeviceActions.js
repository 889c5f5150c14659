import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  useAdoptDevice,
  useForgetDevice,
  useRestartDevice,
  useUpdateDevice
} from 'api'
import { question, RenameDialog, useAction, useCan } from 'components/common'
import { awaitsOwner } from './status'

/** The menu of what this person may do to a device, and the dialog that it may open. */
export function useDeviceActions({ onForgotten } = {}) {
  const { t } = useTranslation('devices')
  const mayOperate = useCan('devices.operate')
  const mayManage = useCan('devices.manage')
  const act = useAction()
  const update = useUpdateDevice()
  const adopt = useAdoptDevice()
  const restart = useRestartDevice()
  const forget = useForgetDevice()
  const [renamed, rename] = useState(null)

  function menuOf(device) {
    const { id, name } = device
    const confirmed = (key, mutation, { danger = false, then, icon }) => ({
      label: t(`${key}.confirm`),
      icon,
      danger,
      edits: true,
      async onPress() {
        const ask = question(t, key, { name }, danger)
        const isDone = await act(() => mutation.mutateAsync(id), {
          ask,
          done: t(`${key}.done`, { name })
        })
        if (isDone) then?.()
      }
    })
    return [
      mayManage &&
        awaitsOwner(device) &&
        confirmed(device.awaitingApproval ? 'approve' : 'adopt', adopt, {
          icon: Check
        }),
      mayOperate && {
        label: t('parts:rename'),
        icon: Pencil,
        edits: true,
        onPress: () => rename(device)
      },
      mayOperate &&
        device.status === 'online' &&
        confirmed('restart', restart, { icon: RotateCw }),
      mayManage &&
        confirmed('forget', forget, {
          icon: Trash,
          danger: true,
          then: onForgotten
        })
    ].filter(Boolean)
  }

  const dialog = renamed && (
    <RenameDialog
      title={t('renameTitle')}
      name={renamed.name}
      revision={renamed.revision}
      onSave={(values) => update.mutateAsync({ id: renamed.id, ...values })}
      onClose={() => rename(null)}
    />
  )
  return { menuOf, dialog }
}
