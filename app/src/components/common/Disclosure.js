import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Icon, Stack, Text, Touchable } from 'components/ui'
import { radius, useLayout } from 'theme'

/** Folds away what most people do not need. */
export function Disclosure({ label, startsOpen = false, children }) {
  const { controlSize } = useLayout()
  const [isOpen, setOpen] = useState(startsOpen)
  return (
    <Stack gap={8}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[styles.toggle, { minHeight: controlSize }]}
      >
        <Icon as={isOpen ? ChevronDown : ChevronRight} size={16} color="link" />
        <Text color="link" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {isOpen && children}
    </Stack>
  )
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingRight: 8,
    borderRadius: radius.control
  },
  label: { flexShrink: 1, fontWeight: '500' }
})
