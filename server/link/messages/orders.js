// What a person at the backend asks of a site, other than settings. Each is done once.
import Joi from 'joi'
import {
  bigCount,
  id,
  listOf,
  mac,
  orNull,
  text,
  typedEntry,
  word
} from './fields.js'

const MOST_NOTES = 150_000

/** For each type of order, what it is called when it needs a newer controller. */
export const ORDER_WORDS = {
  adopt: 'Adopting a device',
  dismiss: 'Turning a device away',
  forget: 'Forgetting a device',
  restart: 'Restarting a device',
  notes: 'Edits on the timeline'
}

export const NOTE_TYPES = ['blocked', 'unblocked', 'deploy', 'change']

/** An edit for the site's timeline, where it can explain a drop. */
const note = typedEntry(
  NOTE_TYPES,
  {},
  { mac, deviceId: id, ssid: text, ssidId: id, action: word, target: text }
)

const ofDevice = (field) =>
  field.when('type', { not: 'notes', then: Joi.required() })

export const orderSchema = typedEntry(
  Object.keys(ORDER_WORDS),
  { id: id.required() },
  {
    // How long ago it was asked for, so that the two clocks need not agree.
    ageMs: bigCount.default(0),
    actorName: text.required(),
    deviceId: ofDevice(id),
    serial: ofDevice(mac),
    // The waiting key that the person saw.
    claim: orNull(word),
    notes: listOf(note, MOST_NOTES)
  }
)

/** An order with no result is still waiting. */
export const orderResultSchema = Joi.object({
  id: id.required(),
  // "done", or else why not, such as "unsupported".
  outcome: word.required()
})
