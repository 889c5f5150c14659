import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'

import { Button, Checkbox, IconButton, Row, Text } from 'components/ui'
import { useLayout } from 'theme'
import { useRunning } from './useRunning'

export function BulkBar({ selection, actions, onDone }) {
  const { t } = useTranslation()
  const { isPhone } = useLayout()
  const { running, run } = useRunning()
  const { chosen } = selection
  async function apply(action) {
    if ((await action.onPress(chosen)) !== false) onDone()
  }
  return (
    <Row wrap>
      {isPhone && (
        <Checkbox
          hideLabel
          label={t('table.selectAll')}
          value={selection.coverage}
          onChange={selection.tickAll}
        />
      )}
      <Text role="status" variant="strong">
        {t('table.selected', { count: chosen.length })}
      </Text>
      {actions.map((action) => (
        <Button
          key={action.label}
          edits
          variant="outline"
          label={action.label}
          icon={action.icon}
          disabled={chosen.length === 0}
          busy={running === action.label}
          onPress={() => run(action.label, () => apply(action))}
        />
      ))}
      <IconButton label={t('table.clearSelection')} icon={X} onPress={onDone} />
    </Row>
  )
}
