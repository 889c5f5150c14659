import { readRequest, writeReply } from '#server/drivers/openwrt/message.js'
import { takeReports } from '#server/drivers/openwrt/reports.js'

/**
 * Hands reports that were taken `everyMs` apart to the server's own driver and
 * store, without the network. Only this can tell them that the gaps are normal.
 */
export function createShortcut({ clock, equipment, live }, everyMs) {
  async function post(path, text) {
    const request = readRequest(text)
    const { device } = await equipment.identify(request.key)
    const read = (driverState) => {
      const taken = takeReports(request, driverState, {
        receivedAt: clock.now()
      })
      for (const each of taken.observations) each.intervalS = everyMs / 1000
      return taken
    }
    const { sequence } = await live.record(device, read, { urgent: true })
    return writeReply({ ack: sequence })
  }
  return { post }
}
