import { useEffectEvent, useLayoutEffect } from 'react'

const STEPS = { ArrowDown: 1, ArrowUp: -1 }

/** Props for a menu, so that the arrow keys move among its items. */
export const menuKeys = {
  onKeyDown(event) {
    const step = STEPS[event.key]
    if (!step) return
    event.preventDefault()
    const items = [
      ...event.currentTarget.querySelectorAll(
        '[role=menuitem]:not([aria-disabled])'
      )
    ]
    items.at((items.indexOf(event.target) + step) % items.length)?.focus()
  }
}

/**
 * Calls `onPress` for a key press that `matches(event, { isTyping })`.
 * Shortcuts rest while a dialog is open.
 */
export function useShortcut(matches, onPress) {
  const onKeyDown = useEffectEvent((event) => {
    const isTyping = event.target.matches('input, textarea, select')
    if (!matches(event, { isTyping }) || document.querySelector('[aria-modal]'))
      return
    event.preventDefault()
    onPress()
  })
  // Before the paint, so that a shortcut works as soon as its button shows.
  useLayoutEffect(() => {
    // Captured, because text fields keep their key presses from bubbling.
    document.addEventListener('keydown', onKeyDown, true)
    return () => document.removeEventListener('keydown', onKeyDown, true)
  }, [])
}
