import Joi from 'joi'
import { ROLES } from '#rules/roles.js'
import { SIGN_UP_POLICIES } from '#rules/sign-up.js'
import {
  arrayOf,
  boolean,
  listOf,
  named,
  object,
  oneOf,
  refusedWith,
  text,
  time,
  uuid
} from '#server/platform/http/answers.js'

export const roleAnswer = named('Role', 'What a person may do', oneOf(ROLES))

export const userAnswer = named('User', 'A person who can sign in', {
  id: uuid(),
  name: text(),
  email: text(),
  authProvider: oneOf(['password', 'google']),
  createdAt: time(),
  isOperator: boolean("Whether they own the server's first account"),
  accounts: arrayOf(object({ id: uuid(), name: text(), isOwner: boolean() }))
})

export const signInAnswer = named('SignIn', 'A new sign-in', {
  token: text('The Bearer token. Left out when `cookie` was set.').optional(),
  user: userAnswer
})

export const GOOGLE_REFUSALS = refusedWith([401, 403, 404, 409, 502])

export const googleStartAnswer = object({
  url: text('Where the browser goes next')
})

export const googleFinishAnswer = named(
  'GoogleSignIn',
  "A new sign-in, after a browser's visit to Google",
  signInAnswer.keys({
    next: text('What was sent as `next` at the start').optional()
  })
)

const sessionAnswer = named('Session', 'A sign-in or an API token', {
  id: uuid(),
  kind: oneOf(['signIn', 'apiToken']),
  label: text(),
  createdAt: time(),
  lastUsedAt: time('Accurate to an hour'),
  expiresAt: time(),
  current: boolean('Whether this request was made with it')
})

export const sessionListAnswer = listOf('Session', sessionAnswer)

export const newTokenAnswer = named(
  'NewApiToken',
  'An API token, with the secret that is shown only once',
  sessionAnswer.keys({ token: text() })
)

export const memberAnswer = named('Member', 'A person in an account', {
  id: uuid(),
  name: text(),
  email: text(),
  isOwner: boolean(),
  sites: arrayOf(
    object({ siteId: uuid(), siteName: text(), role: roleAnswer }),
    'Empty for an owner, who holds every site'
  )
})

export const memberListAnswer = listOf('Member', memberAnswer)

const inviteAnswer = named('Invite', 'An invite that is still open', {
  id: uuid(),
  role: roleAnswer,
  siteIds: arrayOf(
    uuid(),
    'An owner needs none, and any other role at least one'
  ),
  createdAt: time(),
  expiresAt: time()
})

export const inviteListAnswer = listOf('Invite', inviteAnswer)

export const newInviteAnswer = named(
  'NewInvite',
  'An invite, with the link that is shown only once',
  inviteAnswer.keys({ url: text('The part after the # is the `invite` code') })
)

export const invitePreviewAnswer = named(
  'InvitePreview',
  'What an invite offers',
  {
    accountName: text(),
    invitedBy: text('A name'),
    role: roleAnswer,
    siteNames: arrayOf(text()),
    expiresAt: time()
  }
)

export const resetLinkAnswer = object({
  url: text('The part after the # is the `token`'),
  expiresAt: time()
})

export const resetPreviewAnswer = object({ email: text() })

export const serverAnswer = named(
  'Server',
  'What an app needs before sign-in',
  {
    product: oneOf(['Sitewave']),
    version: text(),
    build: text('Identifies the build of the web app'),
    signUp: oneOf(
      ['open', 'setupCode', 'invite'],
      'What this caller needs to sign up'
    ),
    hasAccounts: boolean(),
    google: object(
      {
        issuer: text(),
        web: boolean('Whether browsers can sign in'),
        ios: text('The client id').optional(),
        android: text('The client id').optional()
      },
      'Null while Google sign-in is off'
    ).allow(null),
    sentryDsn: text().allow(null),
    signedIn: boolean()
  }
)

export const connectionAnswer = named(
  'Connection',
  'What a phone needs to connect',
  {
    url: text(),
    needsAuthority: boolean(
      "Whether the phone must install the server's authority"
    ),
    fingerprint: text('The SHA-256 hash of the authority'),
    authorityUrl: text()
  }
)

export const authorityAnswer = {
  'application/x-x509-ca-cert': text('A certificate in PEM form')
}

export const serverSettingsAnswer = named(
  'ServerSettings',
  "The operator's settings",
  {
    signUp: oneOf(SIGN_UP_POLICIES, 'Who may sign up without an invite'),
    privateControllers: oneOf(
      ['operator', 'everyone'],
      'Whose controllers may be at private addresses'
    )
  }
)

const auditEventAnswer = named('AuditEvent', 'Something that was done', {
  id: text(),
  at: time(),
  siteId: uuid().allow(null),
  siteName: text('As it was then').allow(null),
  actorId: uuid('Null for a device, a command or a linked backend').allow(null),
  actorName: text(),
  action: text('Such as ssid.update'),
  target: text('What it was done to'),
  detail: Joi.object().description(
    'Depends on the action. `changes` maps each edited field to `{ from, to }`, or to `{ secret: true }`.'
  )
})

export const auditListAnswer = listOf('AuditEvent', auditEventAnswer)

export const auditFacetsAnswer = object({
  actors: arrayOf(object({ id: uuid(), name: text() })),
  actions: arrayOf(text())
})
