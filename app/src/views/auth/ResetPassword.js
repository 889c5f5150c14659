import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { api } from 'api'
import { Form, TextField } from 'components/form'
import { AuthPage } from 'layouts/AuthPage'
import { startOver } from 'navigation'
import { startSession } from 'store'
import { Alternative } from './Alternative'
import { LinkForm, useLink } from './links'

const schema = () =>
  import('#rules/schemas/account.js').then((rules) => rules.passwordResetSchema)

export default function ResetPassword() {
  const { t } = useTranslation('auth')
  const dispatch = useDispatch()
  const link = useLink('resetPreview', api.auth.previewReset)
  const email = link.preview.data?.email

  async function submit(values) {
    await dispatch(startSession(await api.auth.resetPassword(values)))
    startOver('Sites')
  }

  return (
    <AuthPage
      title={t('reset.title')}
      description={email ? t('reset.for', { email }) : t('reset.how')}
      footer={<Alternative label={t('signIn')} to="SignIn" />}
    >
      {email ? (
        <Form
          key={link.token}
          wideButton
          guarded={false}
          schema={schema}
          defaults={{ token: link.token, password: '' }}
          onSubmit={submit}
          submitLabel={t('reset.submit')}
        >
          <TextField
            name="password"
            kind="newPassword"
            label={t('reset.password')}
            hint={t('passwordHint')}
            autoFocus
          />
        </Form>
      ) : (
        <LinkForm
          link={link}
          label={t('reset.link')}
          submitLabel={t('reset.open')}
        />
      )}
    </AuthPage>
  )
}
