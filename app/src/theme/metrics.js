import { Platform, useWindowDimensions } from 'react-native'

export const radius = { badge: 3, control: 6, card: 8, dialog: 10 }

export const monoFont = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, SFMono-Regular, Menlo, Consolas, monospace'
})

export const bodyFont = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, system-ui, sans-serif'
})

const PHONE_BELOW = 768
const WIDE_FROM = 1200

/** Which layout the window calls for, and how tall a control is in it. */
export function useLayout() {
  const { width } = useWindowDimensions()
  const isPhone = width < PHONE_BELOW
  return { isPhone, isWide: width >= WIDE_FROM, controlSize: isPhone ? 44 : 36 }
}
