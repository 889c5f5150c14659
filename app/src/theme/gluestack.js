import { createConfig, createComponents } from '@gluestack-style/react'

import { bodyFont, radius } from './metrics'
import { palettes } from './palettes'

const colorTokens = ({ series, ...roles }) => ({ colors: roles })

const buttonLook = (ground, border, hover) => ({
  backgroundColor: ground,
  borderColor: border,
  ':hover': { backgroundColor: hover }
})

const Button = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  borderWidth: 1,
  borderRadius: radius.control,
  ':active': { opacity: 0.7 },

  variants: {
    variant: {
      primary: buttonLook('$primary', 'transparent', '$primaryHover'),
      outline: buttonLook('$card', '$control', '$hover'),
      ghost: buttonLook('transparent', 'transparent', '$selected'),
      link: buttonLook('transparent', 'transparent', '$selected'),
      danger: buttonLook('$errorTint', '$errorMark', '$card')
    }
  }
}

const Input = {
  flexDirection: 'row',
  alignItems: 'center',
  borderWidth: 1,
  borderRadius: radius.control,
  borderColor: '$field',
  backgroundColor: '$card',
  ':focus': {
    borderColor: '$accent',
    _web: { boxShadow: '0 0 0 1px $accent' }
  },
  ':invalid': {
    borderColor: '$errorMark',
    ':focus': {
      borderColor: '$errorMark',
      _web: { boxShadow: '0 0 0 1px $errorMark' }
    }
  }
}

const InputField = {
  flex: 1,
  minWidth: 0,
  color: '$heading',
  fontFamily: bodyFont
}

const Card = {
  backgroundColor: '$card',
  borderColor: '$border',
  borderWidth: 1,
  borderRadius: radius.card
}

/** Only the parts in use: gluestack resolves its whole configuration at start. */
export const gluestackConfig = {
  ...createConfig({
    aliases: {},
    tokens: colorTokens(palettes.light),
    themes: { dark: colorTokens(palettes.dark) }
  }),
  components: createComponents({
    Button: { theme: Button },
    Card: { theme: Card },
    Input: { theme: Input },
    InputField: { theme: InputField }
  })
}
