import { VERSION } from '#server/platform/settings.js'

const ERROR = {
  type: 'object',
  properties: {
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } }
  }
}

const WHO_MAY_CALL = {
  public: 'Needs no sign-in.',
  link: 'For a linked backend, on the controller port.',
  signedIn: 'For anyone signed in.',
  operator: "For the server's operator."
}

const jsonSchemaOf = (joiSchema) =>
  joiSchema['~standard'].jsonSchema.input({ target: 'draft-2020-12' })

const asJson = (schema) => ({ 'application/json': { schema } })

function parametersOf({ path, query }) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' }
  }))
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {}
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema
  }))
  return [...inPath, ...inQuery]
}

function requestBodyOf({ body, edits }) {
  if (body) return { required: true, content: asJson(jsonSchemaOf(body)) }
  if (!edits) return undefined
  // An edit names only what changes, and may name the revision it started from.
  const properties = {
    ...jsonSchemaOf(edits).properties,
    revision: { type: 'integer' }
  }
  return { required: true, content: asJson({ type: 'object', properties }) }
}

const operationOf = (route) => ({
  summary: route.summary,
  description:
    WHO_MAY_CALL[route.access] ?? `Needs the permission ${route.access.can}.`,
  security: route.access === 'public' ? [] : [{ bearer: [] }],
  parameters: parametersOf(route),
  requestBody: requestBodyOf(route),
  responses: {
    [route.status ?? '2XX']: { description: 'Done' },
    default: {
      description: 'Refused',
      content: asJson({ $ref: '#/components/schemas/Error' })
    }
  }
})

function describe(routes) {
  const paths = {}
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}')
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: operationOf(route)
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Sitewave', version: VERSION },
    paths,
    components: {
      schemas: { Error: ERROR },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } }
    }
  }
}

export function openApiRoute(routes) {
  let description
  return {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    read: () => (description ??= describe(routes))
  }
}
