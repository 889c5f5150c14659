import Joi from 'joi'
import { mac, optionalName } from './common.js'

export const deviceSchema = Joi.object({ name: optionalName })

export const adoptionSchema = Joi.object({
  serial: mac.required().label('Serial'),
  name: optionalName
})

export const clientSchema = Joi.object({
  name: optionalName,
  blocked: Joi.boolean().default(false).label('Blocked')
})

export const bulkClientsSchema = Joi.object({
  macs: Joi.array()
    .items(mac.label('Client'))
    .min(1)
    .max(1000)
    .required()
    .label('Clients'),
  blocked: Joi.boolean().required().label('Blocked')
})
