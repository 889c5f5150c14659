import { READS } from '#server/contracts/controller-records.js'
import { checkAnswers } from '#server/contracts/testing/check.js'
import { polledDriver } from '../polling/index.js'

/** Has a test server use this polled driver, with every record that it reads checked. */
export function usePolledDriver({ services, contractFaults }, driver) {
  function createClient(context) {
    const client = driver.createClient(context)
    const site = (key, signal) =>
      checkAnswers(client.site(key, signal), READS, contractFaults)
    return { ...client, site }
  }
  services.controllers.drivers.unshift(
    polledDriver({ ...driver, createClient })
  )
}
