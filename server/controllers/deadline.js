import { once } from 'node:events'

/** Rejects when `signal` aborts, for work that takes no signal itself. */
export function within(signal, work) {
  const aborted = signal.aborted ? Promise.resolve() : once(signal, 'abort')
  return Promise.race([work, aborted.then(() => signal.throwIfAborted())])
}
