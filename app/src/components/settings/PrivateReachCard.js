import { useTranslation } from 'react-i18next'

import { useServerSettings, useUpdateServerSettings } from 'api'
import { useAction } from 'components/common'
import { Card, QueryState, Switch, Text } from 'components/ui'
import { useOnline } from 'store'

export function PrivateReachCard() {
  const { t } = useTranslation('controllers')
  const act = useAction()
  const isOnline = useOnline()
  const update = useUpdateServerSettings()
  const allow = (isOn) =>
    act(() =>
      update.mutateAsync({ privateControllers: isOn ? 'everyone' : 'operator' })
    )
  return (
    <Card title={t('reach.title')}>
      <QueryState query={useServerSettings()}>
        {({ privateControllers }) => (
          <Switch
            label={t('reach.label')}
            value={privateControllers === 'everyone'}
            disabled={!isOnline}
            onChange={allow}
          />
        )}
      </QueryState>
      <Text color="muted">{t('reach.help')}</Text>
    </Card>
  )
}
