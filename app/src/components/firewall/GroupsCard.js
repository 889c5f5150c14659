import Boxes from 'lucide-react-native/icons/boxes'
import Hash from 'lucide-react-native/icons/hash'
import { useTranslation } from 'react-i18next'

import { useRemoveFirewallGroup } from 'api'
import {
  AddButton,
  ItemRow,
  joined,
  ShowMore,
  useCan,
  useOpenItem
} from 'components/common'
import { Card, Empty, Text } from 'components/ui'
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

export function GroupsCard({ siteId, groups }) {
  const { t } = useTranslation('firewall')
  const mayEdit = useCan('firewall.edit')
  const editor = useOpenItem('group', groups)
  return (
    <Card
      flush
      title={t('group.title')}
      actions={
        mayEdit && (
          <AddButton
            variant="outline"
            label={t('group.add')}
            onPress={editor.add}
          />
        )
      }
    >
      {groups.length === 0 && (
        <Empty
          icon={Boxes}
          title={t('group.empty')}
          message={t(mayEdit ? 'group.emptyHelp' : 'ownersOnly')}
        />
      )}
      <ShowMore items={groups}>
        {(shown) =>
          shown.map((group) => (
            <Group
              key={group.id}
              group={group}
              onEdit={mayEdit && (() => editor.edit(group))}
            />
          ))
        }
      </ShowMore>
      {mayEdit && editor.item && (
        <GroupDialog
          key={editor.item.id}
          siteId={siteId}
          group={editor.item}
          onClose={editor.close}
        />
      )}
    </Card>
  )
}
