import Check from 'lucide-react-native/icons/check'

import {
  Icon,
  Row,
  Segmented,
  Select,
  Switch,
  Text,
  Touchable
} from 'components/ui'
import { makeStyles, radius, TOUCH_SIZE, useLayout } from 'theme'
import { Field } from './Field'

export const SelectField = ({ options, ...field }) => (
  <Field {...field}>
    {({ noteId, ...control }) => (
      <Select
        label={field.label}
        options={options}
        aria-describedby={noteId}
        {...control}
      />
    )}
  </Field>
)

export const ChoiceField = ({ options, ...field }) => (
  <Field {...field}>
    {(control) => (
      <Segmented label={field.label} options={options} {...control} />
    )}
  </Field>
)

export const SwitchField = (field) => (
  <Field {...field} hideLabel>
    {({ value, onChange, ref, noteId }) => (
      <Switch
        ref={ref}
        label={field.label}
        value={value}
        onChange={onChange}
        aria-describedby={noteId}
      />
    )}
  </Field>
)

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

/** Any number of a few options. The value is an array. */
export const ChipsField = ({ options, ...field }) => (
  <Field {...field}>
    {(control) => <Chips label={field.label} options={options} {...control} />}
  </Field>
)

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
