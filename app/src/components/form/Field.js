import { useContext, useEffect, useId } from 'react'
import { useController } from 'react-hook-form'

import { Stack, Text } from 'components/ui'
import { EditorContext } from './Form'

/**
 * Label over control over hint or error. `children` draws the control from
 * `{ value, onChange, ref, invalid, noteId }`; an error focuses the `ref`.
 */
export function Field({ name, label, hint, hideLabel, children }) {
  const { labels } = useContext(EditorContext)
  const { field, fieldState } = useController({ name })
  const id = useId()
  const error = fieldState.error?.message

  useEffect(() => {
    labels.set(name, label)
    return () => labels.delete(name)
  }, [labels, name, label])

  return (
    <Stack gap={6}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      {children({
        value: field.value,
        onChange: field.onChange,
        ref: field.ref,
        invalid: Boolean(error),
        noteId: error || hint ? id : undefined
      })}
      {error ? (
        <Text key="error" id={id} role="alert" variant="small" color="error">
          {error}
        </Text>
      ) : hint ? (
        <Text id={id} variant="small">
          {hint}
        </Text>
      ) : null}
    </Stack>
  )
}
