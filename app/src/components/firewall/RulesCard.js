import Ban from 'lucide-react-native/icons/ban'
import Check from 'lucide-react-native/icons/check'
import Shield from 'lucide-react-native/icons/shield'
import { useTranslation } from 'react-i18next'

import { useRemoveFirewallRule } from 'api'
import { ItemRow, joined } from 'components/common'
import { Text } from 'components/ui'
import { FirewallCard } from './FirewallCard'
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
  const showsOrder = rules.some(({ mode }) => mode === 'advanced')
  return (
    <FirewallCard
      kind="rule"
      items={rules}
      icon={Shield}
      row={(rule, onEdit) => (
        <Rule
          key={rule.id}
          rule={rule}
          showsOrder={showsOrder}
          onEdit={onEdit}
        />
      )}
      dialog={(rule, onClose) => (
        <RuleDialog
          key={rule.id}
          siteId={siteId}
          rule={rule}
          groups={groups}
          onClose={onClose}
        />
      )}
    />
  )
}
