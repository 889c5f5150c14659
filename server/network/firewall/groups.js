import { describeRule } from '#rules/firewall.js'
import { firewallGroupSchema } from '#rules/schemas/firewall.js'
import { STORED_AS, defineResource } from '#server/network/resource.js'
import { invalid } from '#server/platform/http/errors.js'
import { FIREWALL_GROUP_FIELDS } from '../answers.js'
import { canNeverMatch, groupsOf, rulesUsing } from './stored.js'

/** The rules that use a group must still make sense after it is edited. */
async function refuseBreakingRules({ db, site }, { id, value, before }) {
  const rules = before ? await rulesUsing(db, site.id, id) : []
  if (rules.length === 0) return
  const groups = (await groupsOf(db, site.id)).set(id, value)
  if (value.kind !== before.kind) {
    throw invalid({
      kind: `This cannot change while the rule "${describeRule(rules[0], groups)}" uses the group`
    })
  }
  const broken = rules.find((rule) => canNeverMatch(rule, groups))
  if (broken) {
    throw invalid({
      members: `The rule "${describeRule(broken, groups)}" would have only IPv4 on one side and only IPv6 on the other`
    })
  }
}

async function usedBy({ db, site, item }) {
  const rules = await rulesUsing(db, site.id, item.id)
  const groups = await groupsOf(db, site.id)
  return rules.map((rule) => `the rule "${describeRule(rule, groups)}"`)
}

export const firewallGroupResource = defineResource({
  name: 'firewallGroup',
  noun: 'firewall group',
  table: 'firewall_groups',
  path: 'firewall-groups',
  schema: firewallGroupSchema,
  shows: FIREWALL_GROUP_FIELDS,
  columns: { members: STORED_AS.json },
  editedWith: 'firewall.edit',
  mostPerSite: 1000,
  appliesOnSave: true,
  beforeSave: refuseBreakingRules,
  usedBy
})
