import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { GROUP_KINDS } from '#rules/firewall.js'
import { useSaveFirewallGroup } from 'api'
import { optionsOf } from 'components/common'
import { ChoiceField, FormDialog, TextField } from 'components/form'

const schema = () =>
  import('#rules/schemas/firewall.js').then(
    (rules) => rules.firewallGroupSchema
  )

function Members() {
  const { t } = useTranslation('firewall')
  const kind = useWatch({ name: 'kind' })
  return (
    <TextField
      name="members"
      kind="lines"
      label={t('group.members')}
      hint={t(`group.hints.${kind}`)}
    />
  )
}

export function GroupDialog({ siteId, group, onClose }) {
  const { t } = useTranslation('firewall')
  const save = useSaveFirewallGroup(siteId)
  const { id, name = '', kind = 'address', members = [] } = group
  return (
    <FormDialog
      title={t(id ? 'group.edit' : 'group.add')}
      schema={schema}
      defaults={{ name, kind, members }}
      revision={group.revision}
      onSubmit={(values) => save.mutateAsync({ id, ...values })}
      onClose={onClose}
    >
      <TextField name="name" label={t('parts:name')} autoFocus />
      <ChoiceField
        name="kind"
        label={t('group.kind')}
        options={optionsOf(t, 'group.kinds', GROUP_KINDS)}
      />
      <Members />
    </FormDialog>
  )
}
