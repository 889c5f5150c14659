import Joi from 'joi'
import { displayName, exactText, id, vlanId } from './common.js'

export const portLabelSchema = Joi.object({
  name: displayName.max(24).required(),
  color: Joi.string()
    .trim()
    .lowercase()
    .replace(/^#?([0-9a-f])([0-9a-f])([0-9a-f])$/, '#$1$1$2$2$3$3')
    .replace(/^([0-9a-f]{6})$/, '#$1')
    .pattern(/^#[0-9a-f]{6}$/)
    .required()
    .label('Color')
    .messages({ 'string.pattern.base': 'Color must be hex, such as #2563eb' })
})

/** With a `vlanId` the port carries that VLAN alone, untagged. */
export const portSettingSchema = Joi.object({
  deviceId: id.required().label('Device'),
  port: exactText.max(64).required().label('Port'),
  colorLabelId: id.empty('').allow(null).default(null).label('Label'),
  vlanId
})
