import { useTranslation } from 'react-i18next'

import { SIGN_UP_POLICIES } from '#rules/sign-up.js'
import { useServerSettings, useUpdateServerSettings } from 'api'
import { optionsOf, useAction } from 'components/common'
import { Card, QueryState, Segmented, Text } from 'components/ui'
import { useOnline } from 'store'

export function SignUpCard() {
  const { t } = useTranslation('settings')
  const act = useAction()
  const isOnline = useOnline()
  const update = useUpdateServerSettings()
  const options = optionsOf(t, 'signUp.choices', SIGN_UP_POLICIES).map(
    (option) => ({ ...option, disabled: !isOnline })
  )
  return (
    <Card title={t('signUp.title')}>
      <QueryState query={useServerSettings()}>
        {({ signUp }) => (
          <>
            <Segmented
              label={t('signUp.title')}
              options={options}
              value={signUp}
              onChange={(choice) =>
                act(() => update.mutateAsync({ signUp: choice }), {
                  done: t('signUp.done')
                })
              }
            />
            <Text color="muted">{t(`signUp.help.${signUp}`)}</Text>
          </>
        )}
      </QueryState>
    </Card>
  )
}
