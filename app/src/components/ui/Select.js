import { Picker } from '@react-native-picker/picker'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { bodyFont, makeStyles, radius, useLayout } from 'theme'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const Choices = ({ label, options, value, onChange, ...props }) => (
  <Picker
    aria-label={label}
    selectedValue={value}
    onValueChange={(_, index) => onChange(options[index].value)}
    {...props}
  >
    {options.map((option) => (
      <Picker.Item
        key={option.value}
        value={option.value}
        label={option.label}
      />
    ))}
  </Picker>
)

/** The picker of iOS is a tall wheel, so it opens in a dialog. */
function Wheel({ ref, ...choices }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isOpen, setOpen] = useState(false)
  const close = () => setOpen(false)
  const chosen = choices.options.find(({ value }) => value === choices.value)
  return (
    <>
      <Touchable
        ref={ref}
        aria-label={choices.label}
        aria-valuetext={chosen?.label}
        onPress={() => setOpen(true)}
        style={styles.opener}
      >
        <Text color="heading" lines={1}>
          {chosen?.label}
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog title={choices.label} onClose={close}>
          <Choices {...choices} itemStyle={styles.wheelItem} />
          <Button label={t('done')} onPress={close} />
        </Dialog>
      )}
    </>
  )
}

export function Select({ invalid, style, ...choices }) {
  const styles = useStyles()
  const { controlSize, fieldFontSize } = useLayout()
  return (
    <View
      style={[
        styles.frame,
        invalid && styles.invalid,
        { minHeight: controlSize },
        style
      ]}
    >
      {Platform.OS === 'ios' ? (
        <Wheel {...choices} />
      ) : (
        <Choices
          {...choices}
          aria-invalid={invalid}
          style={[styles.menu, { fontSize: fieldFontSize }]}
        />
      )}
      {Platform.OS !== 'android' && (
        <View style={styles.arrow}>
          <Icon as={ChevronDown} size={16} />
        </View>
      )}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  frame: {
    minWidth: Platform.OS === 'android' ? 160 : 0,
    maxWidth: '100%',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.field,
    borderRadius: radius.control,
    backgroundColor: colors.card
  },
  invalid: { borderColor: colors.errorMark },
  opener: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: 10,
    paddingRight: 32,
    borderRadius: radius.control
  },
  wheelItem: { color: colors.heading, fontSize: 18 },
  menu: {
    color: colors.heading,
    ...Platform.select({
      web: {
        appearance: 'none',
        flexGrow: 1,
        borderWidth: 0,
        borderRadius: radius.control,
        backgroundColor: colors.card,
        paddingLeft: 10,
        paddingRight: 32,
        fontFamily: bodyFont,
        textOverflow: 'ellipsis',
        cursor: 'pointer'
      }
    })
  },
  arrow: { position: 'absolute', right: 10, pointerEvents: 'none' }
}))
