// The theme's series colours in the order that access points get them. Blue
// and green come last, since they also mean download and upload.
const AP_COLORS = [3, 5, 6, 4, 2, 0, 1, 7]
const BAND_OPACITY = { 2.4: 0.45, 5: 1, 6: 1 }

const STATE_LOOKS = {
  connected: { color: 'successMark' },
  online: { color: 'successMark' },
  up: { color: 'successMark' },
  degraded: { color: 'warningMark', urgent: true },
  down: { color: 'errorMark', urgent: true },
  offline: { color: 'errorMark', urgent: true },
  away: { color: 'neutralMark', thin: true },
  unobserved: { hatched: true }
}

/**
 * Returns (span, colors) => how to draw it. An access point keeps its colour
 * for as long as the function lives, whatever range is shown.
 */
export function createSpanLooks() {
  const order = new Map()
  return ({ state, apId, band }, colors) => {
    const look = STATE_LOOKS[state]
    if (state !== 'connected' || !band) {
      return { ...look, color: colors[look.color] }
    }
    if (!order.has(apId)) order.set(apId, order.size)
    return {
      color: colors.series[AP_COLORS[order.get(apId) % AP_COLORS.length]],
      opacity: BAND_OPACITY[band],
      split: band === '6'
    }
  }
}
