import { useTranslation } from 'react-i18next'

import { Field } from 'components/form'
import { Select } from 'components/ui'

import { namedOptions } from './options'

/** The value of a field that is edited for several items, which differ in it. */
export const MIXED = 'mixed'

/** Chooses one of `profiles` by id, or null. With `mixed`, it may be left as MIXED. */
export function ProfileField({ profiles = [], failed, none, mixed, ...field }) {
  const { t } = useTranslation('clients')
  const known = [
    ...(mixed ? [{ value: MIXED, label: t('profiles.mixed') }] : []),
    { value: '', label: none },
    ...namedOptions(profiles)
  ]
  // Until the list is here, a chosen profile must not look like none.
  const optionsWith = (value) =>
    known.some((option) => option.value === value)
      ? known
      : [...known, { value, label: t('profiles.current') }]
  return (
    <Field {...field} hint={failed ? t('profiles.notLoaded') : field.hint}>
      {({ value, onChange, noteId, ...control }) => (
        <Select
          label={field.label}
          options={optionsWith(value ?? '')}
          value={value ?? ''}
          onChange={(id) => onChange(id || null)}
          aria-describedby={noteId}
          {...control}
        />
      )}
    </Field>
  )
}
