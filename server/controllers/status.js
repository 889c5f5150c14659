import { formatAddress } from '#rules/controller-address.js'
import { DAY } from '#rules/time.js'

const OUTAGES_KEPT_MS = 400 * DAY
const LONGEST_TEXT = 400

const NEEDS_THE_OWNER = ['credentials', 'certificate', 'identity']

/** A failure as people are told it. A driver's words may quote its controller. */
export function problemOf(failure, address) {
  const { kind, reason, advice } = failure
  const unreachable = `Controller unreachable at ${formatAddress(address)}`
  const message =
    kind === 'unreachable'
      ? [unreachable, reason].filter(Boolean).join(': ')
      : failure.message
  return {
    kind,
    message: message.slice(0, LONGEST_TEXT),
    advice: advice?.slice(0, LONGEST_TEXT) ?? null
  }
}

export function statusOf(problem) {
  if (!problem) return 'online'
  return NEEDS_THE_OWNER.includes(problem.kind) ? 'unauthorized' : 'offline'
}

async function noteOutage(db, controller, problem, now) {
  const outages = () =>
    db('controller_outages').where({ controllerId: controller.id })
  await outages().whereNull('endedAt').update({ endedAt: now })
  await outages()
    .where('endedAt', '<', now - OUTAGES_KEPT_MS)
    .delete()
  if (!problem) return
  await db('controller_outages').insert({
    controllerId: controller.id,
    startedAt: now,
    kind: problem.kind,
    message: problem.message
  })
}

export const storedProblem = (controller) => JSON.parse(controller.problem)

/** Stores how a controller fares: its `problem`, or null. `db` is a transaction. */
export async function noteStatus(db, controller, problem, now) {
  const status = statusOf(problem)
  await db('controllers')
    .where({ id: controller.id })
    .update({
      status,
      problem: problem && JSON.stringify(problem),
      ...(status !== controller.status && { statusSince: now })
    })
  if (problem?.kind !== storedProblem(controller)?.kind) {
    await noteOutage(db, controller, problem, now)
  }
}
