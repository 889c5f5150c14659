// What each kind of subject measures. Values are stored as whole numbers
// (`scale` units to one), and NaN stands for "not known".

const MAX_GAUGE = 1e8
const MAX_BYTES_PER_SLOT = 5e11 // 400 Gbit/s

const add = (a, b) => a + b

// `combine` settles two sources that speak about the same slot.
const counter = (name) => ({ name, scale: 1, combine: add })
const gauge = (name, scale, combine) => ({ name, scale, combine })

export const RX = 0
export const TX = 1
export const FIRST_GAUGE = 2

const kind = (name, ...gauges) => ({
  name,
  fields: [counter('rxBytes'), counter('txBytes'), ...gauges]
})

export const KINDS = {
  client: kind('client', gauge('rssiDbm', 1, Math.max)),
  device: kind('device', gauge('clients', 1, add), gauge('poeW', 10, add)),
  site: kind(
    'site',
    gauge('clients', 1, add),
    gauge('latencyMs', 10, Math.max),
    gauge('lossPct', 10, Math.max)
  )
}

/**
 * A reported value as it is stored. An impossible one becomes unknown, so that
 * one broken counter neither draws a spike nor fails a shared commit.
 */
export function storedValue(kind, field, reading, slots) {
  const { name, scale } = kind.fields[field]
  const value = Math.round((reading[name] ?? NaN) * scale)
  const possible =
    field < FIRST_GAUGE
      ? value >= 0 && value <= MAX_BYTES_PER_SLOT * slots
      : Math.abs(value) <= MAX_GAUGE
  return possible ? value : NaN
}

const DIGIT_VALUES = Array.from({ length: 128 }, (_, code) =>
  parseInt(String.fromCharCode(code), 16)
)

/** Runs for every sample, so it reads the digits in place. */
export function macToNumber(mac) {
  let number = 0
  for (let at = 0; at < 17; at += 3) {
    const high = DIGIT_VALUES[mac.charCodeAt(at)]
    number = number * 256 + high * 16 + DIGIT_VALUES[mac.charCodeAt(at + 1)]
  }
  if (Number.isNaN(number)) throw new RangeError(`Not a MAC address: ${mac}`)
  return number
}

export const numberToMac = (number) =>
  number.toString(16).padStart(12, '0').match(/../g).join(':')
