import { useTranslation } from 'react-i18next'

import { Field } from 'components/form'
import { Select } from 'components/ui'

import { namedOptions } from './options'

/** The value of a field that is edited for several items, which differ in it. */
export const MIXED = 'mixed'

/** Chooses one of `profiles` by id, or null. With `mixed`, it may be left as MIXED. */
export function ProfileField({ profiles = [], none, mixed, ...field }) {
  const { t } = useTranslation('clients')
  const options = [
    ...(mixed ? [{ value: MIXED, label: t('profiles.mixed') }] : []),
    { value: '', label: none },
    ...namedOptions(profiles)
  ]
  return (
    <Field {...field}>
      {({ value, onChange, noteId, ...control }) => (
        <Select
          label={field.label}
          options={options}
          value={value ?? ''}
          onChange={(id) => onChange(id || null)}
          aria-describedby={noteId}
          {...control}
        />
      )}
    </Field>
  )
}
