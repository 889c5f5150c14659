import { useSyncExternalStore } from 'react'

function watchHash(onChange) {
  window.addEventListener('hashchange', onChange)
  return () => window.removeEventListener('hashchange', onChange)
}

/** The token after the # of an invite or reset link. */
export const useLinkedToken = () =>
  useSyncExternalStore(watchHash, () => window.location.hash.slice(1))
