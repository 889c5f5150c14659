export { makeStyles, useTheme } from './context'
export { bodyFont, monoFont, radius, useLayout } from './metrics'
export { ThemeProvider } from './ThemeProvider'
