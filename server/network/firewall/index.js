export { firewallGroupResource } from './groups.js'
export { firewallRuleResource } from './rules.js'
export { firewallOf } from './stored.js'
