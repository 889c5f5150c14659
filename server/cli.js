#!/usr/bin/env node
import { Option, program } from 'commander'
import { causeOf, storageFault } from './platform/db/faults.js'
import { growWithTheFleet, startSmall } from './operations/memory.js'
import { SETTINGS, VERSION, readSettings } from './platform/settings.js'
import { SetupError } from './platform/setup-error.js'

// Every command but `serve` only needs to find the data.
const { dataDir, databaseUrl, secretKey } = SETTINGS

function command(name, settings = [dataDir, databaseUrl, secretKey], options) {
  const created = program.command(name, options)
  for (const { env, help } of settings.filter(({ help }) => help)) {
    const flag = `--${env.toLowerCase().replaceAll('_', '-')} <value>`
    created.addOption(new Option(flag, `${help} (${env})`))
  }
  const secrets = settings.filter(({ help }) => !help)
  return created.addHelpText(
    'after',
    `\nFrom the environment only: ${secrets.map(({ env }) => env).join(', ')}.`
  )
}

async function serve(flags) {
  startSmall()
  const { refuseUnsetClock } = await import('./platform/clock-watch.js')
  refuseUnsetClock(Date.now())
  const { startServer } = await import('./start.js')
  const { databaseName } = await import('./platform/db/open.js')
  const { pendingSetupCode } = await import('./accounts/sign-up-policy.js')
  const { url, deviceUrl, services, close } = await startServer(
    readSettings(flags)
  )
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close)

  const { db, vault, log, settings } = services
  growWithTheFleet({ db, log })

  const setupCode = await pendingSetupCode({ db, vault })
  console.log(`Devices call ${deviceUrl}`)
  console.log(`Data is in ${databaseName(settings)}`)
  if (setupCode) console.log(`Setup code for the first account: ${setupCode}`)
  console.log(`Sitewave is at ${url}`)
}

program
  .name('sitewave')
  .description('Manages the Wi-Fi, switches and routers of many sites.')
  .version(VERSION)
  .addHelpText('after', '\n`sitewave serve --help` lists the settings.')

// A mistyped command should be named as one, not handed to `serve`.
const isDefault = !/^\w/.test(process.argv[2] ?? '')

command('serve', Object.values(SETTINGS), { isDefault })
  .description('run the server (the default)')
  .action(serve)

command('pair')
  .description('print a one-time code with which a backend can link')
  .action(async (flags) => {
    const { pair } = await import('./operations/pair-command.js')
    await pair(readSettings(flags))
  })

command('reset-password')
  .description('give someone a new password, and end their sign-ins')
  .argument('<email>', 'the address that they sign in with')
  .action(async (email, flags) => {
    const { resetPassword } = await import('./operations/reset-command.js')
    await resetPassword(readSettings(flags), email)
  })

const backupCommand = (name) =>
  command(name)
    .option('--passphrase-file <file>', 'file that holds the passphrase')
    .addHelpText(
      'after',
      'The passphrase comes from that file, or BACKUP_PASSPHRASE, or is asked for.'
    )

backupCommand('backup')
  .description('write everything to one encrypted file, even while serving')
  .argument('[file]', 'a new file; by default named after the time')
  .action(async (file, flags) => {
    const { backup } = await import('./operations/backup/commands.js')
    await backup(readSettings(flags), file, flags)
  })

backupCommand('restore')
  .description('load a backup into SQLite or PostgreSQL')
  .argument('<file>', 'the backup')
  .option('--replace', 'replace the data that is there')
  .action(async (file, flags) => {
    const { restore } = await import('./operations/backup/commands.js')
    await restore(readSettings(flags), file, flags)
  })

command('status')
  .description('show whether the server runs, and what it holds')
  .action(async (flags) => {
    const { status } = await import('./operations/status-command.js')
    await status(readSettings(flags))
  })

// The data folder holds keys: no other user may read what we write.
process.umask(0o077)

try {
  await program.parseAsync()
} catch (error) {
  if (error instanceof SetupError) program.error(error.message)
  if (!storageFault(error)) throw error
  program.error(`The disk or the database failed: ${causeOf(error)}`)
}
