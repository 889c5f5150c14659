import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { palettes } from './palettes'

export const themes = {
  light: { name: 'light', isDark: false, colors: palettes.light },
  dark: { name: 'dark', isDark: true, colors: palettes.dark }
}

export const ThemeContext = createContext(themes.light)

export const useTheme = () => useContext(ThemeContext)

/** Turns `(colors) => styles` into a hook. Each theme's sheet is made once. */
export function makeStyles(describe) {
  const sheets = {}
  return function useStyles() {
    const { name, colors } = useTheme()
    sheets[name] ??= StyleSheet.create(describe(colors))
    return sheets[name]
  }
}

/**
 * Turns `(value) => style` into the same for a few values, each made once. In a
 * browser, a style that is made anew with each render costs several times as much.
 */
export function styleEach(describe) {
  const made = new Map()
  return (value) => {
    if (!made.has(value))
      made.set(value, StyleSheet.create({ style: describe(value) }).style)
    return made.get(value)
  }
}
