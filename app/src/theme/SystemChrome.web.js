import { useLayoutEffect } from 'react'

/** Makes scrollbars, focus rings and the browser's own controls follow the theme. */
export function SystemChrome({ theme }) {
  useLayoutEffect(() => {
    const { style } = document.documentElement
    style.colorScheme = theme.name
    style.backgroundColor = theme.colors.page
    style.setProperty('--accent', theme.colors.accent)
    style.setProperty('--control', theme.colors.control)
  }, [theme])
  return null
}
