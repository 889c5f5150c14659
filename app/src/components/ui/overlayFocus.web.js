import { useEffect, useState } from 'react'

// For each open overlay, lowest first, the function that marks it as covered.
let stack = []

function restack(next) {
  stack = next
  stack.forEach((setCovered) => setCovered(setCovered !== stack.at(-1)))
}

/**
 * Makes an overlay inert while another is above it, and gives focus back to
 * its opener. The modal does the latter too, but not after an `autoFocus`.
 */
export function useOverlayFocus() {
  const [opener] = useState(document.activeElement)
  const [isCovered, setCovered] = useState(false)
  useEffect(() => {
    restack([...stack, setCovered])
    return () => {
      restack(stack.filter((other) => other !== setCovered))
      // It may be in the overlay below, which takes no focus until it has been drawn again.
      if (stack.length > 0) requestAnimationFrame(() => opener.focus())
      else queueMicrotask(() => opener.focus())
    }
  }, [opener])
  return { inert: isCovered }
}
