import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { IconButton, RingIcon, Row, Stack, Text } from 'components/ui'
import { ListRow } from './ListRow'
import { useAction } from './useAction'

/** The edit and delete buttons of one thing. */
export function ItemControls({ name, onEdit, remove, removeWarning }) {
  const { t } = useTranslation('parts')
  const act = useAction()
  const ask = {
    title: t('delete.title', { name }),
    message: removeWarning,
    confirmLabel: t('delete.confirm'),
    danger: true
  }
  function askToDelete() {
    act(remove, { ask, done: t('delete.done', { name }) })
  }
  return (
    <Row gap={0}>
      <IconButton
        edits
        icon={Pencil}
        color="muted"
        label={t('editNamed', { name })}
        onPress={onEdit}
      />
      <IconButton
        edits
        icon={Trash}
        color="muted"
        label={t('delete.label', { name })}
        onPress={askToDelete}
      />
    </Row>
  )
}

/**
 * One editable thing in a flush Card, with `children` under its name. `remove` deletes it,
 * after a question that gives `removeWarning`. With no `onEdit` it is for reading only.
 */
export function ItemRow({ icon, tone, name, children, ...controls }) {
  return (
    <ListRow
      role="group"
      aria-label={name}
      after={controls.onEdit && <ItemControls name={name} {...controls} />}
    >
      <Row gap={12}>
        <RingIcon icon={icon} tone={tone} />
        <Stack gap={2} style={styles.fill}>
          <Text variant="strong">{name}</Text>
          {children}
        </Stack>
      </Row>
    </ListRow>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } })
