const ADDRESS =
  /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:.]+\])(:\d{1,5})?(?:[/?#].*)?$/

/** The origin in what a person typed or pasted, HTTPS unless they said otherwise. Null if there is none. */
export function originOf(typed) {
  const match = typed.trim().toLowerCase().match(ADDRESS)
  if (!match) return null
  const [, scheme = 'https', host, port = ''] = match
  return `${scheme}://${host}${port}`
}
