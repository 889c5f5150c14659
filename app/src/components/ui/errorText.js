import { i18n } from 'i18n'

/** One sentence for a person about a failed call, or the text that was given. */
export function errorText(error) {
  if (typeof error === 'string') return error
  if (error.status === 403 && !/not allowed/i.test(error.message)) {
    return i18n.t('errors.notAllowedBecause', { reason: error.message })
  }
  return error.message
}
