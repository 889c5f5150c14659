import { createHash, randomBytes } from 'node:crypto'

export const newToken = (bytes = 32) => randomBytes(bytes).toString('hex')

/** Tokens are random, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token) =>
  createHash('sha256').update(token).digest('hex')
