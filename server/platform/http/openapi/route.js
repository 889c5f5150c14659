import Joi from 'joi'

/** Serves the description of `routes`. Nothing is loaded or built until someone asks. */
export function openApiRoute(routes) {
  async function build() {
    const { describeApi } = await import('./document.js')
    return JSON.stringify(await describeApi([...routes, route]))
  }
  let json
  const route = {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Read this description of the API',
    access: 'public',
    answer: Joi.object().description('An OpenAPI 3.1 document'),
    read({ reply }) {
      reply.type('application/json; charset=utf-8')
      return (json ??= build())
    }
  }
  return route
}
