import { Segmented, Select, Switch } from 'components/ui'
import { Chips } from './Chips'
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

/** Any number of a few options. The value is an array. */
export const ChipsField = ({ options, ...field }) => (
  <Field {...field}>
    {(control) => <Chips label={field.label} options={options} {...control} />}
  </Field>
)
