import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { originOf } from '#rules/server-origin.js'
import { api, fieldRefusal } from 'api'
import { Form, TextField } from 'components/form'
import { Text } from 'components/ui'
import { AuthPage } from 'layouts/AuthPage'
import { chooseServer } from 'store'

/** A phone's first screen. The address is kept only once a Sitewave server has answered at it. */
export function ServerAddress() {
  const { t } = useTranslation('auth')
  const dispatch = useDispatch()

  async function connect({ address }) {
    const origin = originOf(address)
    const refusal = (key) =>
      fieldRefusal({ address: t(`server.${key}`, { origin }) })
    if (!origin) throw refusal('malformed')
    const server = await api.server.describe(origin).catch((error) => {
      throw refusal(error.status === 0 ? 'unreachable' : 'foreign')
    })
    if (server.product?.toLowerCase() !== 'sitewave') throw refusal('foreign')
    dispatch(chooseServer(origin))
  }

  return (
    <AuthPage title={t('server.title')} description={t('server.description')}>
      <Form
        wideButton
        guarded={false}
        defaults={{ address: '' }}
        onSubmit={connect}
        submitLabel={t('server.connect')}
      >
        <TextField
          name="address"
          kind="url"
          label={t('server.address')}
          placeholder="192.168.1.10:7443"
        />
      </Form>
      <Text variant="small">{t('server.help')}</Text>
    </AuthPage>
  )
}
