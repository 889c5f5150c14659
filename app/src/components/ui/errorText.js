import { i18n } from 'i18n'

/** One sentence for a person about a failed call, or the text that was given. */
export function errorText(error) {
  if (typeof error === 'string') return error
  if (error.status === 403 && !/not allowed/i.test(error.message)) {
    return i18n.t('errors.notAllowedBecause', { reason: error.message })
  }
  // With no field on screen to carry it, a field's own message says the most.
  return Object.values(error.fields ?? {})[0] ?? error.message
}
