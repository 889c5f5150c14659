// All that a key allows. A line is only ever looked up here, never given to a shell.
import { normalizeMac } from '#rules/mac.js'
import { restartDevice } from '#server/management/devices/routes.js'
import { ApiError, conflict, notFound } from '#server/platform/http/errors.js'
import { foldText } from '#server/platform/http/lists.js'
import { actorOf, auditConsole } from './audit.js'
import {
  devicesAt,
  showClients,
  showDevices,
  showEvents,
  showSites,
  showStatus
} from './listings.js'
import { aligned, printable } from './text.js'

const UNKNOWN_COMMAND_STATUS = 127
const LONGEST_ARGUMENT = 128

const linkedSites = (db) =>
  db('sites').whereNotNull('managedFrom').orderBy(['name', 'id'])

/** A listing of all linked sites, or of those whose name holds the argument. */
const listing = (show) => async (call, argument) => {
  const sites = (await linkedSites(call.db)).filter(({ name }) =>
    foldText(name).includes(foldText(argument))
  )
  if (argument && sites.length === 0) {
    throw notFound(`No linked site is called "${argument}". Try "sites".`)
  }
  return show(call, sites)
}

async function findDevice(call, wanted) {
  if (!wanted)
    throw notFound('Name the device: restart NAME, or restart SERIAL')
  const devices = await devicesAt(call, await linkedSites(call.db))
  // A device chooses its own host name, so a name never outranks a serial.
  const serial = normalizeMac(wanted)
  const found = devices.filter((device) =>
    serial
      ? device.serial === serial
      : foldText(device.name) === foldText(wanted)
  )
  if (found.length === 1) return found[0]
  if (found.length === 0) {
    throw notFound(`No linked site has a device "${wanted}". Try "devices".`)
  }
  const serials = found.map(
    (device) => `${device.serial} (${device.site.name})`
  )
  throw conflict(`Several devices match. Use a serial: ${serials.join(', ')}`)
}

async function restart(call, argument) {
  const { site, id, name } = await findDevice(call, argument)
  await call.db.transaction(async (db) => {
    await db('sites').where({ id: site.id }).forNoKeyUpdate().first('id')
    const inside = { ...call, db, site, item: { id }, user: actorOf(call.key) }
    const audit = (event) => auditConsole(inside, { ...event, site })
    await restartDevice({ ...inside, audit })
  })
  return printable(`${name} will restart within 10 seconds.`)
}

const COMMANDS = new Map([
  ['status', ['', 'This controller and its link', listing(showStatus)]],
  ['sites', ['', 'The linked sites and their health', listing(showSites)]],
  [
    'devices',
    ['[SITE]', 'Access points, switches and routers', listing(showDevices)]
  ],
  ['clients', ['[SITE]', 'Clients that are online', listing(showClients)]],
  ['events', ['[SITE]', 'The latest events, with causes', listing(showEvents)]],
  ['restart', ['DEVICE', 'Restart a device, by name or serial', restart]],
  ['help', ['', 'This list', help]]
])

export const COMMAND_NAMES = [...COMMANDS.keys(), 'exit']

function help() {
  const rows = [...COMMANDS].map(([name, [takes, does]]) => [
    `${name} ${takes}`,
    does
  ])
  return aligned([...rows, ['exit', 'Leave']])
}

function split(line) {
  const [word, ...rest] = printable(line.trim().replaceAll('\t', ' ')).split(
    / +/
  )
  const argument = rest.join(' ').replace(/^(["'])(.*)\1$/, '$2')
  return [word.toLowerCase(), argument].map((part) =>
    part.slice(0, LONGEST_ARGUMENT).toWellFormed()
  )
}

/** Resolves with `{ status, text }`. */
export async function runCommand({ services, caller }, line) {
  const { db, clock } = services
  const { fingerprint } = caller.key
  const key = await db('console_keys').where({ fingerprint }).first()
  if (!key) return { status: 1, text: 'Your key was removed.' }

  const call = { services, db, now: clock.now(), key, address: caller.address }
  const [name, argument] = split(line)
  if (!COMMANDS.has(name)) {
    // What was typed is not kept: it may be a password meant for another prompt.
    await auditConsole(call, {
      action: 'sshConsole.refuse',
      target: 'Unknown command'
    })
    const text = `"${name}" is not a command, and this console is not a shell. Try "help".`
    return { status: UNKNOWN_COMMAND_STATUS, text }
  }
  const target = `${name} ${argument}`.trim()
  await auditConsole(call, { action: 'sshConsole.run', target })
  try {
    const [, , run] = COMMANDS.get(name)
    return { status: 0, text: await run(call, argument) }
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    return { status: 1, text: printable(error.message) }
  }
}
