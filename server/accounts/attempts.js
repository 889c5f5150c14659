import { MINUTE } from '#rules/time.js'
import { hashToken } from '#server/platform/db/tokens.js'
import { ApiError } from '#server/platform/http/errors.js'
import { networkOf } from '#server/platform/ip.js'

// Counted in the database, so that every process and restart sees the same tally.
const WINDOW_MS = 15 * MINUTE

/** The tallies that a password guess adds to. The tight one cannot lock others out. */
export function passwordLimits(request, email) {
  const network = networkOf(request.ip)
  return [
    { key: `password ${network} ${email}`, most: 10 },
    { key: `password-from ${network}`, most: 100 },
    { key: `password-for ${email}`, most: 100 }
  ]
}

export const signUpLimits = (request) => [
  { key: `sign-up ${networkOf(request.ip)}`, most: 50 }
]

/** Counts an attempt before it is judged, so that parallel guesses count too. */
export async function countAttempt({ db, now }, limits) {
  await db('attempts').where('expiresAt', '<=', now).delete()
  for (const { key, most } of limits) {
    const [{ count, expiresAt }] = await db('attempts')
      .insert({ key: hashToken(key), count: 1, expiresAt: now + WINDOW_MS })
      .onConflict('key')
      .merge({ count: db.raw('?? + 1', ['attempts.count']) })
      .returning(['count', 'expiresAt'])
    if (count <= most) continue

    const seconds = Math.ceil((expiresAt - now) / 1000)
    throw new ApiError(
      429,
      `Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
      { headers: { 'retry-after': seconds } }
    )
  }
}

/** Takes back an attempt that turned out right. */
export const refundAttempt = ({ db }, limits) =>
  db('attempts')
    .whereIn(
      'key',
      limits.map(({ key }) => hashToken(key))
    )
    .decrement('count')
