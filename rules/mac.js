/** The digits of a whole or partial MAC in any spelling, or null for other text. */
export function macDigits(text) {
  const digits = text.replace(/[\s:.-]/g, '').toLowerCase()
  return /^[0-9a-f]{1,12}$/.test(digits) ? digits : null
}

/** A MAC in any spelling as `aa:bb:cc:dd:ee:ff`, or null if the text is not one. */
export function normalizeMac(text) {
  // Some tools drop leading zeros: 0:1b:63:4:5:e6.
  const groups = text.trim().split(/[:-]/)
  const isSixGroups = groups.length === 6 && groups.every(Boolean)
  const digits = macDigits(
    isSixGroups ? groups.map((group) => group.padStart(2, '0')).join('') : text
  )
  return digits?.length === 12 ? digits.match(/../g).join(':') : null
}

/** Phones invent locally administered addresses, which name no maker and may change. */
export const isPrivateMac = (mac) => (parseInt(mac.slice(0, 2), 16) & 2) !== 0
