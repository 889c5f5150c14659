import { memo } from 'react'
import { Text as NativeText, StyleSheet } from 'react-native'

import { bodyFont, monoFont, styleEach, useTheme } from 'theme'

const looks = StyleSheet.create({
  body: { fontFamily: bodyFont, fontSize: 14, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 16 },
  strong: { fontWeight: '600' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  pageTitle: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.3
  },
  figure: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    fontVariant: ['tabular-nums']
  },
  mono: { fontFamily: monoFont, fontSize: 13 },
  eyebrow: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase'
  }
})

const usualColors = {
  small: 'muted',
  eyebrow: 'muted',
  strong: 'heading',
  title: 'heading',
  pageTitle: 'heading',
  figure: 'heading'
}

const inked = styleEach((color) => ({ color }))

export const Text = memo(function Text({
  variant = 'body',
  color,
  lines,
  style,
  ...props
}) {
  const { colors } = useTheme()
  const tint = inked(colors[color ?? usualColors[variant] ?? 'text'])
  return (
    <NativeText
      numberOfLines={lines}
      style={[looks.body, looks[variant], tint, style]}
      {...props}
    />
  )
})

export const Heading = ({ level = 2, ...props }) => (
  <Text
    role="heading"
    aria-level={level}
    variant={level === 1 ? 'pageTitle' : 'title'}
    {...props}
  />
)
