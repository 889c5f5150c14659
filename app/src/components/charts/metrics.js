/** Room for value labels, left of every plot. */
export const GUTTER = 36
/** Room for half a mark, right of every plot. */
export const RIGHT_MARGIN = 10
export const AXIS_HEIGHT = 32
export const LABEL_SIZE = 11

/** A generous guess, since SVG text cannot be measured before it is drawn. */
export const labelWidth = (text) => text.length * LABEL_SIZE * 0.6
