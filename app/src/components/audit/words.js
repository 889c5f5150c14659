import { blocksInWords } from 'components/schedules/words'

/** An action that this version of the app does not know keeps its code. */
export const actionWords = (t, action) =>
  t(`actions.${action}`, { defaultValue: action })

export const fieldWords = (t, field) =>
  t(`fields.${field}`, { defaultValue: field })

export function valueWords(t, field, value) {
  if (typeof value === 'boolean') return t(value ? 'yes' : 'no')
  if (field === 'blocks')
    return blocksInWords(value ?? []).join('; ') || t('none')
  const known = t(`values.${field}`, { returnObjects: true, defaultValue: {} })
  const parts = [value ?? []]
    .flat()
    .map((part) => (Object.hasOwn(known, part) ? known[part] : part))
  return parts.join(', ') || t('none')
}

export const changesOf = (event) => Object.entries(event.detail.changes ?? {})

function changeWords(t, field, { from, to, secret }) {
  const label = fieldWords(t, field)
  if (secret) return t('secretChanged', { label })
  return t('changed', {
    label,
    from: valueWords(t, field, from),
    to: valueWords(t, field, to)
  })
}

/** An edit in one line. Creating or deleting touches every field, which only the details have room for. */
export function summaryOf(t, event) {
  if (!event.action.endsWith('.update')) return null
  return (
    changesOf(event)
      .map(([field, change]) => changeWords(t, field, change))
      .join(' · ') || null
  )
}
