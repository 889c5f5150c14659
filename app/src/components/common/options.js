/** Choices for a picker, labelled from the text files. The empty value reads `<key>.all`. */
export const optionsOf = (t, key, values) =>
  values.map((value) => ({ value, label: t(`${key}.${value || 'all'}`) }))

/** A table filter on the parameter `key`, whose texts are under `filters.<key>`. */
export const filterOf = (t, key, values) => ({
  key,
  label: t(`filters.${key}.label`),
  options: optionsOf(t, `filters.${key}`, ['', ...values])
})

/** Choices for a picker, from things that have an `id` and a `name`. */
export const namedOptions = (items) =>
  items.map(({ id, name }) => ({ value: id, label: name }))
