import { useTranslation } from 'react-i18next'

import { FormDialog, TextField } from 'components/form'

const schema = () =>
  import('#rules/schemas/equipment.js').then((rules) => rules.deviceSchema)

/** Names a device or a client. With no name it goes by `fallback`. */
export function RenameDialog({
  title,
  name,
  fallback,
  revision,
  onSave,
  onClose
}) {
  const { t } = useTranslation('parts')
  return (
    <FormDialog
      title={title}
      schema={schema}
      defaults={{ name: name ?? '' }}
      revision={revision}
      onSubmit={onSave}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('name')}
        hint={t('renameHint')}
        placeholder={fallback}
        autoFocus
      />
    </FormDialog>
  )
}
