import { STATUS_CODES } from 'node:http'
import { isDeepStrictEqual } from 'node:util'
import { createPacer } from '#server/platform/pacer.js'
import { VERSION } from '#server/platform/settings.js'
import { pascalCase } from '../answers.js'
import { operationOf } from './operation.js'

const INTRODUCTION = `The API that the Sitewave app uses.

Later releases add fields to answers and values to enumerations, so a client must ignore
those that it does not know. The server refuses unknown fields in a request. It also
checks rules that a schema cannot state, and answers 422 when one is broken.`

const SECURITY_SCHEMES = {
  bearer: {
    type: 'http',
    scheme: 'bearer',
    description: 'An API token, or the token that signing in returns'
  },
  link: {
    type: 'http',
    scheme: 'bearer',
    description: 'The token that a backend gets for a pairing code'
  }
}

/** Replaces each schema that names a `component` with a reference into `schemas`. */
function withReferences(value, schemas) {
  if (Array.isArray(value)) {
    return value.map((item) => withReferences(item, schemas))
  }
  if (!value || typeof value !== 'object') return value
  const copy = Object.fromEntries(
    Object.entries(value)
      .filter(([, part]) => part !== undefined)
      .map(([key, part]) => [key, withReferences(part, schemas)])
  )
  if (typeof copy.component !== 'string') return copy
  const { component, note, ...schema } = copy
  if (!isDeepStrictEqual((schemas[component] ??= schema), schema)) {
    throw new Error(`Two different schemas are named ${component}`)
  }
  const $ref = `#/components/schemas/${component}`
  return note ? { description: note, $ref } : { $ref }
}

const PLAIN_ERROR = '#/components/schemas/Error'

/** A route's operation. What it shares with others is added to `components`. */
export function describeRoute(route, components) {
  const operation = withReferences(operationOf(route), components.schemas)
  for (const [status, response] of Object.entries(operation.responses)) {
    const { schema } = response.content?.['application/json'] ?? {}
    if (schema?.$ref !== PLAIN_ERROR) continue
    const name = pascalCase(STATUS_CODES[status])
    components.responses[name] = response
    operation.responses[status] = { $ref: `#/components/responses/${name}` }
  }
  return operation
}

/** The OpenAPI document, built with turns for other requests meanwhile. */
export async function describeApi(routes) {
  const pause = createPacer()
  const paths = {}
  const components = { schemas: {}, responses: {} }
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}')
    const operation = describeRoute(route, components)
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation }
    await pause()
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Sitewave', version: VERSION, description: INTRODUCTION },
    servers: [{ url: '/' }],
    paths,
    components: { ...components, securitySchemes: SECURITY_SCHEMES }
  }
}
