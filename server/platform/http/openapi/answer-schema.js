// A joi description as the JSON Schema of an answer. It has types and no limits, which
// are the business of requests, and its objects are open to the fields of later releases.
import { anyOf, branchesOf, enumOf, hasRule, objectOf, typeOf } from './joi.js'

const FORMATS = { isoDate: 'date-time', guid: 'uuid' }

function stringOf(node) {
  const { regex } =
    node.rules?.find(
      ({ name, args }) => name === 'pattern' && !args.options?.invert
    )?.args ?? {}
  return {
    type: 'string',
    format: FORMATS[Object.keys(FORMATS).find((rule) => hasRule(node, rule))],
    // Only a pattern without flags carries over.
    pattern: /^\/(.*)\/$/.exec(regex)?.[1]
  }
}

const numberOf = (node) => ({
  type: typeOf(node),
  // Byte counts pass 2^31, at which generated clients would otherwise stop.
  format: hasRule(node, 'integer') ? 'int64' : 'double'
})

const SHAPES = {
  string: stringOf,
  number: numberOf,
  boolean: () => ({ type: 'boolean' }),
  array: ({ items = [{}], ordered }, preferences) => ({
    type: 'array',
    items: ordered
      ? {}
      : anyOf(items.map((item) => answerSchema(item, preferences)))
  }),
  object(node, preferences) {
    const schema = objectOf(node, preferences, answerSchema)
    return node.flags?.unknown
      ? { ...schema, additionalProperties: true }
      : schema
  }
}

function shapeOf(node, preferences) {
  const branches = branchesOf(node)
  if (branches) {
    return anyOf(branches.map((one) => answerSchema(one, preferences)))
  }
  if (!node.flags?.only) return SHAPES[node.type]?.(node, preferences) ?? {}
  const values = node.allow.filter((value) => value !== null)
  return values.length > 0 ? enumOf(values) : { type: 'null' }
}

function orNull(schema) {
  if (!schema.type || schema.component || schema.enum) {
    return anyOf([schema, { type: 'null' }])
  }
  return { ...schema, type: [...new Set([schema.type, 'null'])] }
}

/** `node` is what a joi schema's `describe()` returns. */
export function answerSchema(node, inherited) {
  const shape = shapeOf(node, { ...inherited, ...node.preferences })
  const { name, description } =
    node.metas?.findLast((meta) => meta.component)?.component ?? {}
  const own = name ? { component: name, description, ...shape } : shape
  const schema = node.allow?.includes(null) ? orNull(own) : own
  const { description: meaning, unit } = node.flags ?? {}
  const note = [meaning, unit].filter(Boolean).join(', in ')
  if (!note) return schema
  return schema.component
    ? { note, ...schema }
    : { description: note, ...schema }
}
