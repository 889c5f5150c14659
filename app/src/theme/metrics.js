import { Platform, useWindowDimensions } from 'react-native'

export const radius = { badge: 3, control: 6, card: 8, dialog: 10 }

/** The least that a thumb can hit. */
export const TOUCH_SIZE = 44
export const NAVBAR_HEIGHT = { phone: 56, wide: 64 }
export const DISABLED_OPACITY = 0.45
export const RAISED_SHADOW = '0 12px 32px rgba(0, 0, 0, 0.2)'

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

/** Which layout the window calls for, and how large a control is in it. */
export function useLayout() {
  const { width } = useWindowDimensions()
  const isPhone = width < PHONE_BELOW
  return {
    isPhone,
    isWide: width >= WIDE_FROM,
    controlSize: isPhone ? TOUCH_SIZE : 36,
    // Below 16 px a phone's browser zooms in on a field.
    fieldFontSize: isPhone ? 16 : 14
  }
}
