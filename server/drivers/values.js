// Devices send whatever their programs print. These keep a value only if it has the expected shape.

const MAC = /^[0-9a-f]{2}(?::[0-9a-f]{2}){5}$/
const CONTROL_CHARACTERS = /\p{Cc}/gu

const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

/** Null if the text is not a JSON object. The error is dropped: it may quote a password. */
export function jsonObject(text) {
  if (!text) return null
  try {
    const value = JSON.parse(text)
    return isObject(value) ? value : null
  } catch {
    return null
  }
}

export const entriesOf = (value) =>
  isObject(value) ? Object.entries(value) : []

export const listOf = (value) => (Array.isArray(value) ? value : [])

export function cleanText(value, maxLength = 64) {
  if (typeof value !== 'string') return null
  const text = value.slice(0, maxLength).replace(CONTROL_CHARACTERS, ' ')
  return text.toWellFormed() || null
}

export const cleanTexts = (values, maxCount) =>
  listOf(values)
    .slice(0, maxCount)
    .map((value) => cleanText(value))
    .filter(Boolean)

export function macOf(value) {
  const mac = typeof value === 'string' ? value.toLowerCase() : ''
  return MAC.test(mac) ? mac : null
}

export const numberIn = (value, min, max) =>
  typeof value === 'number' && value >= min && value <= max ? value : null

export const integerIn = (value, min, max) =>
  Number.isInteger(value) ? numberIn(value, min, max) : null

export const counterOf = (value) => integerIn(value, 0, Number.MAX_SAFE_INTEGER)
