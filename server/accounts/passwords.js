import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'

// One of OWASP's equal-strength settings; 16 MB a hash suits small boxes.
const COST = { N: 2 ** 14, r: 8, p: 5 }

// Keyboards differ in how they compose accented letters.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, cost)

/** Only tests set `passwordCost`. A hash records its cost, so any one can be checked later. */
export async function hashPassword(password, { passwordCost: cost = COST }) {
  const salt = randomBytes(16).toString('hex')
  const hash = await derive(password, salt, cost)
  return ['scrypt', cost.N, cost.r, cost.p, salt, hash.toString('hex')].join(
    '$'
  )
}

/** Takes as long without a stored hash, so that timing tells no one who has an account. */
export async function passwordMatches(password, stored, settings) {
  if (!stored) {
    await hashPassword(password, settings)
    return false
  }
  const [, N, r, p, salt, hash] = stored.split('$')
  const derived = await derive(password, salt, { N: +N, r: +r, p: +p })
  return timingSafeEqual(derived, Buffer.from(hash, 'hex'))
}
