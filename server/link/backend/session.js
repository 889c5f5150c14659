import Joi from 'joi'
import { MOST_SSH_KEYS } from '#rules/schemas/ssh-key.js'
import { isoTime } from '#server/platform/http/range.js'
import { digestOf } from '#server/link/on-site/protocol.js'
import { readShared } from '#server/link/on-site/shared-settings.js'
import { copyConsoleAudit } from '#server/link/ssh/audit-copy.js'
import { clientFor, identitySchema } from './client.js'
import { sitePath, syncSite } from './sync-site.js'

// A backlog takes turns with the controller's other sites, which stay fresh meanwhile.
const TURN_MS = 2000

const sitesSchema = Joi.object({
  sites: Joi.array().items(Joi.object()).required()
})

const installLineSchema = Joi.object({
  // It is pasted into a shell, so it must be one line with nothing hidden in it.
  installLine: Joi.string()
    .max(4096)
    .pattern(/^[ -~]+$/)
    .required(),
  expiresAt: Joi.date().timestamp().required()
})

const fingerprint = Joi.string().pattern(/^SHA256:[A-Za-z\d+/]{43}$/)

const sshConsoleSchema = Joi.object({
  port: Joi.number().port(),
  hostFingerprint: fingerprint.allow(null),
  fault: Joi.valid('inUse', 'notAllowed', 'failed', null),
  keys: Joi.array()
    .max(MOST_SSH_KEYS)
    .items(
      Joi.object({
        fingerprint,
        lastUsedAt: Joi.number().min(0).max(8e15).allow(null)
      }).optional()
    )
}).prefs({ presence: 'required' })

export function openSession({ services, connection, credentials }) {
  const ask = clientFor(connection, credentials)
  let sentScope

  async function describe() {
    sentScope = undefined
    return (await ask('/link', { answer: identitySchema })).body
  }

  /** Lets go of sites that are gone, and passes on what all sites share. */
  async function sendScope({ controller, sites, signal }) {
    const json = {
      siteIds: sites.map(({ remoteKey }) => remoteKey),
      shared: await readShared(services, services.db, controller)
    }
    const digest = digestOf(json)
    if (digest === sentScope) return
    await ask('/link', { method: 'PUT', json, signal })
    sentScope = digest
  }

  async function takeTurn(context, site, turnMs) {
    const until = performance.now() + turnMs
    let more
    do more = await syncSite(context, site)
    while (more && performance.now() < until)
    return more
  }

  /** A site that fails does not hold up the others. */
  async function sync({ controller, sites, signal }) {
    await sendScope({ controller, sites, signal })
    // With no site to ask about, only this shows that it is still there.
    if (sites.length === 0) await ask('/link', { signal })
    const context = { services, ask, controller, signal }
    const failures = []
    let more = false
    for (const site of sites) {
      try {
        if (await takeTurn(context, site, TURN_MS / sites.length)) more = true
      } catch (error) {
        failures.push(error)
      }
    }
    if (failures.length > 0 && failures.length === sites.length) {
      throw failures[0]
    }
    await copyConsoleAudit(context).catch((error) => failures.push(error))
    const upTo = more ? controller.syncedUpTo : undefined
    return { more, upTo, error: failures[0] }
  }

  async function installLine({ site }) {
    const options = { method: 'POST', answer: installLineSchema }
    const { body } = await ask(`${sitePath(site)}/enrolment`, options)
    return { ...body, expiresAt: isoTime(body.expiresAt.getTime()) }
  }

  return {
    describe,
    listSites: async () =>
      (await ask('/link/sites', { answer: sitesSchema })).body.sites,
    sync,
    installLine,
    sshConsole: async () =>
      (await ask('/link/ssh-console', { answer: sshConsoleSchema })).body,
    release: () => ask('/link', { method: 'DELETE' })
  }
}
