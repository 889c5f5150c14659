// What each kind of subject measures. Values are stored as whole numbers
// (`scale` units to one), and NaN stands for "not known".

const MAX_GAUGE = 1e8
const MAX_BYTES_PER_SLOT = 5e11 // 400 Gbit/s

// When two sources speak of the same slot, a field adds up or the higher counts.
const sum = (name, scale = 1) => ({ name, scale, adds: true })
const highest = (name, scale = 1) => ({ name, scale, adds: false })

export const RX = 0
export const TX = 1
export const FIRST_GAUGE = 2

const kind = (name, ...gauges) => ({
  name,
  fields: [sum('rxBytes'), sum('txBytes'), ...gauges]
})

export const KINDS = {
  client: kind('client', highest('rssiDbm')),
  device: kind('device', sum('clients'), sum('poeW', 10)),
  site: kind(
    'site',
    sum('clients'),
    highest('latencyMs', 10),
    highest('lossPct', 10)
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

const BYTE_TEXTS = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).padStart(2, '0')
)
const BYTE_PLACES = [40, 32, 24, 16, 8, 0].map((bits) => 2 ** bits)

export const numberToMac = (number) =>
  BYTE_PLACES.map((place) => BYTE_TEXTS[Math.floor(number / place) % 256]).join(
    ':'
  )
