import { useState } from 'react'

import { useToast } from 'components/ui'

/** Runs one action at a time, and shows its failure. */
export function useRunning() {
  const toast = useToast()
  const [running, setRunning] = useState(null)
  async function run(name, action) {
    setRunning(name)
    try {
      await action()
    } catch (error) {
      toast.error(error)
    }
    setRunning(null)
  }
  return { running, run }
}
