function stateOn(device, version) {
  if (device.appliedVersion >= version) return 'applied'
  if (device.failedVersion >= version) return 'failed'
  return device.status === 'online' ? 'deploying' : 'pending'
}

/**
 * How far each of `devices` has got with the site configuration `version`. One that
 * failed to apply `laterVersion` has failed too, though waiting for it does not count.
 */
export function deploymentOf(devices, version, laterVersion) {
  const entries = devices.map((device) => {
    const failedLater =
      laterVersion > version && stateOn(device, laterVersion) === 'failed'
    const state = failedLater ? 'failed' : stateOn(device, version)
    const reason = state === 'failed' ? device.failure : null
    return { id: device.id, name: device.name, state, reason }
  })
  return {
    applied: entries.filter(({ state }) => state === 'applied').length,
    total: entries.length,
    devices: entries
  }
}

/** Deployed means that at least one device confirmed it and none failed. */
export function deployStateOf({ applied, devices }) {
  if (devices.some(({ state }) => state === 'failed')) return 'failed'
  return applied > 0 ? 'deployed' : 'deploying'
}
