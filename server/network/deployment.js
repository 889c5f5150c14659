function progressOn(device, { feature, version }) {
  // Features are told apart only while one of them is behind.
  const progress = device.features?.[feature] ?? device
  if (progress.appliedVersion >= version) return { state: 'applied' }
  if (progress.failedVersion >= version) {
    return { state: 'failed', reason: progress.failure }
  }
  return { state: device.status === 'online' ? 'deploying' : 'pending' }
}

/**
 * How far each of `devices` has got with what is `needed`: `{ feature, version }`, one feature
 * of that site configuration or else all of it. A device that failed to apply what is
 * `alsoNeeded` has failed too, though waiting for that does not count.
 */
export function deploymentOf(devices, needed, alsoNeeded) {
  const entries = devices.map((device) => {
    const other = alsoNeeded ? progressOn(device, alsoNeeded) : null
    const { state, reason = null } =
      other?.state === 'failed' ? other : progressOn(device, needed)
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
