import { Path } from 'react-native-svg'
import { Hatch } from 'components/charts/Hatch'
import { barsPath } from 'components/charts/paths'

export const BAR_HEIGHT = 12

// An outage must show however short it was.
const URGENT_WIDTH = 2

/** Spans that share a look, as one shape. 2.4 GHz is paler and 6 GHz is doubled. */
export function SpanBars({ spans, look, scale, top = 0 }) {
  const bars = (inset, height) =>
    barsPath(spans, scale, top + inset, height, look.urgent ? URGENT_WIDTH : 0)
  if (look.hatched) return <Hatch d={bars(0, BAR_HEIGHT)} />

  const half = BAR_HEIGHT / 2
  let d = bars(0, BAR_HEIGHT)
  if (look.thin) d = bars(half - 1, 2)
  if (look.split) d = bars(0, half - 1) + bars(half + 1, half - 1)
  return <Path d={d} fill={look.color} opacity={look.opacity} />
}
