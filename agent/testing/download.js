import fs from 'node:fs'
import https from 'node:https'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { parseArgs } from 'node:util'

const OPTIONS = {
  O: { type: 'string' },
  T: { type: 'string', default: '30' },
  'ca-certificate': { type: 'string' },
  'no-check-certificate': { type: 'boolean' },
  'post-file': { type: 'string' }
}

export function readFetchArguments(args) {
  const { values, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true
  })
  const [url] = positionals
  if (!['127.0.0.1', 'localhost'].includes(new URL(url).hostname)) {
    throw new Error(`A test device only reaches loopback, not ${url}`)
  }
  const postFile = values['post-file']
  return { ...values, url, body: postFile && fs.readFileSync(postFile) }
}

export const UNREACHABLE = {
  code: 4,
  stderr: 'Failed to send request: Operation not permitted\n'
}

function describeFailure({ code, path }) {
  if (path) return { code: 3, stderr: 'Cannot open output file\n' }
  if (code.startsWith('ECONN') || code === 'EPIPE') return UNREACHABLE
  const problem =
    code === 'ERR_TLS_CERT_ALTNAME_INVALID'
      ? 'Server hostname does not match SSL certificate'
      : 'Invalid SSL certificate'
  return { code: 5, stderr: `Connection error: ${problem}\n` }
}

/** `uclient-fetch`: a new connection each time, and a chunked body labelled as a form. */
export async function download(args) {
  const { url, body, O: output, ...options } = readFetchArguments(args)
  const authority = options['ca-certificate']
  const request = https.request(url, {
    agent: false,
    method: body ? 'POST' : 'GET',
    maxVersion: 'TLSv1.2',
    ca: authority && fs.readFileSync(authority),
    rejectUnauthorized: !options['no-check-certificate'],
    headers: body && { 'content-type': 'application/x-www-form-urlencoded' }
  })
  if (body) request.write(body)
  request.end()
  try {
    const [response] = await once(request, 'response')
    const answer = await text(response)
    if (response.statusCode !== 200) {
      return { code: 8, stderr: `HTTP error ${response.statusCode}\n` }
    }
    fs.writeFileSync(output, answer)
    return { code: 0 }
  } catch (error) {
    return describeFailure(error)
  }
}
