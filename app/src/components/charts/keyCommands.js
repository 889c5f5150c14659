import { clamp, contains, lengthOf, pan, zoom } from './timeWindow'

const STEPS_ACROSS = 100

/** What each key does on a chart. A screen reader's swipes use them too. */
export function keyCommands({ scale, cursor, pinnedAt, stops, actions }) {
  const { window } = scale
  const last = window.to - 1
  const shown = () => {
    const at = cursor.get() ?? pinnedAt
    return at != null && contains(window, at) ? at : null
  }
  const here = () => shown() ?? last

  const moveTo = (at) => cursor.set(clamp(at ?? here(), window.from, last))
  const step = (n) => moveTo(here() + (n * lengthOf(window)) / STEPS_ACROSS)
  const panBy = (share) =>
    actions.adjust((now) => pan(now, lengthOf(now) * share))
  const zoomBy = (factor) =>
    actions.adjust((now) => zoom(now, factor, shown() ?? undefined))

  return {
    ArrowLeft: () => step(-1),
    ArrowRight: () => step(1),
    'Shift+ArrowLeft': () => panBy(-0.25),
    'Shift+ArrowRight': () => panBy(0.25),
    PageUp: () => moveTo(stops.findLast((at) => at < here())),
    PageDown: () => moveTo(stops.find((at) => at > here())),
    Home: () => moveTo(window.from),
    End: () => moveTo(last),
    '+': () => zoomBy(2),
    '=': () => zoomBy(2),
    '-': () => zoomBy(0.5),
    0: actions.reset,
    Enter: () => actions.choose(here()),
    Escape: () => {
      cursor.set(null)
      actions.unpin()
    }
  }
}
