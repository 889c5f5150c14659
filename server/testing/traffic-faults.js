// Judges one exchange by what /openapi.json says of its route. Each schema is compiled
// when it is first needed, since a test file uses few of them.
import Ajv from 'ajv/dist/2020.js'
import addFormats from 'ajv-formats'
import { describeRoute } from '#server/platform/http/openapi/document.js'

const JSON_TYPE = 'application/json'
const MOST_ERRORS = 4

const ajv = addFormats(
  new Ajv({
    allErrors: true,
    allowUnionTypes: true,
    strictTypes: false,
    inlineRefs: false,
    meta: false,
    validateSchema: false,
    code: { optimize: false }
  })
)

const nameIn = (reference) => reference.split('/').at(-1)

/** Clients must ignore fields that are not described. Our own tests must not. */
const closed = (schema) =>
  JSON.parse(JSON.stringify(schema), (key, part) => {
    if (key === '$ref') return nameIn(part)
    return part?.type && part.properties && key !== 'properties'
      ? { additionalProperties: false, ...part }
      : part
  })

const components = { schemas: {}, responses: {} }
const added = new Set()
const validators = new Map()

function validatorOf(schema) {
  if (validators.has(schema)) return validators.get(schema)
  for (const [name, component] of Object.entries(components.schemas)) {
    if (!added.has(name)) ajv.addSchema(closed(component), name)
    added.add(name)
  }
  validators.set(schema, ajv.compile(closed(schema)))
  return validators.get(schema)
}

const wordsFor = ({ instancePath, message, params }) =>
  [instancePath.replace(/\/\d+/g, '/*'), message, params.additionalProperty]
    .filter(Boolean)
    .join(' ')

function mismatches(what, schema, value) {
  const validate = validatorOf(schema)
  if (validate(value)) return []
  const errors = [...new Set(validate.errors.map(wordsFor))]
  return [`${what} ${errors.slice(0, MOST_ERRORS).join('; ')}`]
}

function queryFaults({ parameters }, query) {
  return parameters
    .filter((parameter) => parameter.in === 'query')
    .flatMap(({ name, required, schema }) => {
      if (name in query) return mismatches(`?${name}`, schema, query[name])
      return required ? [`?${name} is missing`] : []
    })
}

function bodyFaults({ requestBody }, body) {
  const { schema } = requestBody?.content[JSON_TYPE] ?? {}
  if (!schema || (body === undefined && !requestBody.required)) return []
  return mismatches('the request', schema, body)
}

function answerFaults({ responses }, { status, type, payload }) {
  if (!responses[status]) return ['this status is not among its `refusals`']
  const { $ref } = responses[status]
  const { content } = $ref
    ? components.responses[nameIn($ref)]
    : responses[status]
  if (!content) return payload ? ['it should have no body'] : []
  if (!content[type]) return [`it has no answer of type ${type}`]
  if (type !== JSON_TYPE) return []
  return mismatches('the answer', content[type].schema, JSON.parse(payload))
}

const operations = new Map()

function operationOf(route) {
  // Each server has its own copy of an entry.
  const name = `${route.method} ${route.path}`
  if (!operations.has(name)) {
    operations.set(name, describeRoute(route, components))
  }
  return operations.get(name)
}

/** Judges one field of a request's 'query' or 'body' alone. */
export function fieldFaults(route, part, name, value) {
  const { parameters, requestBody } = operationOf(route)
  const schema =
    part === 'query'
      ? parameters.find((one) => one.in === part && one.name === name).schema
      : requestBody.content[JSON_TYPE].schema.properties[name]
  return mismatches(name, schema, value)
}

/** `exchange` is `{ query, body, status, type, payload }`. */
export function faultsOf(route, exchange) {
  if (route.answer === undefined) return ['its entry has no `answer`']
  const operation = operationOf(route)
  const { status, query = {}, body } = exchange
  const ofRequest =
    status < 300
      ? [...queryFaults(operation, query), ...bodyFaults(operation, body)]
      : []
  return [...ofRequest, ...answerFaults(operation, exchange)]
}
