import { accountsOf } from '#server/accounts/access.js'
import { recordAudit } from '#server/accounts/audit/record.js'
import { replacePassword } from '#server/accounts/password-resets.js'
import { hashPassword } from '#server/accounts/passwords.js'
import { newToken } from '#server/platform/db/tokens.js'
import { SetupError } from '#server/platform/setup-error.js'
import { inCommandTransaction } from './command-services.js'

async function reset({ services, db, now }, email, passwordHash) {
  const user = await db('users').where({ email }).first()
  if (!user) {
    throw new SetupError(
      `Nobody has the email ${email} on the server with its data in ${services.settings.dataDir}.`
    )
  }
  await replacePassword(db, user.id, passwordHash)
  const event = {
    actor: { name: 'Command line' },
    action: 'user.resetPassword',
    target: email
  }
  const accounts = await accountsOf(db, user.id)
  for (const account of accounts.length > 0 ? accounts : [{}]) {
    await recordAudit({ db, now, accountId: account.id }, event)
  }
}

/** `sitewave reset-password EMAIL` */
export async function resetPassword(settings, typedEmail) {
  const email = typedEmail.trim().toLowerCase()
  const password = newToken(10).match(/.{4}/g).join('-')
  const passwordHash = await hashPassword(password, settings)
  await inCommandTransaction(settings, (call) =>
    reset(call, email, passwordHash)
  )
  console.log(`New password for ${email}: ${password}`)
  console.log(
    'Their sign-ins and API tokens have ended. They can change the password in Settings.'
  )
}
