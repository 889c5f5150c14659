import Ban from 'lucide-react-native/icons/ban'
import Check from 'lucide-react-native/icons/check'
import Shield from 'lucide-react-native/icons/shield'
import { useTranslation } from 'react-i18next'

import { useRemoveFirewallRule } from 'api'
import {
  AddButton,
  ItemRow,
  joined,
  ShowMore,
  useCan,
  useOpenItem
} from 'components/common'
import { Card, Empty, Text } from 'components/ui'
import { RuleDialog } from './RuleDialog'

const LOOKS = {
  allow: { icon: Check, tone: 'success' },
  block: { icon: Ban, tone: 'error' }
}

function Rule({ rule, showsOrder, onEdit }) {
  const { t } = useTranslation('firewall')
  const remove = useRemoveFirewallRule()
  const { icon, tone } = LOOKS[rule.action]
  const detail = joined(
    showsOrder && t('rule.numbered', { order: rule.order }),
    rule.direction !== 'any' && t(`directions.${rule.direction}`),
    !rule.enabled && t('rule.disabled')
  )
  return (
    <ItemRow
      icon={icon}
      tone={rule.enabled ? tone : 'neutral'}
      name={rule.label}
      onEdit={onEdit}
      remove={() => remove.mutateAsync(rule.id)}
      removeWarning={t('rule.removeWarning')}
    >
      {detail ? <Text variant="small">{detail}</Text> : null}
    </ItemRow>
  )
}

export function RulesCard({ siteId, rules, groups }) {
  const { t } = useTranslation('firewall')
  const mayEdit = useCan('firewall.edit')
  const editor = useOpenItem('rule', rules)
  const showsOrder = rules.some(({ mode }) => mode === 'advanced')
  return (
    <Card
      flush
      title={t('rule.title')}
      actions={
        mayEdit && <AddButton label={t('rule.add')} onPress={editor.add} />
      }
    >
      {rules.length === 0 && (
        <Empty
          icon={Shield}
          title={t('rule.empty')}
          message={t(mayEdit ? 'rule.emptyHelp' : 'ownersOnly')}
        />
      )}
      <ShowMore items={rules}>
        {(shown) =>
          shown.map((rule) => (
            <Rule
              key={rule.id}
              rule={rule}
              showsOrder={showsOrder}
              onEdit={mayEdit && (() => editor.edit(rule))}
            />
          ))
        }
      </ShowMore>
      {mayEdit && editor.item && (
        <RuleDialog
          key={editor.item.id}
          siteId={siteId}
          rule={editor.item}
          groups={groups}
          onClose={editor.close}
        />
      )}
    </Card>
  )
}
