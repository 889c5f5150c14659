import assert from 'node:assert/strict'
import { DEPLOYED, wayInto, waitUntilApplied } from '../networks.js'
import { addOwnNetwork } from '../own-network.js'
import { watchTimeline } from '../timeline.js'
import { waitFor } from '../wait.js'

export const prepare = {
  name: 'prepare',
  title: 'the station joins a network that is made by hand',
  vital: true,
  async run(check) {
    const { device, station, networks, country } = check
    // Sitewave keeps the channel of a radio with a network of the owner's. So 5 GHz never
    // has to listen for radar, and on 2.4 GHz the oldest deployed network comes first.
    const band = check.bands.at(-1)
    await addOwnNetwork(device, { ...networks.own, band, country })
    await station.join(
      await wayInto(check, networks.own, { band, method: 'WPA-PSK' })
    )
    await station.ping()
    check.settingsBeforeAgent = await device.settings()
  }
}

export const install = {
  name: 'install',
  title: 'the install line works, and the adopted device is online',
  vital: true,
  async run({ device, site }) {
    const { installLine } = await site.api.post(`${site.path}/enrolment`, {})
    await device.shell.run(installLine)
    const { id, status } = await site.device()
    assert.equal(status, 'pending')
    await site.api.post(`/devices/${id}/adopt`, {})
    await waitFor(
      'the device to be online',
      async () => (await site.device()).status === 'online'
    )
  }
}

export const ownNetwork = {
  name: 'own-network',
  title: 'the hand-made network is never restarted, and leaving it is normal',
  async run(check) {
    const { station, site, networks } = check
    await waitFor(
      'the station to be online',
      async () => (await site.client())?.online
    )
    await site.catchUp()
    // It has been connected since before the agent came.
    await station.ping()
    assert.deepEqual(await station.drops(), [])

    const timeline = await watchTimeline(check)
    await station.leave()
    await timeline.expect('disconnect', networks.own, 'leftNormally')
    await check.device.expectSettings(check.settingsBeforeAgent)
  }
}

export const deploy = {
  name: 'deploy',
  title: 'four WPA2/WPA3 networks are deployed and on the air',
  vital: true,
  async run(check) {
    const { device, station, site } = check
    await station.stop()
    const networks = DEPLOYED.map((role) => check.networks[role])
    for (const network of networks) {
      const { id } = await site.api.post(`${site.path}/ssids`, {
        ...network,
        security: 'wpa2wpa3',
        bands: ['2.4', '5']
      })
      network.path = `/ssids/${id}`
    }
    for (const { path } of networks) await site.api.post(`${path}/deploy`, {})
    for (const { path, name } of networks) {
      const { deployState } = await waitUntilApplied(check, path)
      assert.equal(deployState, 'deployed')
      for (const band of check.bands) await device.network(name, band)
    }
  }
}
