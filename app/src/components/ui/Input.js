import { Input as GluestackInput, InputField } from '@gluestack-ui/themed'
import Search from 'lucide-react-native/icons/search'
import { StyleSheet, View } from 'react-native'

import { useLayout, useTheme } from 'theme'
import { Icon } from './Icon'

// The most that the server takes.
const LONGEST_SEARCH = 100

/** `label` is for screen readers; `after` sits inside the frame, at its end. */
export function Input({ label, icon, after, invalid, style, ...props }) {
  const { colors } = useTheme()
  const { controlSize, fieldFontSize } = useLayout()
  const size = { minHeight: controlSize - 2, fontSize: fieldFontSize }
  return (
    <GluestackInput
      isInvalid={invalid}
      style={[props.multiline && styles.tallFrame, style]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon as={icon} size={16} />
        </View>
      )}
      <InputField
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[styles.field, size, props.multiline && styles.tall]}
        {...props}
      />
      {after}
    </GluestackInput>
  )
}

export const SearchInput = (props) => (
  <Input
    icon={Search}
    placeholder={props.label}
    inputMode="search"
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    blurOnSubmit={false}
    maxLength={LONGEST_SEARCH}
    {...props}
  />
)

const styles = StyleSheet.create({
  tallFrame: { height: 'auto' },
  tall: { minHeight: 88, paddingVertical: 8, textAlignVertical: 'top' },
  icon: { paddingLeft: 10 },
  field: { paddingHorizontal: 10, paddingVertical: 0 }
})
