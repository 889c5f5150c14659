import assert from 'node:assert/strict'
import { DEPLOYED, waitUntilHeard } from '../networks.js'
import { Skip } from '../runner.js'
import { waitFor } from '../wait.js'

// Causes are worked out when they are read, so a later change could claim an earlier drop.
export const causes = {
  name: 'causes',
  title: 'the later steps have changed none of the earlier causes',
  async run({ site, explained }) {
    if (!explained.length) throw new Skip('No step has found a cause')
    const events = await site.clientEvents()
    const brief = ({ at, type, cause } = {}) => `${at} ${type} ${cause?.text}`
    assert.deepEqual(
      explained.map(({ id }) => brief(events.find((now) => now.id === id))),
      explained.map(brief)
    )
  }
}

export const secrets = {
  name: 'secrets',
  title: 'no event or evidence holds a Wi-Fi password',
  async run({ site, networks, wrongPassword }) {
    const { id } = await site.device()
    const events = [
      ...(await site.eventsOf(site.path)),
      ...(await site.eventsOf(`/devices/${id}`)),
      ...(await site.clientEvents())
    ]
    assert.ok(events.length, 'There are no events to look through')
    const passwords = Object.values(networks).map(({ password }) => password)
    const leaks = events.filter((event) =>
      [...passwords, wrongPassword].some((password) =>
        JSON.stringify(event).includes(password)
      )
    )
    assert.deepEqual(leaks, [])
  }
}

export const uninstall = {
  name: 'uninstall',
  title: 'the settings are as they were, and nothing of Sitewave is left',
  async run(check) {
    const { device, station, networks } = check
    await station.stop()
    await device.uninstall()
    await device.expectSettings(check.settingsBeforeAgent)
    const off = DEPLOYED.map((role) => networks[role])
    await waitUntilHeard(check, { on: [networks.own], off }, 120)
    // Its processes and the services that it added take a moment to end.
    let left
    await waitFor(
      'the last of Sitewave to go',
      async () => !(left = await device.leftovers()).length,
      30
    ).catch((error) => assert.fail([error.message, ...left].join('\n')))
  }
}
