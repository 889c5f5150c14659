import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'

import { IconButton, Row } from 'components/ui'

import { confirmed, useAction } from './useAction'

/** Runs `remove` after a yes. `ask` and `done` are as for useAction. */
export function RemoveButton({ label, remove, ask, done }) {
  const act = useAction()

  function askToRemove() {
    act(remove, { ask, done })
  }

  return (
    <IconButton
      edits
      icon={Trash}
      color="muted"
      label={label}
      onPress={askToRemove}
    />
  )
}

/** The edit and delete buttons of one thing. The question before `remove` gives `removeWarning`. */
export function ItemControls({ name, onEdit, remove, removeWarning }) {
  const { t } = useTranslation('parts')

  return (
    <Row gap={0}>
      <IconButton
        edits
        icon={Pencil}
        color="muted"
        label={t('editNamed', { name })}
        onPress={onEdit}
      />
      <RemoveButton
        label={t('delete.label', { name })}
        remove={remove}
        {...confirmed(t, 'delete', { name, warning: removeWarning })}
      />
    </Row>
  )
}
