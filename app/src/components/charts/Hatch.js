import { useId } from 'react'
import { Defs, Path, Pattern } from 'react-native-svg'
import { useTheme } from 'theme'

/** Fills the shape `d` with stripes, which everywhere mean "not observed". */
export function Hatch({ d, opacity = 1 }) {
  const { colors } = useTheme()
  const id = `hatch${useId().replace(/\W/g, '')}`
  return (
    <>
      <Defs>
        <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
          <Path d="M-1 1L1 -1M0 6L6 0M5 7L7 5" stroke={colors.neutralMark} />
        </Pattern>
      </Defs>
      <Path d={d} fill={`url(#${id})`} opacity={opacity} />
    </>
  )
}
