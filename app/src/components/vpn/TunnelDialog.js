import { useTranslation } from 'react-i18next'

import { DEFAULT_DH_GROUP } from '#rules/vpn.js'
import { useSaveVpnTunnel } from 'api'
import { FormDialog, TextField } from 'components/form'
import { DhGroupsField } from './DhGroupsField'

const schema = () =>
  import('#rules/schemas/vpn.js').then((rules) => rules.vpnTunnelSchema)

export function TunnelDialog({ siteId, tunnel, onClose }) {
  const { t } = useTranslation('vpn')
  const save = useSaveVpnTunnel(siteId)
  const {
    id,
    peer = '',
    psk = '',
    dhGroups = [DEFAULT_DH_GROUP],
    remoteSubnets = [],
    ownAddress
  } = tunnel
  const texts = (name) => ({
    name,
    label: t(`form.${name}`),
    hint: t(`form.${name}Hint`)
  })
  return (
    <FormDialog
      title={t(id ? 'edit' : 'add')}
      schema={schema}
      defaults={{
        peer,
        psk,
        dhGroups,
        remoteSubnets,
        ownAddress: ownAddress ?? ''
      }}
      revision={tunnel.revision}
      onSubmit={(values) => save.mutateAsync({ id, ...values })}
      onClose={onClose}
    >
      <TextField {...texts('peer')} kind="url" autoFocus />
      <TextField {...texts('psk')} kind="secret" />
      <DhGroupsField />
      <TextField {...texts('remoteSubnets')} kind="lines" />
      <TextField {...texts('ownAddress')} kind="url" />
    </FormDialog>
  )
}
