import Joi from 'joi'
import { KeyError, parsePublicKey } from '../ssh-key.js'
import { displayName } from './common.js'

export const MOST_SSH_KEYS = 50

function isPublicKey(text, helpers) {
  try {
    parsePublicKey(text)
    return text
  } catch (error) {
    if (!(error instanceof KeyError)) throw error
    return helpers.message(error.message)
  }
}

const label = displayName.empty('').label('Label')

/** Without a label, the key's own comment is used. */
export const sshKeySchema = Joi.object({
  publicKey: Joi.string()
    .max(16_384)
    .custom(isPublicKey)
    .prefs({ abortEarly: true })
    .required()
    .label('Public key'),
  label
})

export const sshKeyLabelSchema = Joi.object({ label: label.required() })
