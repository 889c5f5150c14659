import Joi from 'joi'
import {
  ACTIONS,
  DIRECTIONS,
  GROUP_KINDS,
  MODES,
  PROTOCOLS,
  readPort
} from '../firewall.js'
import { readSubnet } from '../subnets.js'
import { displayName, id } from './common.js'
import { refuse, typedList } from './typed-list.js'

const NO_PORTS = 'ICMP has no ports. Clear this, or choose another protocol.'

const oneOf = (values) =>
  Joi.string()
    .trim()
    .insensitive()
    .valid(...values)
const optional = (schema) => schema.empty('').allow(null).default(null)

const readMember = (word, { kind }) =>
  kind === 'port' ? readPort(word) : readSubnet(word)

export const firewallGroupSchema = Joi.object({
  name: displayName.required(),
  kind: oneOf(GROUP_KINDS).default('address').label('Kind'),
  members: typedList(readMember, {
    most: 256,
    whenEmpty: 'A group needs at least one member'
  }).label('Members')
})

function cleanPort(typed, helpers) {
  const [{ protocol }] = helpers.state.ancestors
  if (protocol === 'icmp') return refuse(helpers, NO_PORTS)
  const { value, problem } = readPort(String(typed))
  return problem ? refuse(helpers, problem) : value
}

function cleanPortGroup(groupId, helpers) {
  const [{ protocol, dstPort }] = helpers.state.ancestors
  if (protocol === 'icmp') return refuse(helpers, NO_PORTS)
  if (!dstPort) return groupId
  return refuse(helpers, 'Enter a port or choose a port group, not both')
}

const modeOf = ({ protocol, direction, order }) =>
  protocol === 'any' && direction === 'any' && order === null
    ? 'simple'
    : 'advanced'

// In this order, since the later fields are checked against the earlier ones.
export const firewallRuleSchema = Joi.object({
  action: oneOf(ACTIONS).required().label('Action'),
  protocol: oneOf(PROTOCOLS).default('any').label('Protocol'),
  direction: oneOf(DIRECTIONS).default('any').label('Direction'),
  srcGroupId: optional(id).label('Source'),
  dstGroupId: optional(id).label('Destination'),
  dstPort: optional(Joi.alternatives(Joi.string().trim().max(64), Joi.number()))
    .empty(Joi.string().trim().valid(''))
    .custom(cleanPort)
    .label('Port'),
  dstPortGroupId: optional(id).custom(cleanPortGroup).label('Port group'),
  order: optional(Joi.number().integer().min(0).max(1e9))
    .label('Order')
    .messages({ '*': 'Order must be a whole number, such as 1' }),
  mode: oneOf(MODES).default(modeOf).label('Mode'),
  enabled: Joi.boolean().default(true).label('Enabled')
})
