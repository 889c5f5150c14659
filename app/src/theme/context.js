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
