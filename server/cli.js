#!/usr/bin/env node
import { Option, program } from 'commander'
import { storageFault } from './db/faults.js'
import { growWithTheFleet, startSmall } from './memory.js'
import { SETTINGS, VERSION, readSettings } from './settings.js'
import { SetupError } from './setup-error.js'

function settingFlags(command) {
  for (const { env, help } of Object.values(SETTINGS)) {
    if (!help) continue
    const flag = `--${env.toLowerCase().replaceAll('_', '-')} <value>`
    command.addOption(new Option(flag, `${help} (${env})`))
  }
  const secrets = Object.values(SETTINGS).filter(({ help }) => !help)
  return command.addHelpText(
    'after',
    `\nFrom the environment only: ${secrets.map(({ env }) => env).join(', ')}.`
  )
}

async function serve(flags) {
  startSmall()
  const { startServer } = await import('./start.js')
  const { pendingSetupCode } = await import('./accounts/sign-up-policy.js')
  const { url, deviceUrl, services, close } = await startServer(
    readSettings(flags)
  )
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close)

  growWithTheFleet(services)

  const setupCode = await pendingSetupCode(services)
  console.log(`Devices call ${deviceUrl}`)
  console.log(`Data is in ${services.settings.dataDir}`)
  if (setupCode) console.log(`Setup code for the first account: ${setupCode}`)
  console.log(`Sitewave is at ${url}`)
}

program
  .name('sitewave')
  .description('Manages the Wi-Fi, switches and routers of many sites.')
  .version(VERSION)
  .addHelpText('after', '\n`sitewave serve --help` lists the settings.')

settingFlags(program.command('serve', { isDefault: true }))
  .description('run the server (the default)')
  .action(serve)

settingFlags(program.command('pair'))
  .description('print a one-time code with which a backend can link')
  .action(async (flags) => {
    const { pair } = await import('./link/pair-command.js')
    await pair(readSettings(flags))
  })

settingFlags(program.command('reset-password'))
  .description('give someone a new password, and end their sign-ins')
  .argument('<email>', 'the address that they sign in with')
  .action(async (email, flags) => {
    const { resetPassword } = await import('./accounts/reset-command.js')
    await resetPassword(readSettings(flags), email)
  })

const backupCommand = (name) =>
  settingFlags(program.command(name))
    .option('--passphrase-file <file>', 'file that holds the passphrase')
    .addHelpText(
      'after',
      'The passphrase comes from that file, or BACKUP_PASSPHRASE, or is asked for.'
    )

backupCommand('backup')
  .description('write everything to one encrypted file, even while serving')
  .argument('[file]', 'a new file; by default named after the time')
  .action(async (file, flags) => {
    const { backup } = await import('./backup/commands.js')
    await backup(readSettings(flags), file, flags)
  })

backupCommand('restore')
  .description('load a backup into SQLite or PostgreSQL')
  .argument('<file>', 'the backup')
  .option('--replace', 'replace the data that is there')
  .action(async (file, flags) => {
    const { restore } = await import('./backup/commands.js')
    await restore(readSettings(flags), file, flags)
  })

settingFlags(program.command('status'))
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
  program.error(`The disk or the database failed: ${error.message}`)
}
