import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { api } from 'api'
import { Form, TextField } from 'components/form'
import { startSession } from 'store'
import { useLayout } from 'theme'
import { GoogleButton } from './GoogleButton'

const signInSchema = () =>
  import('#rules/schemas/account.js').then((rules) => rules.signInSchema)
const signUpSchema = () =>
  import('#rules/schemas/account.js').then((rules) => rules.signUpSchema)

function EntryForm({ enter, invite, onEntered, ...form }) {
  const dispatch = useDispatch()
  async function submit(values) {
    await dispatch(startSession(await enter(values)))
    onEntered?.()
  }
  return (
    <>
      <Form wideButton guarded={false} onSubmit={submit} {...form} />
      <GoogleButton invite={invite} onEntered={onEntered} />
    </>
  )
}

export function SignInForm() {
  const { t } = useTranslation('auth')
  const { isPhone } = useLayout()
  return (
    <EntryForm
      schema={signInSchema}
      defaults={{ email: '', password: '' }}
      enter={api.auth.signIn}
      submitLabel={t('signIn')}
    >
      <TextField
        name="email"
        kind="email"
        label={t('email')}
        autoFocus={!isPhone}
      />
      <TextField name="password" kind="password" label={t('password')} />
    </EntryForm>
  )
}

export function SignUpForm({ invite, needsSetupCode, onEntered }) {
  const { t } = useTranslation('auth')
  const { isPhone } = useLayout()
  return (
    <EntryForm
      schema={signUpSchema}
      defaults={{ name: '', email: '', password: '', setupCode: '' }}
      enter={(values) => api.auth.signUp({ ...values, invite })}
      invite={invite}
      onEntered={onEntered}
      submitLabel={t('signUp')}
    >
      <TextField
        name="name"
        kind="name"
        label={t('name')}
        autoFocus={!isPhone}
      />
      <TextField name="email" kind="email" label={t('email')} />
      <TextField
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint')}
      />
      {needsSetupCode && (
        <TextField
          name="setupCode"
          kind="code"
          label={t('setupCode')}
          hint={t('setupCodeHint')}
        />
      )}
    </EntryForm>
  )
}
