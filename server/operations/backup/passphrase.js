import { readFileSync } from 'node:fs'
import ask from '@inquirer/password'
import { SetupError } from '#server/platform/setup-error.js'

const SHORTEST = 12

function givenPassphrase({ passphraseFile }) {
  if (!passphraseFile) return process.env.BACKUP_PASSPHRASE
  try {
    // Without what an editor adds unseen: a byte order mark, and line ends.
    return new TextDecoder('utf-8', { fatal: true })
      .decode(readFileSync(passphraseFile))
      .replace(/[\r\n]+$/, '')
  } catch (error) {
    throw new SetupError(
      `Cannot read the passphrase in ${passphraseFile}: ${error.message}`
    )
  }
}

async function prompt(message) {
  if (!process.stdin.isTTY) {
    throw new SetupError(
      'Give the passphrase with --passphrase-file or BACKUP_PASSPHRASE, or run this in a terminal.'
    )
  }
  return ask({ message }, { output: process.stderr }).catch(() => {
    throw new SetupError('Cancelled.')
  })
}

// Never an argument, which other users could read in the list of processes.
export const knownPassphrase = async (flags) =>
  givenPassphrase(flags) ?? prompt('Passphrase')

export async function newPassphrase(flags) {
  const given = givenPassphrase(flags)
  const passphrase = given ?? (await prompt('Passphrase'))
  if (passphrase.length < SHORTEST) {
    throw new SetupError(`A passphrase needs at least ${SHORTEST} characters.`)
  }
  if (!given && passphrase !== (await prompt('Once more'))) {
    throw new SetupError('The two passphrases differ.')
  }
  return passphrase
}
