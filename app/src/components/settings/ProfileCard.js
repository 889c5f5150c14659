import KeyRound from 'lucide-react-native/icons/key-round'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useChangePassword, useUpdateMe } from 'api'
import { Form, FormDialog, TextField } from 'components/form'
import { Button, Card, Facts, useToast } from 'components/ui'
import { useUser } from 'store'

const passwordChangeSchema = () =>
  import('#rules/schemas/account.js').then(
    (rules) => rules.passwordChangeSchema
  )
const profileSchema = () =>
  import('#rules/schemas/account.js').then((rules) => rules.profileSchema)

function PasswordDialog({ onClose }) {
  const { t } = useTranslation('settings')
  const toast = useToast()
  const change = useChangePassword()

  async function submit(values) {
    await change.mutateAsync(values)
    toast.success(t('password.done'))
  }

  return (
    <FormDialog
      title={t('password.change')}
      schema={passwordChangeSchema}
      defaults={{ currentPassword: '', password: '' }}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        name="currentPassword"
        kind="password"
        label={t('password.current')}
        autoFocus
      />
      <TextField
        name="password"
        kind="newPassword"
        label={t('password.new')}
        hint={t('password.hint')}
      />
    </FormDialog>
  )
}

export function ProfileCard() {
  const { t } = useTranslation('settings')
  const toast = useToast()
  const user = useUser()
  const hasPassword = user.authProvider === 'password'
  const update = useUpdateMe()
  const [isChangingPassword, setChangingPassword] = useState(false)

  async function submit(values) {
    await update.mutateAsync(values)
    toast.success(t('profile.done'))
  }

  return (
    <Card
      title={t('profile.title')}
      actions={
        hasPassword && (
          <Button
            edits
            small
            variant="outline"
            icon={KeyRound}
            label={t('password.change')}
            onPress={() => setChangingPassword(true)}
          />
        )
      }
    >
      <Facts
        items={[
          { label: t('profile.email'), value: user.email },
          !hasPassword && { label: t('profile.signsInWith'), value: 'Google' }
        ]}
      />
      <Form
        schema={profileSchema}
        defaults={{ name: user.name }}
        onSubmit={submit}
      >
        <TextField
          name="name"
          kind="name"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
        />
      </Form>
      {isChangingPassword && (
        <PasswordDialog onClose={() => setChangingPassword(false)} />
      )}
    </Card>
  )
}
