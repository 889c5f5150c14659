import Check from 'lucide-react-native/icons/check'
import Minus from 'lucide-react-native/icons/minus'
import { View } from 'react-native'

import { makeStyles, radius, TOUCH_SIZE, useLayout } from 'theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

function Toggle({ label, hideLabel, value, onChange, children, ...props }) {
  const styles = useStyles()
  const { controlSize } = useLayout()
  return (
    <Touchable
      aria-label={label}
      aria-checked={value ?? false}
      onPress={() => onChange(value !== true)}
      style={[
        styles.toggle,
        hideLabel && styles.bare,
        { minHeight: controlSize, minWidth: controlSize }
      ]}
      {...props}
    >
      {children}
      {!hideLabel && (
        <Text color="heading" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  )
}

/** `value` may also be 'mixed'. */
export function Checkbox(props) {
  const styles = useStyles()
  const { value } = props
  return (
    <Toggle role="checkbox" {...props}>
      <View style={[styles.box, value && styles.on]}>
        {value ? (
          <Icon
            as={value === 'mixed' ? Minus : Check}
            size={14}
            color="onPrimary"
          />
        ) : null}
      </View>
    </Toggle>
  )
}

export function Switch(props) {
  const styles = useStyles()
  return (
    <Toggle role="switch" {...props}>
      <View style={[styles.track, props.value && styles.on]}>
        <View style={[styles.thumb, props.value && styles.thumbOn]} />
      </View>
    </Toggle>
  )
}

/** One choice among a few. `label` names the group for screen readers. */
export function Segmented({ label, options, value, onChange, ref }) {
  const styles = useStyles()
  const { isPhone } = useLayout()
  return (
    <View style={styles.hug}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {options.map((option, index) => {
          const isChosen = option.value === value
          return (
            <Touchable
              key={String(option.value)}
              ref={index === 0 ? ref : undefined}
              role="radio"
              aria-checked={isChosen}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                index > 0 && styles.divided,
                { minHeight: isPhone ? TOUCH_SIZE : 34 }
              ]}
            >
              {isChosen && <View style={styles.chosen} />}
              <Text
                variant="strong"
                color={isChosen ? 'onPrimary' : 'text'}
                style={styles.segmentLabel}
              >
                {option.label}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radius.control
  },
  bare: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  box: {
    width: 18,
    height: 18,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.field,
    alignItems: 'center',
    justifyContent: 'center'
  },
  on: { backgroundColor: colors.primary, borderColor: colors.primary },
  track: {
    width: 38,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.field,
    justifyContent: 'center'
  },
  thumb: {
    width: 14,
    height: 14,
    borderRadius: 7,
    marginHorizontal: 3,
    backgroundColor: colors.field
  },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
  hug: { flexDirection: 'row', maxWidth: '100%' },
  segments: {
    flexShrink: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    overflow: 'hidden'
  },
  segment: {
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12
  },
  divided: { borderLeftWidth: 1, borderColor: colors.control },
  chosen: {
    position: 'absolute',
    inset: 2,
    borderRadius: 4,
    backgroundColor: colors.primary
  },
  segmentLabel: { fontSize: 13, textAlign: 'center' }
}))
