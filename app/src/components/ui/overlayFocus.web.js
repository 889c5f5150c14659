import { useEffect, useState } from 'react'

// The state setter of each open overlay, lowest first.
let stack = []

/**
 * Makes an overlay inert while another is above it, and gives focus back to
 * its opener. The modal does the latter too, but not after an `autoFocus`.
 */
export function useOverlayFocus() {
  const [opener] = useState(document.activeElement)
  const [{ isCovered, refocus }, setCover] = useState({ isCovered: false })

  useEffect(() => {
    stack.at(-1)?.({ isCovered: true })
    stack.push(setCover)
    return () => {
      stack = stack.filter((other) => other !== setCover)
      // An opener in the overlay below takes no focus until that is drawn again.
      stack.at(-1)?.({ isCovered: false, refocus: opener })
      queueMicrotask(() => opener.focus())
    }
  }, [opener])

  useEffect(() => refocus?.focus(), [refocus])

  return { inert: isCovered }
}
