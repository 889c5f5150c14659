import { once, setMaxListeners } from 'node:events'
import { tooSlow } from './failures.js'

/** Rejects when `signal` aborts, for work that takes no signal itself. */
export function within(signal, work) {
  const aborted = signal.aborted ? Promise.resolve() : once(signal, 'abort')
  return Promise.race([work, aborted.then(() => signal.throwIfAborted())])
}

/** A `signal` that aborts after `ms` or with `outer`. Call `end` once the work is over. */
export function deadlineOf(ms, outer) {
  const deadline = new AbortController()
  const stop = () => deadline.abort(tooSlow())
  const timer = setTimeout(stop, ms)
  // A sync hands its signal to every request that it makes at once.
  setMaxListeners(0, deadline.signal)
  if (outer?.aborted) stop()
  outer?.addEventListener('abort', stop)
  return {
    signal: deadline.signal,
    end() {
      clearTimeout(timer)
      outer?.removeEventListener('abort', stop)
    }
  }
}
