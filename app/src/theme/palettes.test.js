import chroma from 'chroma-js'

import { palettes } from './palettes'

const TONES = ['success', 'warning', 'error', 'info', 'neutral']
const PLAIN_INKS = ['heading', 'text', 'muted', 'link']
const GROUNDS = [
  'page',
  'navbar',
  'sidebar',
  'card',
  'inset',
  'hover',
  'selected'
]

const pairs = (inks, grounds) =>
  inks.flatMap((ink) => grounds.map((ground) => [ink, ground]))

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  const below = (least, candidates) =>
    candidates.filter(
      ([ink, ground]) =>
        chroma.contrast(colors[ink] ?? ink, colors[ground]) < least
    )

  test('keeps text at a contrast of 4.5', () => {
    const texts = [
      ...pairs([...PLAIN_INKS, ...TONES], GROUNDS),
      ...TONES.flatMap((tone) => pairs([tone, ...PLAIN_INKS], [`${tone}Tint`])),
      ...pairs(['onPrimary'], ['primary', 'primaryHover'])
    ]
    expect(below(4.5, texts)).toEqual([])
  })

  test('keeps marks, chart lines and the edges of fields at 3', () => {
    const marks = [
      ...TONES.map((tone) => `${tone}Mark`),
      ...colors.series,
      'field',
      'accent'
    ]
    expect(below(3, pairs(marks, ['card']))).toEqual([])
  })
})

test('light and dark have the same roles', () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light))
})
