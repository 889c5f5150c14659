import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useTestController } from 'api'
import { useToast } from 'components/ui'
import { allSteps } from './TestSteps'

const addressOf = ({ name, host, port }) => ({ name, host, port })

/** What a stopped test needs from the owner next. */
const stageAfter = ({ needs, status }) =>
  needs ?? (status === 422 ? 'credentials' : 'address')

/**
 * The conversation that adds, edits or repairs a controller. `flow` is null while
 * there is none. Its `stage` is 'address', 'fingerprint', 'confirmation',
 * 'credentials' or 'sites'; `known` is the controller as stored, if it is.
 */
export function useConnectFlow() {
  const { t } = useTranslation('controllers')
  const toast = useToast()
  const test = useTestController()
  const [flow, setFlow] = useState(null)
  // A slow answer must not reopen a dialog that was closed meanwhile.
  const current = useRef(null)

  function show(next) {
    current.current = next
    setFlow(next)
  }

  function afterRefusal(asked, refusal) {
    const { controller } = refusal
    // A failed attempt is kept as offline, and correcting it edits that entry.
    const isOurs = controller && (asked.known || !controller.product)
    const stage = stageAfter(refusal)
    return {
      ...asked,
      known: isOurs ? controller : asked.known,
      answers: stage === 'address' ? {} : asked.answers,
      stage,
      report: refusal
    }
  }

  function afterSuccess(asked, controller) {
    const isOnline = controller.status === 'online'
    if (
      asked.purpose === 'add' ||
      (isOnline && controller.sites.length === 0)
    ) {
      const report = { ...controller, steps: allSteps('passed') }
      return { ...asked, known: controller, stage: 'sites', report }
    }
    const outcome = asked.purpose === 'edit' ? 'saved' : 'connected'
    toast.success(t(outcome, { name: controller.name }))
    return null
  }

  async function run(asked) {
    const running = { ...asked, isRunning: true }
    show(running)
    const onlyIfMoved = asked.purpose === 'edit' && !asked.report
    let next = asked
    try {
      const { controller, refusal } = await test.mutateAsync({
        ...asked,
        onlyIfMoved
      })
      next = refusal
        ? afterRefusal(asked, refusal)
        : afterSuccess(asked, controller)
    } finally {
      if (current.current === running) show(next)
    }
  }

  const about = (known, purpose, stage) => ({
    known,
    purpose,
    stage,
    address: addressOf(known),
    answers: {}
  })

  return {
    flow,
    add: () => show({ purpose: 'add', stage: 'address', answers: {} }),
    edit: (known) => show(about(known, 'edit', 'address')),
    signIn: (known) => show(about(known, 'signIn', 'credentials')),
    importSites: (known) => show(about(known, 'import', 'sites')),
    retry: (known) => run(about(known, 'retry', 'address')).catch(toast.error),
    test: (address, accountId) =>
      run({ ...flow, address, accountId, answers: {} }),
    answer: (answers) =>
      run({ ...flow, answers: { ...flow.answers, ...answers } }),
    back: () => show({ ...flow, stage: 'address', report: null }),
    close: () => show(null)
  }
}
