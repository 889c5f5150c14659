import { focusManager, onlineManager } from '@tanstack/react-query'

import { api, http } from 'api'
import { watchDevice } from './watchDevice'

const PROBE_EVERY_MS = 3000

/**
 * "Online" means that our server answers, whatever the device thinks of the
 * internet. While it does not, queries pause and a probe looks for it.
 */
export function watchConnection() {
  let isProbing = false

  async function probe() {
    if (isProbing || onlineManager.isOnline() || !focusManager.isFocused())
      return
    isProbing = true
    // An answer is heard by the listener below, and silence changes nothing.
    await api.server.describe().catch(() => {})
    isProbing = false
  }

  const timer = setInterval(probe, PROBE_EVERY_MS)
  const stops = [
    () => clearInterval(timer),
    http.on('unreachable', () => onlineManager.setOnline(false)),
    http.on('answered', () => onlineManager.setOnline(true)),
    watchDevice()
  ]
  return () => {
    stops.forEach((stop) => stop())
    onlineManager.setOnline(true)
  }
}
