import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { radius, useTheme } from 'theme'
import { errorText } from './errorText'
import { Icon } from './Icon'
import { Text } from './Text'

const icons = {
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert
}

export function Notice({
  tone = 'info',
  icon,
  title,
  action,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme()
  const tint = {
    backgroundColor: colors[`${tone}Tint`],
    borderColor: `${colors[`${tone}Mark`]}66`
  }
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, tint, style]}
      {...props}
    >
      <Icon as={icon ?? icons[tone] ?? Info} color={tone} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        {typeof children === 'string' ? <Text>{children}</Text> : children}
      </View>
      {action}
    </View>
  )
}

/** Why a call failed, or nothing while there is no `error`. */
export const ErrorNotice = ({ error }) =>
  error ? <Notice tone="error">{errorText(error)}</Notice> : null

/** A Notice from edge to edge, at the top of the app or of a screen. */
export const Banner = (props) => <Notice style={styles.banner} {...props} />

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderWidth: 1,
    borderRadius: radius.control,
    paddingHorizontal: 12,
    paddingVertical: 10
  },
  banner: {
    borderRadius: 0,
    borderWidth: 0,
    borderBottomWidth: 1,
    paddingHorizontal: 20,
    paddingVertical: 8
  },
  words: { flex: 1, gap: 2 }
})
