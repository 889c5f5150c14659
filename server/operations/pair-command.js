import { recordAudit } from '#server/accounts/audit/record.js'
import { operatorAccountId } from '#server/link/on-site/linked-sites.js'
import {
  CODE_LIFETIME_MS,
  createPairingCode
} from '#server/link/on-site/pairing.js'
import { SetupError } from '#server/platform/setup-error.js'
import { inCommandTransaction } from './command-services.js'

async function createCode(call) {
  const { services, db } = call
  if (!(await operatorAccountId(db))) {
    throw new SetupError(
      `The server with its data in ${services.settings.dataDir} has no account yet. Create the first account and a site, or name its folder with DATA_DIR.`
    )
  }
  const { pairing, event } = await createPairingCode(call)
  await recordAudit(call, { ...event, actor: { name: 'Command line' } })
  return { ...pairing, link: await db('links').first() }
}

/** `sitewave pair` */
export async function pair(settings) {
  const { code, fingerprint, link } = await inCommandTransaction(
    settings,
    createCode
  )
  console.log(`Pairing code: ${code}`)
  console.log(`Fingerprint:  ${fingerprint}`)
  console.log(
    `\nAt the backend, choose "Add local controller" and give this machine's address and controller port (TLS_PORT).`
  )
  console.log(`The code works once, for ${CODE_LIFETIME_MS / 60_000} minutes.`)
  if (link) console.log(`Using it ends the link with ${link.name}.`)
}
