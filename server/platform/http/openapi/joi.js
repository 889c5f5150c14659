// What requests and answers share in reading a joi schema's `describe()`.
import { isDeepStrictEqual } from 'node:util'

export const hasRule = ({ rules = [] }, name) =>
  rules.some((rule) => rule.name === name)

export const typeOf = (node) =>
  hasRule(node, 'integer') ? 'integer' : node.type

/** Drops repeats and nesting. One choice is returned as it is. */
export function anyOf(schemas) {
  const choices = schemas
    .flatMap((schema) => schema.anyOf ?? schema)
    .filter(
      (schema, index, all) =>
        all.findIndex((other) => isDeepStrictEqual(other, schema)) === index
    )
  return choices.length === 1 ? choices[0] : { anyOf: choices }
}

function jsonTypeOf(value) {
  if (value === null) return 'null'
  return Number.isInteger(value) ? 'integer' : typeof value
}

export function enumOf(allowed) {
  // Joi puts a marker among the values of `.empty('')`.
  const values = allowed.filter((value) => !value?.override)
  const types = [...new Set(values.map(jsonTypeOf))]
  return anyOf(
    types.map((type) =>
      type === 'null'
        ? { type }
        : { type, enum: values.filter((value) => jsonTypeOf(value) === type) }
    )
  )
}

const outcomesOf = (condition) =>
  condition.switch
    ? condition.switch.flatMap(outcomesOf)
    : [condition.then, condition.otherwise]

const combined = (base, more = {}) => ({
  ...base,
  ...more,
  type: base.type === 'any' ? (more.type ?? 'any') : base.type,
  flags: { ...base.flags, ...more.flags },
  ...Object.fromEntries(
    ['rules', 'allow', 'items', 'whens']
      .filter((list) => base[list] && more[list])
      .map((list) => [list, [...base[list], ...more[list]]])
  ),
  ...(base.keys && { keys: { ...base.keys, ...more.keys } })
})

/** The schemas of which a value meets one, if `node` has conditions or alternatives. */
export function branchesOf({ whens, ...node }) {
  if (whens) {
    const [first, ...rest] = whens
    const { description, default: fallback, ...flags } = node.flags ?? {}
    const base = { ...node, flags, whens: rest.length > 0 ? rest : undefined }
    return outcomesOf(first).map((outcome) => combined(base, outcome))
  }
  return node.matches
    ?.flatMap((match) => match.schema ?? outcomesOf(match))
    .filter(Boolean)
}

function isRequired(node, preferences) {
  if (node.whens) {
    return branchesOf(node).every((one) => isRequired(one, preferences))
  }
  return (node.flags?.presence ?? preferences.presence) === 'required'
}

export function objectOf({ keys, patterns }, preferences, convert) {
  const fields = Object.entries(keys ?? {})
  const required = fields
    .filter(([, field]) => isRequired(field, preferences))
    .map(([name]) => name)
  return {
    type: 'object',
    properties:
      keys &&
      Object.fromEntries(
        fields.map(([name, field]) => [name, convert(field, preferences)])
      ),
    required: required.length > 0 ? required : undefined,
    additionalProperties:
      patterns && anyOf(patterns.map(({ rule }) => convert(rule, preferences)))
  }
}
