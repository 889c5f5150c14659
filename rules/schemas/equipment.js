import Joi from 'joi'
import { mac, optionalName, profileId } from './common.js'

export const deviceSchema = Joi.object({ name: optionalName })

export const adoptionSchema = Joi.object({
  serial: mac.required().label('Serial'),
  name: optionalName
})

const filterProfileId = profileId.label('Filter profile')
const scheduleProfileId = profileId.label('Schedule')

export const clientSchema = Joi.object({
  name: optionalName,
  blocked: Joi.boolean().default(false).label('Blocked'),
  filterProfileId: filterProfileId.default(null),
  scheduleProfileId: scheduleProfileId.default(null)
})

export const bulkClientsSchema = Joi.object({
  macs: Joi.array()
    .items(mac.label('Client'))
    .min(1)
    .max(1000)
    .required()
    .label('Clients'),
  blocked: Joi.boolean().label('Blocked'),
  filterProfileId,
  scheduleProfileId
})
  .or('blocked', 'filterProfileId', 'scheduleProfileId')
  .messages({ 'object.missing': 'Send at least one of {#peers}' })
