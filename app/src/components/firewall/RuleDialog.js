import { useEffect } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  ACTIONS,
  blocksEverything,
  DIRECTIONS,
  MODES,
  PROTOCOLS
} from '#rules/firewall.js'
import { useSaveFirewallRule } from 'api'
import { namedOptions, optionsOf, question } from 'components/common'
import {
  ChoiceField,
  FormDialog,
  SelectField,
  SwitchField,
  TextField
} from 'components/form'

const schema = () =>
  import('#rules/schemas/firewall.js').then((rules) => rules.firewallRuleSchema)

const NEW_RULE = {
  mode: 'simple',
  action: 'block',
  srcGroupId: '',
  dstGroupId: '',
  dstPort: '',
  dstPortGroupId: '',
  protocol: 'any',
  direction: 'any',
  order: '',
  enabled: true
}

function defaultsOf(rule) {
  const values = Object.fromEntries(
    Object.entries(NEW_RULE).map(([name, blank]) => [name, rule[name] ?? blank])
  )
  const fitsSimple = values.protocol === 'any' && values.direction === 'any'
  return fitsSimple ? values : { ...values, mode: 'advanced' }
}

function GroupField({ groups, kind, none, ...field }) {
  const options = namedOptions(groups.filter((group) => group.kind === kind))
  return (
    <SelectField
      {...field}
      options={[{ value: '', label: none }, ...options]}
    />
  )
}

function AdvancedFields() {
  const { t } = useTranslation('firewall')
  const { setValue, resetField } = useFormContext()
  const isSimple = useWatch({ name: 'mode' }) === 'simple'

  // What simple mode hides must not go on shaping the rule.
  useEffect(() => {
    if (!isSimple) return
    setValue('protocol', 'any')
    setValue('direction', 'any')
    resetField('order')
  }, [isSimple, setValue, resetField])

  if (isSimple) return null
  return (
    <>
      <ChoiceField
        name="protocol"
        label={t('rule.protocol')}
        options={optionsOf(t, 'protocols', PROTOCOLS)}
      />
      <SelectField
        name="direction"
        label={t('rule.direction')}
        options={optionsOf(t, 'directions', DIRECTIONS)}
      />
      <TextField
        name="order"
        kind="number"
        label={t('rule.order')}
        hint={t('rule.orderHint')}
      />
    </>
  )
}

function Source({ groups }) {
  const { t } = useTranslation('firewall')
  const [action, direction, source] = useWatch({
    name: ['action', 'direction', 'srcGroupId']
  })
  const allowsAnyone = action === 'allow' && !source
  return (
    <GroupField
      name="srcGroupId"
      label={t('rule.source')}
      hint={
        allowsAnyone &&
        t(`rule.anyoneHints.${direction === 'in' ? 'outside' : 'inside'}`)
      }
      groups={groups}
      kind="address"
      none={t('rule.any')}
    />
  )
}

export function RuleDialog({ siteId, rule, groups, onClose }) {
  const { t } = useTranslation('firewall')
  const save = useSaveFirewallRule(siteId)
  const { id } = rule
  const hasKind = (kind) => groups.some((group) => group.kind === kind)
  return (
    <FormDialog
      title={t(id ? 'rule.edit' : 'rule.add')}
      schema={schema}
      defaults={defaultsOf(rule)}
      revision={rule.revision}
      warningFor={(values) =>
        blocksEverything(values) && question(t, 'rule.blockAll')
      }
      onSubmit={({ order, ...values }) =>
        // In simple mode the rule keeps its place, wherever others have moved it meanwhile.
        save.mutateAsync({
          id,
          ...values,
          ...(values.mode === 'advanced' && { order })
        })
      }
      onClose={onClose}
    >
      <ChoiceField
        name="mode"
        label={t('rule.mode')}
        options={optionsOf(t, 'modes', MODES)}
      />
      <ChoiceField
        name="action"
        label={t('rule.action')}
        options={optionsOf(t, 'actions', ACTIONS)}
      />
      <Source groups={groups} />
      <GroupField
        name="dstGroupId"
        label={t('rule.destination')}
        hint={!hasKind('address') && t('rule.noGroups')}
        groups={groups}
        kind="address"
        none={t('rule.any')}
      />
      <TextField
        name="dstPort"
        kind="code"
        label={t('rule.port')}
        hint={t('rule.portHint')}
      />
      {hasKind('port') && (
        <GroupField
          name="dstPortGroupId"
          label={t('rule.portGroup')}
          groups={groups}
          kind="port"
          none={t('rule.none')}
        />
      )}
      <AdvancedFields />
      <SwitchField name="enabled" label={t('rule.enabled')} />
    </FormDialog>
  )
}
