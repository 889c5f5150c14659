import { isoTime } from '#server/platform/http/range.js'
import { declarationOf } from '../declaration.js'
import {
  consoleAnswer,
  declarationAnswer,
  identityAnswer,
  installLineAnswer,
  offeredSitesAnswer
} from '../messages/link.js'
import { digestOf } from '../messages/protocol.js'
import { copyConsoleAudit } from '../ssh/audit-copy.js'
import { keysOf } from '../ssh/shared-keys.js'
import { clientFor } from './client.js'
import { sitePath, syncSite } from './sync-site.js'

// A backlog takes turns with the controller's other sites, which stay fresh meanwhile.
const TURN_MS = 2000

export function openSession({ services, connection, credentials }) {
  const { db } = services
  const ask = clientFor(connection, credentials)
  const read = async (path, answer, options) =>
    (await ask(path, { answer, ...options })).body
  // Digests of what this session has told the controller.
  let sent = {}

  function describe() {
    sent = {}
    return read('/link', identityAnswer)
  }

  async function sendKeys({ controller, signal }, { always }) {
    const json = { keys: await keysOf(db, controller) }
    if (!always && sent.keys === digestOf(json)) return
    sent.keys = undefined
    await ask('/link/ssh-keys', { method: 'PUT', json, signal })
    sent.keys = digestOf(json)
  }

  /** Lets go of sites that are gone. Returns the controller's row, with what it now declares. */
  async function sendSites({ controller, sites, signal }) {
    const json = { siteIds: sites.map(({ remoteKey }) => remoteKey) }
    if (sent.sites === digestOf(json)) return controller
    const options = { method: 'PUT', json, signal }
    const declared = await read('/link', declarationAnswer, options)
    const declaration = JSON.stringify(declared)
    if (declaration !== controller.declaration) {
      await db('controllers')
        .where({ id: controller.id })
        .update({ declaration })
    }
    sent.sites = digestOf(json)
    return { ...controller, declaration }
  }

  async function takeTurn(context, site, turnMs) {
    const until = performance.now() + turnMs
    let outcome
    do outcome = await syncSite(context, site)
    while (outcome.more && performance.now() < until)
    // It was upgraded or put back between two syncs.
    const { tag } = declarationOf(context.controller)
    if ((outcome.declarationTag ?? tag) !== tag) sent = {}
    return outcome
  }

  /** A site that fails does not hold up the others. */
  async function sync(job) {
    const { sites, signal } = job
    // First, so that no other fault can hold up a revocation. With no site to
    // ask about, only this shows that the controller is still there.
    await sendKeys(job, { always: sites.length === 0 })
    const controller = await sendSites(job)
    const context = { services, ask, controller, signal }
    context.sendKeys = (options) => sendKeys(job, options)
    const outcomes = []
    const failures = []
    for (const site of sites) {
      try {
        outcomes.push(await takeTurn(context, site, TURN_MS / sites.length))
      } catch (error) {
        failures.push(error)
      }
    }
    if (failures.length > 0 && failures.length === sites.length) {
      throw failures[0]
    }
    await copyConsoleAudit(context).catch((error) => failures.push(error))
    const more = outcomes.some((outcome) => outcome.more)
    const disagreements = outcomes.flatMap((one) => one.disagreement ?? [])
    return {
      more,
      upTo: more ? controller.syncedUpTo : undefined,
      error: failures[0] ?? disagreements[0]
    }
  }

  async function installLine({ site }) {
    const path = `${sitePath(site)}/enrolment`
    const line = await read(path, installLineAnswer, { method: 'POST' })
    return { ...line, expiresAt: isoTime(line.expiresAt) }
  }

  return {
    describe,
    listSites: async () =>
      (await read('/link/sites', offeredSitesAnswer)).sites,
    sync,
    installLine,
    sshConsole: () => read('/link/ssh-console', consoleAnswer),
    release: () => ask('/link', { method: 'DELETE' })
  }
}
