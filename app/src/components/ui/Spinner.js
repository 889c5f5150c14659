import { ActivityIndicator } from 'react-native'

import { useTheme } from 'theme'

/** Beside words that say what is being waited for. */
export function Spinner({ color = 'accent' }) {
  const { colors } = useTheme()
  return <ActivityIndicator aria-hidden size={16} color={colors[color]} />
}
