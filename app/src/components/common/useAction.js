import { useConfirm, useToast } from 'components/ui'

/**
 * Returns `act(work, { ask, done })`, which asks first if there is a question,
 * then reports how the work went. It resolves to whether the work succeeded.
 */
export function useAction() {
  const confirm = useConfirm()
  const toast = useToast()
  return async (work, { ask, done } = {}) => {
    if (ask && !(await confirm(ask))) return false
    try {
      await work()
    } catch (error) {
      toast.error(error)
      return false
    }
    if (done) toast.success(done)
    return true
  }
}

/** A question whose title, message and confirmLabel sit under one key of the text files. */
export const question = (t, key, values, danger = true) => ({
  title: t(`${key}.title`, values),
  message: t(`${key}.message`, values),
  confirmLabel: t(`${key}.confirm`, values),
  danger
})

/** Options for `act`: the question under `key`, and afterwards the text `<key>.done`. */
export const confirmed = (t, key, values, danger) => ({
  ask: question(t, key, values, danger),
  done: t(`${key}.done`, values)
})
