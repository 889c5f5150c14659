import { publicAddress } from '#server/platform/ip.js'
import { numberIn } from '#server/drivers/values.js'

const TARGET = /^PING \S+ \(([^)\s]+)\)/
const LOSS = / (\d{1,3}(?:\.\d+)?)% packet loss/
const AVERAGE = /min\/avg\/max\S* = [\d.]+\/([\d.]+)\//

/** `ping -q`. Anything but a summary, such as "bad address", means that nothing answered. */
export function parsePing(output) {
  const text = output?.slice(0, 1024) ?? ''
  const figure = (pattern, max) =>
    numberIn(Number(pattern.exec(text)?.[1]), 0, max)
  return {
    address: publicAddress(TARGET.exec(text)?.[1]),
    lossPct: figure(LOSS, 100) ?? 100,
    latencyMs: figure(AVERAGE, 60_000)
  }
}
