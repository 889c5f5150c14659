import { Platform, Pressable } from 'react-native'

import { DISABLED_OPACITY, makeStyles } from 'theme'

// Browsers press these with the space bar, which react-native-web does only for buttons.
const SPACE_ROLES = ['checkbox', 'radio', 'switch', 'menuitem']

function spaceBarProps({ role, onPress, disabled }) {
  if (Platform.OS !== 'web' || disabled || !SPACE_ROLES.includes(role))
    return null
  return {
    onKeyDown(event) {
      if (event.key !== ' ') return
      event.preventDefault()
      onPress(event)
    }
  }
}

/** A light Pressable that shows hover and press, for rows and other things that come in numbers. */
export function Touchable({ style, active, ...props }) {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      {...spaceBarProps(props)}
      {...props}
      style={({ hovered, pressed }) => [
        style,
        hovered && styles.hovered,
        (pressed || active) && styles.active,
        props.disabled && styles.disabled
      ]}
    />
  )
}

const useStyles = makeStyles((colors) => ({
  hovered: { backgroundColor: colors.hover },
  active: { backgroundColor: colors.selected },
  disabled: { opacity: DISABLED_OPACITY }
}))
