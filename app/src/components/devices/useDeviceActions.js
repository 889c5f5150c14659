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
import { confirmed, RenameDialog, useAction, useCan } from 'components/common'
import { useToast } from 'components/ui'
import { stateOf } from './status'

const isIn = (wanted) => (device) => stateOf(device) === wanted

/** What this person may do to one device or to many, and the dialog that it may open. */
export function useDeviceActions({ onForgotten } = {}) {
  const { t } = useTranslation('devices')
  const mayOperate = useCan('devices.operate')
  const mayManage = useCan('devices.manage')
  const act = useAction()
  const toast = useToast()
  const update = useUpdateDevice()
  const adoption = useAdoptDevice()
  const restarting = useRestartDevice()
  const forgetting = useForgetDevice()
  const [renamed, rename] = useState(null)

  /** Of the devices that it is given, it takes those that it `fits`. */
  const action = (
    key,
    mutation,
    { icon, fits = () => true, danger = false, onDone }
  ) => ({
    label: t(`${key}.confirm`),
    icon,
    danger,
    edits: true,
    fits,
    async onPress(chosen) {
      const devices = chosen.filter(fits)
      if (devices.length === 0) {
        toast.error(t(`${key}.noneFit`))
        return false
      }
      const words = { count: devices.length, name: devices[0].name }
      async function applyToEach() {
        for (const { id } of devices) await mutation.mutateAsync(id)
      }
      const isDone = await act(applyToEach, confirmed(t, key, words, danger))
      if (isDone) onDone?.()
      return isDone
    }
  })
  const adopt =
    mayManage &&
    action('adopt', adoption, { icon: Check, fits: isIn('pending') })
  const approve =
    mayManage &&
    action('approve', adoption, { icon: Check, fits: isIn('reset') })
  const restart =
    mayOperate &&
    action('restart', restarting, {
      icon: RotateCw,
      fits: ({ status }) => status === 'online'
    })
  const forget =
    mayManage &&
    action('forget', forgetting, {
      icon: Trash,
      danger: true,
      onDone: onForgotten
    })

  function menuOf(device) {
    const alone = (one) =>
      one &&
      one.fits(device) && { ...one, onPress: () => one.onPress([device]) }
    return [
      alone(adopt),
      alone(approve),
      mayOperate && {
        label: t('parts:rename'),
        icon: Pencil,
        edits: true,
        onPress: () => rename(device)
      },
      alone(restart),
      alone(forget)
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
  // A device that was reset is approved alone, under its own warning.
  const bulkActions = [adopt, restart, forget].filter(Boolean)
  return { menuOf, bulkActions, dialog }
}
