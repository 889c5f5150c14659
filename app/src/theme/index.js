export { makeStyles, styleEach, useTheme } from './context'
export * from './metrics'
export { ThemeProvider } from './ThemeProvider'
