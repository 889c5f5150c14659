import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAddSshKey } from 'api'
import { FormDialog, TextField } from 'components/form'
import { Button, Notice, useToast } from 'components/ui'
import { pasteText } from 'platform/clipboard'

const schema = () =>
  import('#rules/schemas/ssh-key.js').then((rules) => rules.sshKeySchema)

function PasteButton() {
  const { t } = useTranslation('ssh')
  const { setValue, setError } = useFormContext()

  async function paste() {
    // A browser refuses over plain HTTP, or when the person says no.
    const text = await pasteText().catch(() => '')
    if (!text) return setError('publicKey', { message: t('add.noClipboard') })
    setValue('publicKey', text.trim(), {
      shouldDirty: true,
      shouldValidate: true
    })
  }

  return (
    <Button
      small
      variant="outline"
      icon={ClipboardPaste}
      label={t('add.paste')}
      onPress={paste}
      style={styles.ownWidth}
    />
  )
}

export function AddKeyDialog({ controller, onClose }) {
  const { t } = useTranslation('ssh')
  const toast = useToast()
  const add = useAddSshKey(controller.id)

  async function submit(values) {
    toast.success(t('add.done', await add.mutateAsync(values)))
  }

  return (
    <FormDialog
      title={t('add.title')}
      submitLabel={t('add.submit')}
      schema={schema}
      defaults={{ publicKey: '', label: '' }}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        name="publicKey"
        kind="lines"
        label={t('add.key')}
        hint={t('add.keyHint')}
        placeholder="ssh-ed25519 AAAA…"
        autoFocus
      />
      <PasteButton />
      <TextField
        name="label"
        label={t('add.label')}
        hint={t('add.labelHint')}
      />
      <Notice tone="warning">{t('add.warning', controller)}</Notice>
    </FormDialog>
  )
}

const styles = StyleSheet.create({ ownWidth: { alignSelf: 'flex-start' } })
