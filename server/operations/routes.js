import { statfs } from 'node:fs/promises'
import { isPostgres } from '#server/platform/db/open.js'
import { hashToken } from '#server/platform/db/tokens.js'
import {
  object,
  oneOf,
  plainText,
  refusedWith
} from '#server/platform/http/answers.js'
import {
  ApiError,
  notFound,
  unauthorized
} from '#server/platform/http/errors.js'

const LEAST_FREE_BYTES = 1e6

async function health({ db, services }) {
  await db.raw('select 1')
  if (!isPostgres(db)) {
    const { bavail, bsize } = await statfs(services.settings.dataDir)
    if (bavail * bsize < LEAST_FREE_BYTES) {
      throw new ApiError(507, "The server's disk is full")
    }
  }
  return { status: 'ok' }
}

// Its own token, so that a scraper holds nothing that opens a site.
async function metrics({ services: { metrics, settings }, request, reply }) {
  if (!metrics) throw notFound()
  const given = hashToken(request.headers.authorization ?? '')
  if (given !== hashToken(`Bearer ${settings.metricsToken}`)) {
    throw unauthorized('Send METRICS_TOKEN as a Bearer token')
  }
  reply.type(metrics.contentType)
  return metrics.read()
}

export const routes = [
  {
    method: 'GET',
    path: '/health',
    summary: 'Whether this process can serve',
    access: 'public',
    answer: object({ status: oneOf(['ok']) }),
    read: health
  },
  {
    method: 'GET',
    path: '/metrics',
    summary: "The server's Prometheus metrics, for the bearer of METRICS_TOKEN",
    access: 'public',
    answer: plainText("Prometheus's text format"),
    refusals: refusedWith([401, 404]),
    read: metrics
  }
]
