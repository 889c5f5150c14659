import { useEffect, useRef, useState } from 'react'
import { fit } from 'components/charts/timeWindow'

const SETTLE_MS = 200

/**
 * The window to draw, and adjust(window => window) to move it. It follows a
 * gesture frame by frame; the URL and the server hear of it once it rests.
 */
export function useMovingWindow(view) {
  const [moving, setMoving] = useState(null)
  // Several input events can arrive between two renders.
  const latest = useRef(null)
  const timer = useRef(null)
  useEffect(() => () => clearTimeout(timer.current), [])

  function settle() {
    view.showWindow(latest.current, { push: !view.fixed })
    latest.current = null
    setMoving(null)
  }

  function adjust(change) {
    latest.current = fit(change(latest.current ?? view.window), view.now())
    setMoving(latest.current)
    clearTimeout(timer.current)
    timer.current = setTimeout(settle, SETTLE_MS)
  }

  return [moving ?? view.window, adjust]
}
