import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { radius, useLayout } from 'theme'
import { IconButton, useIsDisabled } from './Button'
import { Icon } from './Icon'
import { menuKeys } from './keys'
import { Overlay, useSheetStyles } from './Overlay'
import { Text } from './Text'
import { Touchable } from './Touchable'

const WIDTH = 230

function Item({ item, onClose }) {
  const { isPhone } = useLayout()
  const color = item.danger ? 'error' : 'heading'
  function choose() {
    onClose()
    // The menu must be gone before the item opens a dialog of its own.
    setTimeout(() => item.onPress())
  }
  return (
    <Touchable
      role="menuitem"
      disabled={useIsDisabled(item)}
      active={item.chosen}
      aria-current={item.chosen}
      onPress={choose}
      style={[styles.item, { minHeight: isPhone ? 48 : 36 }]}
    >
      {item.icon && <Icon as={item.icon} size={16} color={color} />}
      <Text color={color} style={styles.label}>
        {item.label}
      </Text>
    </Touchable>
  )
}

/** Opens under its button, or above it near the foot of the window. On a phone it is a bottom sheet. */
function OpenMenu({ label, items, button, onClose }) {
  const { sheet } = useSheetStyles()
  const { isPhone } = useLayout()
  const window = useWindowDimensions()
  const [place, setPlace] = useState(null)

  useEffect(() => {
    button.current.measureInWindow((x, y, width, height) => {
      const fitsBelow = y + height + items.length * 36 + 24 < window.height
      setPlace({
        left: Math.max(8, x + width - WIDTH),
        ...(fitsBelow
          ? { top: y + height + 4 }
          : { bottom: window.height - y + 4 })
      })
    })
  }, [button, items.length, window])

  const look = isPhone
    ? styles.bottomSheet
    : [styles.popover, place ?? styles.unplaced]
  return (
    <Overlay
      label={label}
      onClose={onClose}
      clear={!isPhone}
      style={styles.foot}
    >
      <View
        role="menu"
        aria-label={label}
        style={[sheet, styles.menu, look]}
        {...menuKeys}
      >
        {items.map((item) => (
          <Item key={item.label} item={item} onClose={onClose} />
        ))}
      </View>
    </Overlay>
  )
}

/**
 * Falsy items are skipped, and with none left there is no button. It closes when
 * `subject` changes, so that a choice never lands on something else.
 */
export function Menu({ label, icon = Ellipsis, items, subject }) {
  const button = useRef(null)
  const [opening, setOpening] = useState(null)
  if (opening && opening.subject !== subject) setOpening(null)
  const isOpen = opening !== null
  const offered = items.filter(Boolean)
  if (offered.length === 0) return null
  return (
    <>
      <IconButton
        ref={button}
        label={label}
        icon={icon}
        aria-haspopup="menu"
        aria-expanded={isOpen}
        onPress={() => setOpening({ subject })}
      />
      {isOpen && (
        <OpenMenu
          label={label}
          items={offered}
          button={button}
          onClose={() => setOpening(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  foot: { justifyContent: 'flex-end' },
  menu: { padding: 4 },
  popover: { position: 'absolute', width: WIDTH },
  unplaced: { opacity: 0 },
  bottomSheet: { margin: 12 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radius.control
  },
  label: { flex: 1 }
})
