import Joi from 'joi'
import { ROLES } from '../roles.js'
import { SIGN_UP_POLICIES } from '../sign-up.js'
import { displayName, exactText, id } from './common.js'

const email = Joi.string()
  .trim()
  .lowercase()
  .max(254)
  .email({ tlds: false })
  .label('Email')
  .messages({
    'string.email': 'Enter an email address, such as you@example.com'
  })

const typedPassword = Joi.string().max(256).label('Password')
const newPassword = typedPassword.min(8)
const code = exactText.trim().max(128)

export const signUpSchema = Joi.object({
  name: displayName.required(),
  email: email.required(),
  password: newPassword.required(),
  setupCode: code.empty('').label('Setup code'),
  invite: code.empty('').label('Invite')
})

export const signInSchema = Joi.object({
  email: email.required(),
  password: typedPassword.required()
})

export const profileSchema = Joi.object({ name: displayName.required() })

export const passwordChangeSchema = Joi.object({
  currentPassword: typedPassword.label('Current password').required(),
  password: newPassword.label('New password').required()
})

export const resetLinkSchema = Joi.object({
  token: code.required().label('Reset link')
})

export const passwordResetSchema = resetLinkSchema.keys({
  password: newPassword.label('New password').required()
})

export const apiTokenSchema = Joi.object({
  label: displayName.label('Label').required()
})

/** What a member may do. Owners hold every site, so they name none. */
export const grantSchema = Joi.object({
  role: Joi.string()
    .valid(...ROLES)
    .insensitive()
    .required()
    .label('Role'),
  siteIds: Joi.array()
    .items(id.label('Site'))
    .unique()
    .max(1000)
    .label('Sites')
    .when('role', {
      is: 'owner',
      then: Joi.array().default([]),
      otherwise: Joi.array().min(1).required()
    })
    .messages({
      'array.min': 'Choose at least one site',
      'any.required': 'Choose at least one site'
    })
})

export const inviteSchema = Joi.object({
  invite: code.required().label('Invite')
})

export const serverSettingsSchema = Joi.object({
  signUp: Joi.string()
    .valid(...SIGN_UP_POLICIES)
    .required(),
  privateControllers: Joi.string().valid('operator', 'everyone')
})
