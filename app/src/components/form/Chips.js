import Check from 'lucide-react-native/icons/check'

import { Icon, Row, Text, Touchable } from 'components/ui'
import { makeStyles, radius, TOUCH_SIZE, useLayout } from 'theme'

export function Chips({ label, options, value: chosen = [], onChange, ref }) {
  const styles = useStyles()
  const { controlSize } = useLayout()
  const toggle = (value) =>
    onChange(
      chosen.includes(value)
        ? chosen.filter((other) => other !== value)
        : [...chosen, value]
    )
  return (
    <Row wrap role="group" aria-label={label}>
      {options.map((option, index) => {
        const isChosen = chosen.includes(option.value)
        return (
          <Touchable
            key={option.value}
            ref={index === 0 ? ref : undefined}
            role="checkbox"
            aria-checked={isChosen}
            onPress={() => toggle(option.value)}
            style={[
              styles.chip,
              isChosen && styles.chosen,
              { minHeight: controlSize }
            ]}
          >
            {isChosen && <Icon as={Check} size={14} color="link" />}
            <Text color={isChosen ? 'heading' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.card
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.infoTint },
  label: { flexShrink: 1 }
}))
