import KeyRound from 'lucide-react-native/icons/key-round'
import Pencil from 'lucide-react-native/icons/pencil'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'

import { useRemoveController } from 'api'
import { confirmed, useAction } from 'components/common'
import { Lazy } from 'layouts/Lazy'
import { useConnectFlow } from './useConnectFlow'

const loadDialog = () => import('./ConnectDialog')

/** What an owner can do with controllers. Render `dialog` on the page. */
export function useControllerActions({ onRemoved } = {}) {
  const { t } = useTranslation('controllers')
  const act = useAction()
  const connect = useConnectFlow()
  const removal = useRemoveController()

  async function remove({ id, name, sites }) {
    const isRemoved = await act(
      () => removal.mutateAsync(id),
      confirmed(t, 'remove', { name, count: sites.length })
    )
    if (isRemoved) onRemoved?.()
  }

  /** Props for a Button or a Menu's item. `signIn` needs a controller that has been reached. */
  function actionsOf(controller) {
    const action = (label, icon, run) => ({
      label,
      icon,
      edits: true,
      onPress: () => run(controller)
    })
    const signInLabel = t('signIn', { context: controller.product })
    return {
      retry: action(
        t(controller.problem ? 'retry' : 'test'),
        RefreshCw,
        connect.retry
      ),
      edit: action(t('common:edit'), Pencil, connect.edit),
      signIn:
        controller.product && action(signInLabel, KeyRound, connect.signIn),
      remove: action(t('common:remove'), Trash, remove)
    }
  }

  function menuOf(controller) {
    const { retry, edit, signIn, remove } = actionsOf(controller)
    return [retry, edit, signIn, { ...remove, danger: true }].filter(Boolean)
  }

  return {
    add: connect.add,
    importSites: connect.importSites,
    actionsOf,
    menuOf,
    dialog: connect.flow && (
      <Lazy fallback={null} load={loadDialog} connect={connect} />
    )
  }
}
