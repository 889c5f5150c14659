import Joi from 'joi'

export const PASSWORD_FILE_VERSION = 1
const MOST_ROWS = 2000
const NEEDS_VERSION = `The file must have "version": ${PASSWORD_FILE_VERSION}`

/** Rows are checked one by one afterwards, so that a bad one spoils no other. */
export const passwordFileSchema = Joi.object({
  version: Joi.number()
    .valid(PASSWORD_FILE_VERSION)
    .required()
    .messages({ 'any.required': NEEDS_VERSION, 'any.only': NEEDS_VERSION }),
  ssids: Joi.array()
    .max(MOST_ROWS)
    .required()
    .messages({
      'any.required': 'The file must have an "ssids" list',
      'array.base': '"ssids" must be a list',
      'array.max': `The file may list at most ${MOST_ROWS} networks`
    })
}).unknown()
