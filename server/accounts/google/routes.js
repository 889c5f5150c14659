import Joi from 'joi'
import { signUpSchema } from '#rules/schemas/account.js'
import { refusedWith } from '#server/platform/http/answers.js'
import { unauthorized } from '#server/platform/http/errors.js'
import {
  GOOGLE_REFUSALS,
  googleFinishAnswer,
  googleStartAnswer,
  signInAnswer
} from '../answers.js'
import { cookieOption, deliverToken } from '../entry.js'
import { checkIdToken, enterWithGoogle, googleOf } from './sign-in.js'

const TRIP_LIFETIME_S = 600

const invite = signUpSchema.extract('invite')

// What a browser's trip to Google must remember is sealed in a cookie of that browser.
function tripCookie({ request }) {
  const secure = request.protocol === 'https'
  return {
    name: `${secure ? '__Host-' : ''}sitewave-google`,
    options: { path: '/', httpOnly: true, sameSite: 'strict', secure }
  }
}

async function startTrip(call) {
  const { request, reply, services, body, now } = call
  const redirectUri = `${request.protocol}://${request.host}/app/google`
  const { url, checks } = await googleOf(call).begin(redirectUri)
  const expiresAt = now + TRIP_LIFETIME_S * 1000
  const trip = { ...body, redirectUri, checks, expiresAt }
  const { name, options } = tripCookie(call)
  reply.setCookie(name, services.vault.seal(JSON.stringify(trip)), {
    ...options,
    maxAge: TRIP_LIFETIME_S
  })
  return { url }
}

function takeTrip(call) {
  const { name, options } = tripCookie(call)
  call.reply.clearCookie(name, options)
  try {
    const trip = JSON.parse(
      call.services.vault.open(call.request.cookies[name])
    )
    return trip.expiresAt > call.now ? trip : null
  } catch {
    return null
  }
}

const onTrip = (call, trip) => ({ ...call, body: { invite: trip.invite } })

async function checkReturn(call) {
  const google = googleOf(call)
  const trip = takeTrip(call)
  if (!trip) {
    throw unauthorized(
      'This sign-in took too long, or began in another browser. Try again.'
    )
  }
  const url = new URL(trip.redirectUri)
  url.search = new URLSearchParams(call.body.answer)
  const idToken = await google.finish(url, trip.checks)
  return { trip, person: await checkIdToken(onTrip(call, trip), idToken) }
}

async function finishTrip(call) {
  const { trip, person } = call.prepared
  const entered = await enterWithGoogle(onTrip(call, trip), person)
  return { ...entered, next: trip.next }
}

export const googleRoutes = [
  {
    method: 'POST',
    path: '/auth/google',
    summary: 'Sign in or up with a Google ID token',
    access: 'public',
    body: Joi.object({
      idToken: Joi.string().max(8192).required(),
      invite,
      setupCode: signUpSchema.extract('setupCode'),
      cookie: cookieOption
    }),
    answer: signInAnswer,
    refusals: GOOGLE_REFUSALS,
    prepare: (call) => checkIdToken(call, call.body.idToken),
    write: (call) => enterWithGoogle(call, call.prepared),
    respond: deliverToken
  },
  {
    method: 'POST',
    path: '/auth/google/start',
    summary: 'Get the address at Google where a browser signs in',
    access: 'public',
    body: Joi.object({ invite, next: Joi.string().max(1024).empty('') }),
    answer: googleStartAnswer,
    refusals: refusedWith([404, 502]),
    read: startTrip
  },
  {
    method: 'POST',
    path: '/auth/google/finish',
    summary:
      'Sign in or up with the parameters that Google sent a browser back with',
    access: 'public',
    body: Joi.object({
      answer: Joi.object()
        .pattern(/./, Joi.string().max(2048).allow(''))
        .max(20)
        .required(),
      cookie: cookieOption
    }),
    answer: googleFinishAnswer,
    refusals: GOOGLE_REFUSALS,
    prepare: checkReturn,
    write: finishTrip,
    respond: deliverToken
  }
]
