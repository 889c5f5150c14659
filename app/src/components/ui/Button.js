import { Button as GluestackButton } from '@gluestack-ui/themed'
import { StyleSheet } from 'react-native'

import { linkProps } from 'navigation'
import { useOnline } from 'store'
import { DISABLED_OPACITY, radius, useLayout } from 'theme'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'

const inks = {
  primary: 'onPrimary',
  outline: 'heading',
  ghost: 'text',
  link: 'link',
  danger: 'error'
}

/** `edits` marks a control that changes something on the server, and so needs it. */
export function useIsDisabled({ disabled, edits }) {
  const isOnline = useOnline()
  return Boolean(disabled || (edits && !isOnline))
}

export function Button({
  label,
  icon,
  variant = 'primary',
  small,
  busy,
  disabled,
  edits,
  to,
  params,
  onPress,
  style,
  ...props
}) {
  const { isPhone, controlSize } = useLayout()
  const isDisabled = useIsDisabled({ disabled, edits })
  const ink = inks[variant]
  const size = {
    minHeight: small && !isPhone ? 32 : controlSize,
    paddingHorizontal: small ? 10 : 14,
    gap: 6
  }
  // A busy button stays enabled, so that it keeps the keyboard's focus.
  const action = to
    ? linkProps(to, params)
    : { onPress: busy ? undefined : onPress }
  return (
    <GluestackButton
      variant={variant}
      isDisabled={isDisabled}
      aria-busy={busy}
      style={[size, isDisabled && styles.disabled, style]}
      {...action}
      {...props}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon as={icon} size={16} color={ink} />
      )}
      <Text
        variant="strong"
        color={ink}
        style={[styles.label, small && styles.small]}
      >
        {label}
      </Text>
    </GluestackButton>
  )
}

export function IconButton({
  label,
  icon,
  disabled,
  edits,
  to,
  params,
  color = 'text',
  ...props
}) {
  const { controlSize } = useLayout()
  return (
    <Touchable
      aria-label={label}
      disabled={useIsDisabled({ disabled, edits })}
      style={[styles.square, { width: controlSize, height: controlSize }]}
      {...(to && linkProps(to, params))}
      {...props}
    >
      <Icon as={icon} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, textAlign: 'center' },
  small: { fontSize: 13 },
  // Not in gluestack's theme, whose states go stale when the colour mode changes.
  disabled: { opacity: DISABLED_OPACITY },
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control
  }
})
