import { useState } from 'react'

import { useAction } from 'components/common'

/** Runs one action at a time, and shows its failure. */
export function useRunning() {
  const act = useAction()
  const [running, setRunning] = useState(null)
  async function run(name, action) {
    setRunning(name)
    await act(action)
    setRunning(null)
  }
  return { running, run }
}
