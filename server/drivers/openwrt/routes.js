import { installer, program } from '#agent/bundle.js'
import { plainText } from '#server/platform/http/answers.js'
import { ApiError, failureOf } from '#server/platform/http/errors.js'
import { answerEnrolment, answerReport, findFile } from './exchange.js'
import { LIMITS } from './limits.js'
import { inflate, readRequest, writeReply } from './message.js'

function explain(error, { log }) {
  if (error instanceof ApiError) return error.message
  log.error({ err: error }, 'A request from a device failed')
  return failureOf(error).message
}

// Refusals are a 200 too, because uclient-fetch discards any other answer.
const exchange =
  (answer) =>
  async ({ services, body, request, now }) => {
    const arrival = { receivedAt: now, address: request.socket.remoteAddress }
    try {
      const { fields, sections } = await answer(
        services,
        readRequest(inflate(body)),
        arrival
      )
      return writeReply(fields, sections)
    } catch (error) {
      return writeReply({ status: 'error', message: explain(error, services) })
    }
  }

const AGENT_REPLY = plainText(
  "A reply in the agent's protocol. A refusal has `status error`."
)

export const routes = [
  {
    method: 'GET',
    path: '/agent/install',
    summary: 'The installer that an install line downloads',
    access: 'device',
    answer: plainText('A shell script'),
    handle: ({ services }) => installer(services.authority.certificate).text
  },
  {
    method: 'GET',
    path: '/agent/program',
    summary: 'The OpenWrt agent',
    access: 'device',
    answer: plainText('The files of the agent'),
    handle: () => program().text
  },
  {
    method: 'POST',
    path: '/agent/enrol',
    summary: 'Ask to join a site',
    access: 'device',
    bodyLimit: LIMITS.requestBytes,
    answer: AGENT_REPLY,
    handle: exchange(answerEnrolment)
  },
  {
    method: 'POST',
    path: '/agent/report',
    summary: 'Deliver reports and collect orders',
    access: 'device',
    bodyLimit: LIMITS.requestBytes,
    answer: AGENT_REPLY,
    handle: exchange(answerReport)
  },
  {
    method: 'POST',
    path: '/agent/file',
    summary: 'Fetch a file of the configuration by its checksum',
    access: 'device',
    bodyLimit: LIMITS.requestBytes,
    answer: plainText('The file'),
    handle: ({ services, body }) =>
      findFile(services, readRequest(inflate(body)))
  }
]
