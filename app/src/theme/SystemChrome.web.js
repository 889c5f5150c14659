import { useLayoutEffect } from 'react'

/** Makes scrollbars, focus rings and the browser's own controls follow the theme. */
export function SystemChrome({ theme }) {
  useLayoutEffect(() => {
    const { style } = document.documentElement
    style.colorScheme = theme.name
    style.backgroundColor = theme.colors.page
    style.setProperty('--accent', theme.colors.accent)
    style.setProperty('--control', theme.colors.control)
    // Gluestack sets this itself, but a frame late.
    document.body.dataset.themeId = theme.name
  }, [theme])
  return null
}
