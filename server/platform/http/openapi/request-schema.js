// A joi description as the JSON Schema of a request. It accepts at least what joi
// accepts: a rule that JSON Schema cannot state exactly is left out, and whatever joi
// converts before it checks is offered beside the plain form.
//
// Joi's own conversion, joi-to-json and joi-to-swagger all reject valid requests. They
// reverse inverted patterns, drop a pattern's flags, and ignore trimming and letter case.
import { anyOf, branchesOf, enumOf, hasRule, objectOf, typeOf } from './joi.js'

const spelling = (name, description, pattern) => ({
  component: name,
  type: 'string',
  description,
  pattern
})

const NUMBER_AS_TEXT = spelling(
  'NumberAsText',
  'A number may be sent as text. The same limits apply.',
  String.raw`^\s*[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d+)?\s*$`
)
const BOOLEAN_AS_TEXT = spelling(
  'BooleanAsText',
  'True and false may be sent as text, in any letter case.',
  String.raw`^\s*([tT][rR][uU][eE]|[fF][aA][lL][sS][eE])\s*$`
)
const PADDED = spelling(
  'PaddedText',
  'Spaces around the text are removed before it is checked.',
  String.raw`^\s|\s$`
)
const NOT_LOWER_CASE = spelling(
  'NotLowerCase',
  'The text is put in lower case before it is checked.',
  '[^a-z0-9]'
)
const NOT_UPPER_CASE = spelling(
  'NotUpperCase',
  'The text is put in upper case before it is checked.',
  '[^A-Z0-9]'
)

/** A custom rule may change the value, so the rules after it do not see what was sent. */
function rulesOnInput({ rules = [] }) {
  const custom = rules.findIndex(({ name }) => name === 'custom')
  return custom < 0 ? rules : rules.slice(0, custom)
}

/** `keywords` maps the name of a joi rule to its JSON Schema keyword. */
function limitsOf(node, keywords) {
  const limits = {}
  for (const { name, args } of rulesOnInput(node)) {
    if (keywords[name] && typeof args.limit === 'number' && !args.encoding) {
      limits[keywords[name]] = args.limit
    }
  }
  return limits
}

/** JSON Schema's patterns have the `u` flag and no other. */
function portableSource(literal) {
  const [, source, flags] = /^\/(.*)\/(\w*)$/s.exec(literal)
  if (flags === 'u') return source
  // Without the flag, these mean something else or count an emoji as two characters.
  const dependsOnFlag = /(?<!\\)\.|\[\^|\\[SWDpPu]|\\[^\w^$\\.*+?()[\]{}|/]/
  return flags || dependsOnFlag.test(source) ? null : source
}

function patternsOf(node) {
  const patterns = rulesOnInput(node)
    .filter(({ name }) => name === 'pattern')
    .flatMap(({ args }) => {
      const pattern = portableSource(args.regex)
      if (!pattern) return []
      return args.options?.invert ? { not: { pattern } } : { pattern }
    })
  return patterns.length > 1 ? { allOf: patterns } : patterns[0]
}

function stringForms(node) {
  if (node.replacements || hasRule(node, 'normalize') || node.flags?.truncate) {
    return [{ type: 'string' }]
  }
  const { minLength = 1, ...limits } = limitsOf(node, {
    min: 'minLength',
    max: 'maxLength'
  })
  const plain = { type: 'string', minLength, ...limits }
  if (hasRule(node, 'case')) {
    return [{ ...plain, minLength: Math.min(minLength, 1) }]
  }
  // Joi counts an emoji as two characters, and JSON Schema as one.
  const withEmoji = minLength > 1 && {
    ...plain,
    minLength: Math.ceil(minLength / 2),
    pattern: String.raw`[^\u0000-\uFFFF]`
  }
  return [{ ...plain, ...patternsOf(node) }, withEmoji]
}

const numberForms = (node) => [
  {
    type: typeOf(node),
    // Joi rounds before it compares.
    ...(!hasRule(node, 'precision') &&
      limitsOf(node, { min: 'minimum', max: 'maximum' }))
  }
]

function arrayForms(node, preferences) {
  const items =
    node.items && !node.ordered
      ? anyOf(node.items.map((item) => requestSchema(item, preferences)))
      : {}
  const array = {
    type: 'array',
    items,
    ...limitsOf(node, { min: 'minItems', max: 'maxItems' })
  }
  return [array, node.flags?.single && items]
}

function objectForms(node, preferences) {
  const { allowUnknown, stripUnknown } = preferences
  const isOpen =
    (!node.keys && !node.patterns) ||
    Boolean(node.flags?.unknown || allowUnknown || stripUnknown)
  const schema = objectOf(node, preferences, requestSchema)
  const { additionalProperties = false } = schema
  return [{ ...schema, additionalProperties: isOpen || additionalProperties }]
}

const FORMS = {
  string: stringForms,
  number: numberForms,
  boolean: () => [{ type: 'boolean' }],
  array: arrayForms,
  object: objectForms
}

/** Each of these takes in text with spaces around it too. */
function otherCases(node) {
  if (!node.flags?.insensitive && !hasRule(node, 'case')) return null
  const texts = (node.allow ?? []).filter((value) => typeof value === 'string')
  if (texts.length === 0) return null
  if (texts.every((text) => text === text.toLowerCase())) return NOT_LOWER_CASE
  if (texts.every((text) => text === text.toUpperCase())) return NOT_UPPER_CASE
  return { type: 'string' }
}

/** The texts that joi turns into a value of the plain form. */
function spellingsOf(node) {
  if (node.type === 'number') return [NUMBER_AS_TEXT]
  if (node.type === 'boolean') return [BOOLEAN_AS_TEXT]
  return [otherCases(node) ?? (hasRule(node, 'trim') && PADDED)]
}

function formsOf(node, preferences) {
  const branches = branchesOf(node)
  if (branches) return branches.map((one) => requestSchema(one, preferences))
  if (node.flags?.only) return spellingsOf(node)
  const plain = FORMS[node.type]?.(node, preferences) ?? [{}]
  return [...plain, ...spellingsOf(node)]
}

/** `node` is what a joi schema's `describe()` returns. */
export function requestSchema(node, inherited) {
  const preferences = { ...inherited, ...node.preferences }
  const {
    only,
    empty,
    failover,
    description,
    default: fallback
  } = node.flags ?? {}
  const allowed = node.allow && !node.whens && enumOf(node.allow)
  const forms = [
    only && allowed,
    ...formsOf(node, preferences),
    !only && allowed,
    empty && requestSchema(empty, preferences),
    // Anything that fails is replaced.
    failover !== undefined && {}
  ]
  // A default that joi works out for each request cannot be stated.
  const isFixed = typeof fallback !== 'function' && !fallback?.special
  return {
    description,
    ...anyOf(forms.filter(Boolean)),
    default: isFixed ? fallback : undefined
  }
}
