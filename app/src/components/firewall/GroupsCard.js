import Boxes from 'lucide-react-native/icons/boxes'
import Hash from 'lucide-react-native/icons/hash'
import { useTranslation } from 'react-i18next'

import { useRemoveFirewallGroup } from 'api'
import { ItemRow, joined } from 'components/common'
import { Text } from 'components/ui'
import { FirewallCard } from './FirewallCard'
import { GroupDialog } from './GroupDialog'

const ICONS = { address: Boxes, port: Hash }

function Group({ group: { id, name, kind, members }, onEdit }) {
  const { t } = useTranslation('firewall')
  const remove = useRemoveFirewallGroup()
  return (
    <ItemRow
      icon={ICONS[kind]}
      name={name}
      onEdit={onEdit}
      remove={() => remove.mutateAsync(id)}
      removeWarning={t('group.removeWarning')}
    >
      {/* Someone who cannot open the editor has only this to read. */}
      <Text variant="small" lines={onEdit ? 3 : undefined} selectable>
        {joined(t(`group.kinds.${kind}`), members.join(', '))}
      </Text>
    </ItemRow>
  )
}

export const GroupsCard = ({ siteId, groups }) => (
  <FirewallCard
    kind="group"
    items={groups}
    icon={Boxes}
    addVariant="outline"
    row={(group, onEdit) => (
      <Group key={group.id} group={group} onEdit={onEdit} />
    )}
    dialog={(group, onClose) => (
      <GroupDialog
        key={group.id}
        siteId={siteId}
        group={group}
        onClose={onClose}
      />
    )}
  />
)
