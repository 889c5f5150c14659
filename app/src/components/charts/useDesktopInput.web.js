import { useEffect, useEffectEvent } from 'react'
import { AXIS_HEIGHT } from './metrics'
import { clamp, lengthOf, pan, zoom } from './timeWindow'

// A wheel notch reports about 100 and a trackpad pinch a few at a time.
const LARGEST_WHEEL_STEP = 40
const ZOOM_PER_WHEEL_UNIT = 0.01

/** Hover scrubs, Ctrl+wheel zooms, a sideways wheel pans, and keys run `commands`. */
export function useDesktopInput(ref, { scale, cursor, commands, actions }) {
  const timeUnder = (event) =>
    scale.at(event.clientX - ref.current.getBoundingClientRect().left)

  const handlers = {
    pointermove(event) {
      if (event.pointerType === 'touch' || event.buttons) return
      const onAxis = event.offsetY < AXIS_HEIGHT
      ref.current.style.cursor = onAxis ? 'grab' : 'crosshair'
      cursor.set(timeUnder(event))
    },
    pointerleave(event) {
      if (event.pointerType !== 'touch') cursor.set(null)
    },
    blur: () => cursor.set(null),
    wheel(event) {
      const { deltaX, deltaY, ctrlKey, metaKey, shiftKey } = event
      if (ctrlKey || metaKey) {
        const turn = clamp(-deltaY, -LARGEST_WHEEL_STEP, LARGEST_WHEEL_STEP)
        const factor = Math.exp(turn * ZOOM_PER_WHEEL_UNIT)
        actions.adjust((window) => zoom(window, factor, timeUnder(event)))
      } else if (shiftKey || Math.abs(deltaX) > Math.abs(deltaY)) {
        const share = (deltaX || deltaY) / scale.width
        actions.adjust((window) => pan(window, share * lengthOf(window)))
      } else return
      event.preventDefault()
    },
    keydown(event) {
      if (event.ctrlKey || event.metaKey || event.altKey) return
      const shifted = event.shiftKey && commands[`Shift+${event.key}`]
      const command = shifted || commands[event.key]
      if (!command) return
      event.preventDefault()
      command()
    }
  }
  const dispatch = useEffectEvent((event) => handlers[event.type](event))
  const eventTypes = Object.keys(handlers).join(' ')

  // React listens to the wheel passively, and so could not stop the page zooming.
  useEffect(() => {
    const listening = new AbortController()
    for (const type of eventTypes.split(' ')) {
      ref.current.addEventListener(type, (event) => dispatch(event), {
        passive: false,
        signal: listening.signal
      })
    }
    return () => listening.abort()
  }, [ref, eventTypes])
}
