// One route entry as an OpenAPI operation. routes.js explains an entry.
import Joi from 'joi'
import { pascalCase, refusedWith } from '../answers.js'
import { answerSchema } from './answer-schema.js'
import { requestSchema } from './request-schema.js'

const WHO_MAY_CALL = {
  public: 'Needs no sign-in.',
  device: "For Sitewave's agent, on the controller port.",
  link: 'For a linked backend, on the controller port.',
  signedIn: 'For anyone signed in.',
  operator: "For the server's operator."
}

const SECURITY = {
  public: [{}, { bearer: [] }],
  device: [],
  link: [{ link: [] }]
}

const IN_PATH = {
  id: 'The `id` of the item that the path names',
  userId: "The member's `id`",
  mac: "The client's MAC address, in any spelling"
}

// Parameters that mean the same on every route. Any other describes itself.
const IN_QUERY = {
  q: 'Words to search for',
  sort: 'What to order by. A leading - reverses the order.',
  limit: 'The most items to return',
  cursor: 'The `next` of the page before',
  range: 'A time up to now, 24h by default. Not together with `from` and `to`.',
  from: "The start, in ISO 8601. Without an offset, it is in the site's zone, or in UTC for the audit trail.",
  to: 'The end, written like `from`. By default, now.',
  format: 'With csv, the answer is a download of all pages'
}

const MEANINGS = {
  200: 'Done',
  201: 'Created',
  202: 'Accepted, and carried out shortly',
  204: 'Done, with nothing to return',
  400: 'The address or the body cannot be read',
  401: 'Not signed in, or the credential is wrong, expired or revoked',
  403: 'Not allowed',
  404: 'It does not exist, or belongs to another account',
  409: 'A stale edit, or a state that forbids the action',
  413: 'The body is beyond a limit',
  414: 'A part of the path is too long',
  415: 'The body is not application/json',
  422: 'Invalid input',
  426: 'The two ends of the link cannot work together until one is upgraded',
  428: 'The controller needs something from its owner first',
  429: 'Too many requests or attempts',
  500: 'The server failed. Its log has the cause.',
  502: 'A controller or Google cannot be reached',
  503: 'The database cannot be reached',
  507: 'The disk is full'
}

const RETRY_AFTER = {
  'Retry-After': { description: 'Seconds to wait', schema: { type: 'integer' } }
}

const JSON_TYPE = 'application/json'

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)])
  )

// Describing is slow, and most routes share their schemas with others.
const answerSchemas = new WeakMap()

function schemaOfAnswer(answer) {
  if (!answerSchemas.has(answer)) {
    answerSchemas.set(answer, answerSchema(answer.describe()))
  }
  return answerSchemas.get(answer)
}

/** GET /sites/:id/ssids is getSiteSsids. */
const operationIdOf = ({ method, path }) =>
  method.toLowerCase() + pascalCase(path.replace(/s?\/:\w+/g, ''))

/** What a path is about: /sites/:id/ssids/export and /ssids/:id are both "ssids". */
const tagOf = ({ path }) => /^(?:\/sites\/:id(?=\/))?\/([\w-]+)/.exec(path)[1]

function parametersOf({ path, query }) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    description: IN_PATH[name],
    schema: { type: 'string' }
  }))
  const { properties = {}, required = [] } = query
    ? requestSchema(query.describe())
    : {}
  const inQuery = Object.entries(properties).map(
    ([name, { description, ...schema }]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      description: description ?? IN_QUERY[name],
      schema
    })
  )
  return [...inPath, ...inQuery]
}

const REVISION = Joi.number()
  .integer()
  .allow(null)
  .description('The revision that was read. If it is stale, the answer is 409.')

/** An edit leaves alone what it omits, so nothing in it is required or has a default. */
function editSchema({ edits, answer }) {
  const hasRevision = schemaOfAnswer(answer).properties.revision
  const schema = hasRevision ? edits.keys({ revision: REVISION }) : edits
  const { properties } = requestSchema(schema.describe())
  return {
    type: 'object',
    description:
      'Any of these fields, or the whole item as it was read. Its other fields are ignored.',
    properties: mapValues(properties, (field) => ({
      ...field,
      default: undefined
    })),
    additionalProperties: true
  }
}

/** A field of an item means the same when it is sent as when it is read. */
function withMeanings(schema, answer) {
  const read = schemaOfAnswer(answer).properties ?? {}
  const properties = mapValues(schema.properties, (field, name) => ({
    ...field,
    description: field.description ?? read[name]?.description
  }))
  return { ...schema, properties }
}

function requestBodyOf(route) {
  const { method, access, body, edits, status, answer } = route
  if (access === 'device' && method !== 'GET') {
    const description = "A message of the agent's protocol, gzipped or not"
    return { description, content: { '*/*': {} } }
  }
  if (!body && !edits) return undefined
  const sent = edits ? editSchema(route) : requestSchema(body.describe())
  const schema = edits || status === 201 ? withMeanings(sent, answer) : sent
  // The server reads a missing body, and null, as an empty object.
  const required = Boolean(schema.required)
  const type = required ? schema.type : ['object', 'null']
  return { required, content: { [JSON_TYPE]: { schema: { ...schema, type } } } }
}

/** The refusals that follow from a route's path, access rule and input. */
function usualRefusals({ method, path, access, query, body, edits }) {
  const hasParameters = path.includes(':')
  const takesBody = method !== 'GET'
  const isForPeople = !['device', 'link'].includes(access)
  const applies = {
    400: hasParameters || takesBody,
    401: !['public', 'device'].includes(access),
    // A cookie without the X-Sitewave-Client header is one cause.
    403:
      access.can ||
      access === 'operator' ||
      (access === 'signedIn' && takesBody),
    404: hasParameters || !isForPeople,
    409: edits || (access.can && takesBody),
    413: takesBody,
    414: hasParameters,
    415: takesBody,
    422: query || body || edits,
    426: access === 'link',
    429: true,
    500: true,
    503: true,
    507: true
  }
  const statuses = Object.keys(applies).map(Number)
  return refusedWith(statuses.filter((status) => applies[status]))
}

function responseOf(status, answer) {
  const byType = Joi.isSchema(answer) ? { [JSON_TYPE]: answer } : answer
  return {
    description: MEANINGS[status],
    headers: status === '429' ? RETRY_AFTER : undefined,
    content: answer
      ? mapValues(byType, (one) => ({ schema: schemaOfAnswer(one) }))
      : undefined
  }
}

function responsesOf(route) {
  const { answer, status = answer ? 200 : 204, edits, refusals } = route
  const answers = {
    [status]: answer,
    ...usualRefusals(route),
    ...refusals
  }
  const responses = mapValues(answers, (one, key) => responseOf(key, one))
  if (edits) {
    const content = responses[409].content[JSON_TYPE]
    const { component, description, ...error } = content.schema
    const current = { ...schemaOfAnswer(answer), note: 'After a stale edit' }
    content.schema = { ...error, properties: { ...error.properties, current } }
  }
  return responses
}

export function operationOf(route) {
  const { method, path, summary, access, answer } = route
  if (answer === undefined) {
    throw new Error(`${method} ${path} does not describe its answer`)
  }
  return {
    operationId: operationIdOf(route),
    tags: [tagOf(route)],
    summary,
    description: WHO_MAY_CALL[access] ?? `Needs the permission ${access.can}.`,
    security: SECURITY[access] ?? [{ bearer: [] }],
    parameters: parametersOf(route),
    requestBody: requestBodyOf(route),
    responses: responsesOf(route)
  }
}
