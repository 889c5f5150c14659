import { useTranslation } from 'react-i18next'

import { useAddDeviceBySerial } from 'api'
import { brandOf } from 'components/controllers/words'
import { FormDialog, TextField } from 'components/form'
import { Text, useToast } from 'components/ui'
import { useSite } from 'navigation'

const schema = () =>
  import('#rules/schemas/equipment.js').then((rules) => rules.adoptionSchema)

export function SerialDialog({ siteId, onClose }) {
  const { t } = useTranslation('devices')
  const { controller, capabilities } = useSite()
  const toast = useToast()
  const add = useAddDeviceBySerial(siteId)

  async function adopt(values) {
    const { name, reserved } = await add.mutateAsync(values)
    toast.success(t(reserved ? 'serial.reserved' : 'adopt.done', { name }))
  }

  return (
    <FormDialog
      title={t('serial.title')}
      submitLabel={t('adopt.confirm')}
      schema={schema}
      defaults={{ serial: '', name: '' }}
      onSubmit={adopt}
      onClose={onClose}
    >
      <TextField
        name="serial"
        kind="code"
        label={t('serial.label')}
        hint={t('serial.hint')}
        autoFocus
      />
      <TextField name="name" label={t('serial.name')} />
      <Text color="muted">
        {t('serial.help', {
          context: capabilities.installLine ? undefined : 'discovered',
          brand: brandOf(t, controller)
        })}
      </Text>
    </FormDialog>
  )
}
