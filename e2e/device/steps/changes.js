import assert from 'node:assert/strict'
import {
  joinAndWatch,
  stayAndWatch,
  waitUntilApplied,
  waitUntilHeard
} from '../networks.js'
import { Skip } from '../runner.js'
import { waitFor } from '../wait.js'

// The device gives up on a change after 3 minutes.
const CUT_OFF_S = 240

export const filter = {
  name: 'filter',
  title: 'a blocked domain stops resolving, and another does not',
  async run(check) {
    const { station, site, networks } = check
    const { blockedDomain, otherDomain } = check.options
    if ((await site.device()).type !== 'router') {
      throw new Skip('The device does not route')
    }
    await stayAndWatch(check, networks.main)
    for (const domain of [blockedDomain, otherDomain]) {
      if ((await station.lookUp(domain)) !== 'found') {
        throw new Skip(`The device cannot resolve ${domain} even unfiltered`)
      }
    }
    const { id } = await site.api.post(`${site.path}/filters`, {
      name: 'Check',
      blockedDomains: [blockedDomain],
      clientMacs: [station.mac]
    })
    await waitUntilApplied(check, `/filters/${id}`)
    // A slow router may still be reloading its firewall when it confirms.
    await waitFor(
      `${blockedDomain} to be unknown`,
      async () => (await station.lookUp(blockedDomain)) === 'unknown'
    )
    assert.equal(
      await station.lookUp(otherDomain),
      'found',
      `${otherDomain} no longer resolves`
    )
  }
}

export const remove = {
  name: 'remove',
  title: 'deleting its network is named as the cause of its drop',
  async run(check) {
    const { station, site } = check
    const { main, spare } = check.networks
    const timeline = await joinAndWatch(check, spare)
    await site.api.delete(spare.path)
    await timeline.expect('disconnect', spare, 'networkChanged', /removed/)
    await station.stop()
    await waitUntilHeard(check, { on: [main], off: [spare] })
  }
}

export const rollBack = {
  name: 'roll-back',
  title: 'a deploy that loses the server is undone, and shown as failed',
  async run(check) {
    const { device, station, site } = check
    const { main } = check.networks
    if (!(await device.shell.installed(['nft'])).length) {
      throw new Skip('The device has no nft to cut it off with')
    }
    await station.stop()
    // An earlier change that is still on trial would be undone instead.
    await site.nextReport()
    await waitFor(
      'the device to confirm the earlier changes',
      async () => (await site.device()).status === 'online',
      120
    )
    const before = await device.settings()
    const renamed = { name: `${main.name}-renamed` }
    const isRenamed = () =>
      device.shell.succeeds(`grep -q ${renamed.name} /etc/config/wireless`)

    await site.api.put(main.path, renamed)
    await site.api.post(`${main.path}/deploy`, {})
    // The device confirms nothing in the first 15 s, which leaves time for the cut.
    await waitFor('the device to try the new name', isRenamed)
    try {
      await device.cutOffPort(site.devicePort, CUT_OFF_S)
      await waitUntilHeard(check, { on: [renamed], off: [main] }, 120)
      await waitFor(
        'the device to go back',
        async () => !(await isRenamed()),
        CUT_OFF_S
      )
    } finally {
      await device.liftCut()
    }

    const { deployment } = await waitFor(
      'the deploy to be shown as failed',
      async () => {
        const ssid = await site.api.get(main.path)
        return ssid.deployState === 'failed' && ssid
      }
    )
    assert.match(deployment.devices[0].reason, /could not reach the server/)
    await device.expectSettings(before)
    await waitUntilHeard(check, { on: [main], off: [renamed] }, 120)
    await joinAndWatch(check, main)
    await station.ping()
  }
}
