import { readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import envPaths from 'env-paths'
import Joi from 'joi'
import { validate } from '#rules/validate.js'
import { SetupError } from './setup-error.js'

export const VERSION = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url))
).version

const port = Joi.number().port()
const host = Joi.string().hostname()
const origin = (...scheme) =>
  Joi.string()
    .uri({ scheme })
    .custom((text, helpers) => {
      const url = new URL(text)
      return url.href === `${url.origin}/`
        ? url.origin
        : helpers.message('{#label} must be a scheme, host and port alone')
    })
    .messages({
      'string.uriCustomScheme': `{#label} must be an address that starts with ${scheme.join(':// or ')}://`
    })

const proxyList = Joi.array().items(
  Joi.string()
    .ip({ version: ['ipv4', 'ipv6'] })
    .pattern(/\/0+$/, { invert: true }),
  Joi.valid('loopback', 'linklocal', 'uniquelocal')
)
const proxies = Joi.string().custom((text, helpers) =>
  proxyList.validate(text.split(/\s*,\s*/)).error
    ? helpers.message(
        '{#label} must be IP addresses or subnets, such as 10.0.0.5,10.1.0.0/16'
      )
    : text
)

/** Every setting: its environment variable, its rule and, unless it is secret, its flag's help. */
export const SETTINGS = {
  dataDir: {
    env: 'DATA_DIR',
    help: 'folder for the database and keys',
    rule: Joi.string()
      .custom((folder) => path.resolve(folder))
      .default(envPaths('sitewave', { suffix: '' }).data)
  },
  host: {
    env: 'HOST',
    help: 'address to serve people on',
    rule: host.default('127.0.0.1')
  },
  port: {
    env: 'PORT',
    help: 'port to serve people on',
    rule: port.default(7080)
  },
  tlsCert: {
    env: 'TLS_CERT',
    help: 'certificate file, to serve people over HTTPS',
    rule: Joi.string()
  },
  tlsKey: {
    env: 'TLS_KEY',
    help: 'key file of that certificate',
    rule: Joi.string()
  },
  tlsHost: {
    env: 'TLS_HOST',
    help: 'address of the controller port; all addresses if unset',
    rule: host
  },
  tlsPort: {
    env: 'TLS_PORT',
    help: 'the controller port, which devices call',
    rule: port.default(7443)
  },
  sshPort: {
    env: 'SSH_PORT',
    help: "port of a linked controller's SSH console",
    rule: port.default(7022)
  },
  publicUrl: {
    env: 'PUBLIC_URL',
    help: 'address that invite links and phones use',
    rule: origin('https', 'http')
  },
  deviceUrl: {
    env: 'DEVICE_URL',
    help: 'address of the controller port that install lines name',
    rule: origin('https')
  },
  trustProxy: {
    env: 'TRUST_PROXY',
    help: 'addresses or subnets of reverse proxies, separated by commas',
    rule: proxies.default('loopback')
  },
  logLevel: {
    env: 'LOG_LEVEL',
    help: 'silent, error, warn, info or debug',
    rule: Joi.string()
      .valid('silent', 'error', 'warn', 'info', 'debug')
      .insensitive()
      .default('info')
  },
  rateLimit: {
    env: 'RATE_LIMIT',
    help: 'requests that one address may make in 10 s',
    rule: Joi.number().integer().min(1).default(5000)
  },
  webDir: {
    env: 'WEB_DIR',
    help: 'folder of the built web app',
    rule: Joi.string().default(
      fileURLToPath(new URL('../../app/dist', import.meta.url))
    )
  },
  googleClientId: {
    env: 'GOOGLE_CLIENT_ID',
    help: 'OAuth client for Google sign-in in browsers',
    rule: Joi.string()
  },
  googleClientSecret: { env: 'GOOGLE_CLIENT_SECRET', rule: Joi.string() },
  googleIosClientId: {
    env: 'GOOGLE_IOS_CLIENT_ID',
    help: 'OAuth client for Google sign-in in the iOS app',
    rule: Joi.string()
  },
  googleAndroidClientId: {
    env: 'GOOGLE_ANDROID_CLIENT_ID',
    help: 'OAuth client for Google sign-in in the Android app',
    rule: Joi.string()
  },
  googleIssuer: {
    env: 'GOOGLE_ISSUER',
    help: 'OpenID Connect provider that stands in for Google',
    rule: Joi.string()
      .uri()
      .pattern(/^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/)
      .default('https://accounts.google.com')
      .messages({ 'string.pattern.base': '{#label} must start with https://' })
  },
  sentryDsn: {
    env: 'SENTRY_DSN',
    help: 'where the apps send crash reports',
    rule: Joi.string()
      .uri()
      .pattern(/^https?:\/\/\w+@[\w.-]+(:\d+)?(\/.+)?\/\d+$/)
      .messages({
        'string.pattern.base':
          '{#label} must look like https://KEY@HOST/PROJECT_NUMBER'
      })
  },
  databaseUrl: {
    env: 'DATABASE_URL',
    rule: Joi.string()
      .pattern(/^postgres(ql)?:\/\//)
      .messages({
        'string.pattern.base': '{#label} must start with postgres://'
      })
  },
  metricsToken: { env: 'METRICS_TOKEN', rule: Joi.string().min(16) },
  secretKey: { env: 'SECRET_KEY', rule: Joi.string().min(32) }
}

const schema = Joi.object(
  Object.fromEntries(
    Object.entries(SETTINGS).map(([name, { env, rule }]) => [
      name,
      rule.empty('').label(env)
    ])
  )
)
  .and('tlsCert', 'tlsKey')
  .and('googleClientId', 'googleClientSecret')
  .messages({
    'object.and':
      '{#presentWithLabels} and {#missingWithLabels} must be set together'
  })

/** Flags win over the environment, and that over the defaults. */
export function readSettings(flags = {}, environment = process.env) {
  const given = Object.entries(SETTINGS).map(([name, { env }]) => [
    name,
    flags[name] ?? environment[env]?.trim()
  ])
  const { value, fields } = validate(schema, Object.fromEntries(given))
  if (fields) throw new SetupError(Object.values(fields).join('\n'))
  return value
}
