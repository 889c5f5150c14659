// Reading a site's groups and rules, which refer to each other.
import { GROUP_FIELDS } from '#rules/firewall.js'
import { shareAFamily } from '#rules/subnets.js'

/** Map of id to group. */
export async function groupsOf(db, siteId, ids) {
  const query = db('firewall_groups').where({ siteId })
  const rows = await (ids ? query.whereIn('id', ids) : query)
  return new Map(
    rows.map((row) => [row.id, { ...row, members: JSON.parse(row.members) }])
  )
}

export const groupIdsOf = (rule) =>
  Object.keys(GROUP_FIELDS).flatMap((field) => rule[field] ?? [])

const rulesOf = (db, siteId) =>
  db('firewall_rules').where({ siteId }).orderBy(['order', 'id'])

export const rulesUsing = (db, siteId, groupId) =>
  rulesOf(db, siteId).where((any) => {
    for (const field of Object.keys(GROUP_FIELDS)) any.orWhere(field, groupId)
  })

/** No packet goes from an IPv4 address to an IPv6 one, and fw4 skips a rule that asks for it. */
export const canNeverMatch = ({ srcGroupId, dstGroupId }, groups) =>
  Boolean(srcGroupId && dstGroupId) &&
  !shareAFamily(groups.get(srcGroupId).members, groups.get(dstGroupId).members)

/** The enabled rules in order, with their groups filled in. Null matches anything. */
export async function firewallOf(db, siteId) {
  const rules = await rulesOf(db, siteId).where({ enabled: true })
  const groups = await groupsOf(db, siteId)
  // A group deleted since the rules were read must not turn into "anything".
  const whole = rules.filter((rule) =>
    groupIdsOf(rule).every((id) => groups.has(id))
  )
  const membersOf = (id) => (id ? groups.get(id).members : null)
  return whole.map((rule) => ({
    action: rule.action,
    protocol: rule.protocol,
    direction: rule.direction,
    sources: membersOf(rule.srcGroupId),
    destinations: membersOf(rule.dstGroupId),
    ports: rule.dstPort ? [rule.dstPort] : membersOf(rule.dstPortGroupId)
  }))
}
