import { describeRule, GROUP_FIELDS } from '#rules/firewall.js'
import { firewallRuleSchema } from '#rules/schemas/firewall.js'
import { STORED_AS, defineResource } from '#server/network/resource.js'
import { invalid } from '#server/platform/http/errors.js'
import { FIREWALL_RULE_FIELDS } from '../answers.js'
import { canNeverMatch, groupIdsOf, groupsOf } from './stored.js'

const KIND_WORDS = { address: 'an address group', port: 'a port group' }

async function refuseUnfitGroups({ db, site }, rule) {
  const groups = await groupsOf(db, site.id, groupIdsOf(rule))
  for (const [field, kind] of Object.entries(GROUP_FIELDS)) {
    if (rule[field] && groups.get(rule[field]).kind !== kind) {
      throw invalid({ [field]: `Choose ${KIND_WORDS[kind]}` })
    }
  }
  if (canNeverMatch(rule, groups)) {
    throw invalid({
      dstGroupId:
        'One side has only IPv4 addresses and the other only IPv6, so this rule could never match'
    })
  }
}

/** Returns the rule's order. If another has it, the rules in between move up or down by one. */
async function takePlace({ db, site }, { id, value, before }) {
  const others = () =>
    db('firewall_rules').where({ siteId: site.id }).whereNot({ id })
  const { order, mode } = value
  if (order === null || (!before && mode === 'simple')) {
    const { last } = await others().max({ last: 'order' }).first()
    return (last ?? 0) + 1
  }
  if (!(await others().where({ order }).first('id'))) return order
  if (!before) {
    await others().where('order', '>=', order).increment('order')
  } else if (order < before.order) {
    await others()
      .whereBetween('order', [order, before.order])
      .increment('order')
  } else {
    await others()
      .whereBetween('order', [before.order, order])
      .decrement('order')
  }
  return order
}

async function beforeSave(call, save) {
  await refuseUnfitGroups(call, save.value)
  return { order: await takePlace(call, save) }
}

const auditTarget = async ({ db, site }, rule) =>
  describeRule(rule, await groupsOf(db, site.id, groupIdsOf(rule)))

export const firewallRuleResource = defineResource({
  name: 'firewallRule',
  noun: 'firewall rule',
  table: 'firewall_rules',
  path: 'firewall-rules',
  schema: firewallRuleSchema,
  shows: FIREWALL_RULE_FIELDS,
  columns: { enabled: STORED_AS.boolean },
  editedWith: 'firewall.edit',
  labelOf: (rule) => describeRule(rule, new Map()),
  sorts: { order: (rule) => rule.order },
  mostPerSite: 1000,
  references: Object.fromEntries(
    Object.keys(GROUP_FIELDS).map((field) => [field, 'firewall_groups'])
  ),
  appliesOnSave: true,
  beforeSave,
  auditTarget,
  async decorate({ db, site }, entries) {
    const groups = await groupsOf(db, site.id)
    return entries.map(({ row }) => ({ label: describeRule(row, groups) }))
  }
})
