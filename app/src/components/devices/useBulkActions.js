import Check from 'lucide-react-native/icons/check'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'

import { useAdoptDevice, useForgetDevice, useRestartDevice } from 'api'
import { question, useAction, useCan } from 'components/common'
import { useToast } from 'components/ui'
import { awaitsOwner } from './status'

// A device that was reset is approved alone, under its own warning.
const isNew = (device) => awaitsOwner(device) && !device.awaitingApproval
const isOnline = ({ status }) => status === 'online'

/** What this person may do to several devices. Each action takes those that it fits. */
export function useBulkActions() {
  const { t } = useTranslation('devices')
  const mayOperate = useCan('devices.operate')
  const mayManage = useCan('devices.manage')
  const act = useAction()
  const toast = useToast()
  const adopt = useAdoptDevice()
  const restart = useRestartDevice()
  const forget = useForgetDevice()

  const action = (key, mutation, { icon, fits, danger = false }) => ({
    label: t(`${key}.confirm`),
    icon,
    danger,
    edits: true,
    onPress(chosen) {
      const devices = fits ? chosen.filter(fits) : chosen
      if (devices.length === 0) {
        toast.error(t(`${key}.noneFit`))
        return false
      }
      const words = { count: devices.length, name: devices[0].name }
      async function applyToEach() {
        for (const { id } of devices) await mutation.mutateAsync(id)
      }
      return act(applyToEach, {
        ask: question(t, key, words, danger),
        done: t(`${key}.done`, words)
      })
    }
  })

  const actions = [
    mayManage && action('adopt', adopt, { icon: Check, fits: isNew }),
    mayOperate &&
      action('restart', restart, { icon: RotateCw, fits: isOnline }),
    mayManage && action('forget', forget, { icon: Trash, danger: true })
  ].filter(Boolean)
  return actions.length > 0 ? actions : undefined
}
