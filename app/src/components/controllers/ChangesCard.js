import { useTranslation } from 'react-i18next'

import { useAllowChanges } from 'api'
import { question, useAction } from 'components/common'
import { Card, Switch, Text } from 'components/ui'
import { useOnline } from 'store'

export function ChangesCard({ controller: { id, name, allowChanges } }) {
  const { t } = useTranslation('controllers')
  const act = useAction()
  const isOnline = useOnline()
  const allow = useAllowChanges(id)
  return (
    <Card title={t('changes.title')}>
      <Switch
        label={t('changes.label')}
        value={allowChanges}
        disabled={!isOnline}
        onChange={(isOn) =>
          act(() => allow.mutateAsync(isOn), {
            ask: isOn && question(t, 'changes.ask', { name }, false)
          })
        }
      />
      <Text color="muted">
        {t(allowChanges ? 'changes.on' : 'changes.off')}
      </Text>
    </Card>
  )
}
