import { WRITE_WAIT_MS } from '#rules/waits.js'
import { credentials } from 'platform/credentials'
import { ApiError, UnreachableError } from './errors'

const READ_WAIT_MS = 15_000
const GATEWAY_STATUSES = [502, 503, 504]

const connection = { address: '', token: null }
const listeners = new Map()
// The web build that the server named in its first answer.
let firstBuild = null

/** Tells the listeners of `http.on`. */
export function announce(event, value) {
  listeners.get(event)?.forEach((listener) => listener(value))
}

function queryString(query = {}) {
  const given = Object.entries(query).filter(
    ([, value]) => value != null && value !== ''
  )
  return given.length ? `?${new URLSearchParams(given)}` : ''
}

async function exchange(method, path, { query, body, signal, address }) {
  const abort = new AbortController()
  const cancel = () => abort.abort()
  const timer = setTimeout(
    cancel,
    method === 'GET' ? READ_WAIT_MS : WRITE_WAIT_MS
  )
  signal?.addEventListener('abort', cancel)
  try {
    const url = `${address ?? connection.address}${path}${queryString(query)}`
    const response = await fetch(url, {
      method,
      signal: abort.signal,
      credentials: credentials.cookies,
      headers: {
        // The token belongs to the configured server, never to one being tried.
        ...credentials.headers(address ? null : connection.token),
        ...(body && { 'Content-Type': 'application/json' })
      },
      body: body && JSON.stringify(body)
    })
    return { response, text: await response.text() }
  } catch (error) {
    if (signal?.aborted) throw error
    throw new UnreachableError(abort.signal.aborted ? 'timeout' : 'network')
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', cancel)
  }
}

async function answerTo(method, path, options) {
  const { response, text } = await exchange(method, path, options)
  const isJson = response.headers.get('content-type')?.includes('json')
  if (!isJson && GATEWAY_STATUSES.includes(response.status)) {
    throw new UnreachableError('gateway')
  }
  const build = response.headers.get('x-sitewave-build')
  firstBuild ??= build
  announce('answered', { build, firstBuild })
  const content = isJson && text ? JSON.parse(text) : text
  if (!response.ok) throw new ApiError(response.status, isJson ? content : {})
  return content
}

export function announceFailure(error) {
  if (error instanceof UnreachableError) announce('unreachable', error)
  if (error instanceof ApiError) announce(error.status, error)
}

async function request(method, path, options = {}) {
  try {
    return await answerTo(method, path, options)
  } catch (error) {
    // A wrong password or address at sign-in is the form's business alone.
    if (!options.anonymous) announceFailure(error)
    throw error
  }
}

export const http = {
  /** Sets `address` (empty for the page's own origin), `token`, or both. */
  configure: (settings) => Object.assign(connection, settings),

  /** Listens for an HTTP status, 'unreachable' or 'answered'. Returns a function that stops. */
  on(event, listener) {
    if (!listeners.has(event)) listeners.set(event, new Set())
    listeners.get(event).add(listener)
    return () => listeners.get(event).delete(listener)
  },

  get: (path, query, options) => request('GET', path, { ...options, query }),
  post: (path, body = {}, options) =>
    request('POST', path, { ...options, body }),
  put: (path, body) => request('PUT', path, { body }),
  delete: (path) => request('DELETE', path),
  csv: (path, query) =>
    request('GET', path, { query: { ...query, format: 'csv' } })
}

/** Builds a path whose values, which may come from a typed URL, each stay one segment. */
export const route = (parts, ...values) =>
  String.raw({ raw: parts }, ...values.map(encodeURIComponent))
