import { useTranslation } from 'react-i18next'

import { AddButton, ShowMore, useCan, useOpenItem } from 'components/common'
import { Card, Empty } from 'components/ui'

/**
 * The rules or the groups. `kind` names their texts and their URL parameter.
 * `row(item, onEdit)` draws one, and `dialog(item, onClose)` its editor.
 */
export function FirewallCard({ kind, items, icon, addVariant, row, dialog }) {
  const { t } = useTranslation('firewall')
  const mayEdit = useCan('firewall.edit')
  const { item, add, edit, close } = useOpenItem(kind, items)
  const addButton = (
    <AddButton variant={addVariant} label={t(`${kind}.add`)} onPress={add} />
  )

  return (
    <Card flush title={t(`${kind}.title`)} actions={mayEdit && addButton}>
      {items.length === 0 && (
        <Empty
          icon={icon}
          title={t(`${kind}.empty`)}
          message={t(mayEdit ? `${kind}.emptyHelp` : 'ownersOnly')}
        />
      )}
      <ShowMore items={items}>
        {(shown) => shown.map((one) => row(one, mayEdit && (() => edit(one))))}
      </ShowMore>
      {mayEdit && item && dialog(item, close)}
    </Card>
  )
}
