import { availabilityAnswer } from '#server/history/answers.js'
import {
  deviceAnswer,
  siteAnswer,
  wanStatusAnswer
} from '#server/inventory/answers.js'
import {
  arrayOf,
  boolean,
  integer,
  named,
  number,
  object,
  text,
  time
} from '#server/platform/http/answers.js'

export const dashboardAnswer = named('Dashboard', 'A site at a glance', {
  site: siteAnswer,
  wan: object({
    status: wanStatusAnswer.allow(null),
    since: time().allow(null),
    silent: boolean('Whether every device has stopped reporting'),
    lastContactAt: time().allow(null),
    publicIp: text().allow(null),
    latencyMs: integer('Milliseconds').allow(null),
    lossPct: number('Percent').allow(null)
  }),
  availability: availabilityAnswer,
  devices: arrayOf(deviceAnswer),
  clientCount: integer('Clients online')
})
