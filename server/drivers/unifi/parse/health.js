import { addressOf } from '#server/platform/ip.js'
import { numberOf, recordsOf } from './values.js'

const WORST_FIRST = [
  ['error', 'down'],
  ['warning', 'degraded']
]

/** `wan` is the gateway's link and `www` the internet beyond it. Only the latter proves "up". */
export function parseHealth(rows) {
  const subsystems = recordsOf(rows, (row) => [row])
  const [wan = {}, www = {}] = ['wan', 'www'].map((name) =>
    subsystems.find(({ subsystem }) => subsystem === name)
  )
  const [, trouble] =
    WORST_FIRST.find(([status]) => [wan.status, www.status].includes(status)) ??
    []
  return {
    condition: trouble ?? (www.status === 'ok' ? 'up' : 'unknown'),
    address: addressOf(wan.wan_ip),
    latencyMs: numberOf(www.latency, 0.001, 60_000)
  }
}
