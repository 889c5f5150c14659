import { useTranslation } from 'react-i18next'

import { usePortLabels, useSavePortSetting } from 'api'
import { namedOptions } from 'components/common'
import { FormDialog, SelectField, TextField } from 'components/form'

const schema = () =>
  import('#rules/schemas/ports.js').then((rules) => rules.portSettingSchema)

export function PortDialog({ device, port, onClose }) {
  const { t } = useTranslation('ports')
  const labels = usePortLabels(device.siteId).data?.items ?? []
  const save = useSavePortSetting(device.siteId)
  const { id, revision, vlanId } = port.setting ?? {}
  return (
    <FormDialog
      title={t('port.title', { name: port.name })}
      schema={schema}
      defaults={{
        deviceId: device.id,
        port: port.name,
        colorLabelId: port.colorLabelId ?? '',
        vlanId: vlanId ?? ''
      }}
      revision={revision}
      onSubmit={(values) => save.mutateAsync({ id, ...values })}
      onClose={onClose}
    >
      <SelectField
        name="colorLabelId"
        label={t('port.label')}
        hint={labels.length === 0 && t('port.noLabels')}
        options={[
          { value: '', label: t('port.none') },
          ...namedOptions(labels)
        ]}
      />
      {port.role === 'lan' && (
        <TextField
          name="vlanId"
          kind="number"
          label={t('port.vlan')}
          hint={t('port.vlanHint')}
        />
      )}
    </FormDialog>
  )
}
