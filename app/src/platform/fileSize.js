import { i18n } from 'i18n'

export function refuseLargeFile({ name, size }, maxBytes) {
  if (size <= maxBytes) return
  const megabytes = Math.round(maxBytes / 1e6)
  throw new Error(i18n.t('parts:fileTooLarge', { name, megabytes }))
}
