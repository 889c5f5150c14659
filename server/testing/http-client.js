import assert from 'node:assert/strict'
import { fetch } from 'undici'

/**
 * Calls the API as a script would. `request` returns `{ status, headers, body }`
 * whatever happens; `get`, `post`, `put` and `delete` expect success and return the body.
 */
export function httpClient(url, { token, headers, dispatcher } = {}) {
  async function request(method, path, body, moreHeaders) {
    const response = await fetch(url + path, {
      method,
      dispatcher,
      redirect: 'manual',
      body: body && JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
        ...moreHeaders
      }
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text())
    }
  }

  const expectSuccess = (method) => async (path, body) => {
    const reply = await request(method, path, body)
    assert.ok(
      reply.status < 300,
      `${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`
    )
    return reply.body
  }

  return {
    token,
    request,
    get: expectSuccess('GET'),
    post: expectSuccess('POST'),
    put: expectSuccess('PUT'),
    delete: expectSuccess('DELETE')
  }
}
