import { Platform } from 'react-native'

/** Has a browser paint a view by itself, so that its changes do not repaint the plots. */
export const ownLayer = Platform.select({ web: { willChange: 'transform' } })
