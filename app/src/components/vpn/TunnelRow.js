import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'

import { isWeakGroup } from '#rules/vpn.js'
import { useRemoveVpnTunnel } from 'api'
import { ItemRow, joined } from 'components/common'
import { Badge, Row, Text } from 'components/ui'

const TONES = {
  up: 'success',
  connecting: 'warning',
  down: 'neutral',
  unavailable: 'error',
  pending: 'neutral',
  unknown: 'neutral'
}

export function TunnelRow({ tunnel, onEdit }) {
  const { t } = useTranslation('vpn')
  const remove = useRemoveVpnTunnel()
  const { id, peer, dhGroups, remoteSubnets, state, problem } = tunnel
  const help = problem ?? t(`stateHelp.${state}`, { defaultValue: '' })
  return (
    <ItemRow
      icon={Lock}
      tone={TONES[state]}
      name={peer}
      onEdit={onEdit}
      remove={() => remove.mutateAsync(id)}
      removeWarning={t('removeWarning')}
    >
      <Text variant="small" selectable>
        {joined(
          remoteSubnets.join(', '),
          t('dh.listed', { groups: dhGroups.join(', ') })
        )}
      </Text>
      <Row wrap gap={6}>
        <Badge tone={TONES[state]} label={t(`states.${state}`)} />
        {dhGroups.some(isWeakGroup) && (
          <Badge tone="warning" label={t('dh.weak')} />
        )}
      </Row>
      {help ? (
        <Text variant="small" color={problem ? 'error' : 'muted'} selectable>
          {help}
        </Text>
      ) : null}
    </ItemRow>
  )
}
