// Expectations about the station's timeline.
import { waitFor } from './wait.js'

export const typesOf = (events) => events.map(({ type }) => type)

/** Looks only at the events that come after this call. */
export async function watchTimeline({ site, explained }) {
  const known = new Set((await site.clientEvents()).map(({ id }) => id))
  const events = async () =>
    (await site.clientEvents()).filter(({ id }) => !known.has(id))

  /** Waits for an event on a network, with a `cause` whose words match `text`. */
  async function expect(type, { name }, cause, text = /./) {
    const fits = (event) =>
      event.type === type &&
      event.ssid === name &&
      (!cause || (event.cause?.code === cause && text.test(event.cause.text)))
    const because = cause ? ` with the cause ${cause}, matching ${text}` : ''
    const found = await waitFor(`a ${type} on ${name}${because}`, async () =>
      (await events()).find(fits)
    )
    if (cause) explained.push(found)
    return found
  }

  return { events, expect }
}
