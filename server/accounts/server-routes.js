import { serverSettingsSchema } from '#rules/schemas/account.js'
import { readValue, writeValue } from '#server/platform/db/values.js'
import { planEdit } from '#server/platform/http/edits.js'
import { VERSION } from '#server/platform/settings.js'
import {
  authorityAnswer,
  connectionAnswer,
  serverAnswer,
  serverSettingsAnswer
} from './answers.js'
import { privateReach } from './reach-policy.js'
import { findCaller } from './sessions.js'
import { signUpNeeds, signUpPolicy } from './sign-up-policy.js'

const describeServer = async (call) => ({
  product: 'Sitewave',
  version: VERSION,
  build: call.services.webBuild,
  signUp: await signUpNeeds(call),
  hasAccounts: Boolean(await readValue(call.db, 'operatorAccountId')),
  google: call.services.google?.offer ?? null,
  sentryDsn: call.services.settings.sentryDsn ?? null,
  signedIn: Boolean(await findCaller(call))
})

function describeConnection({ services: { urls, authority } }) {
  const isControllerPort = (url) => [urls.device, urls.lan].includes(url)
  // Phones refuse plain HTTP, so such a public address is of no use to them.
  const url = urls.public.startsWith('https:') ? urls.public : urls.device
  return {
    url,
    needsAuthority: isControllerPort(url),
    fingerprint: authority.fingerprint,
    authorityUrl: `${url}/authority.crt`
  }
}

const readServerSettings = async ({ db }) => ({
  signUp: await signUpPolicy(db),
  privateControllers: await privateReach(db)
})

async function editServerSettings(call) {
  const current = await readServerSettings(call)
  const { value, changes } = planEdit(call, serverSettingsSchema, current)
  await writeValue(call.db, 'signUp', value.signUp)
  await writeValue(call.db, 'privateControllers', value.privateControllers)
  await call.audit({
    accountId: await readValue(call.db, 'operatorAccountId'),
    action: 'server.update',
    target: 'Server settings',
    detail: { changes }
  })
  return value
}

export const serverRoutes = [
  {
    method: 'GET',
    path: '/server',
    summary: 'Read the version, and what signing up needs',
    access: 'public',
    answer: serverAnswer,
    read: describeServer
  },
  {
    method: 'GET',
    path: '/server/connect',
    summary: 'Read what a phone needs to connect',
    access: 'signedIn',
    answer: connectionAnswer,
    read: describeConnection
  },
  {
    method: 'GET',
    path: '/authority.crt',
    summary: "Download the server's certificate authority",
    access: 'public',
    answer: authorityAnswer,
    read({ reply, services }) {
      reply.type('application/x-x509-ca-cert')
      return services.authority.certificate
    }
  },
  {
    method: 'GET',
    path: '/server/settings',
    summary: 'Read who may sign up, and who may reach private addresses',
    access: 'operator',
    answer: serverSettingsAnswer,
    read: readServerSettings
  },
  {
    method: 'PUT',
    path: '/server/settings',
    summary: 'Set who may sign up, and who may reach private addresses',
    access: 'operator',
    edits: serverSettingsSchema,
    answer: serverSettingsAnswer,
    write: editServerSettings
  }
]
