import fc from 'fast-check'

import { i18n } from 'i18n'
import { routes } from 'routes'
import { addressOf, placeAt } from './linking'

const SEEDED = { seed: 1, numRuns: 300 }
const anyText = fc.string({ unit: 'grapheme', minLength: 1 })

test('whatever is typed into a search comes back from its address', () => {
  fc.assert(
    fc.property(
      fc.uuid(),
      fc.oneof(anyText, fc.string({ minLength: 1 })),
      (siteId, q) => {
        const params = { siteId, mac: '00:00:5e:00:53:01', q }
        expect(placeAt(addressOf('Client', params))).toEqual({
          name: 'Client',
          params
        })
      }
    ),
    SEEDED
  )
})

test('any text names a screen of ours or none', () => {
  const names = [undefined, ...routes.map(({ name }) => name)]
  fc.assert(
    fc.property(
      fc.constantFrom('', '/app/', '/app/sites/%', '//'),
      anyText,
      (start, rest) => {
        expect(names).toContain(placeAt(start + rest)?.name)
      }
    ),
    SEEDED
  )
})

test('empty parameters stay out of an address', () => {
  expect(addressOf('Clients', { siteId: 7, q: '', sort: undefined })).toBe(
    '/app/sites/7/clients'
  )
})

test('every signed-in screen has a label', () => {
  const unlabelled = routes.filter(
    ({ name, access }) => !access && !i18n.exists(`shell:routes.${name}`)
  )
  expect(unlabelled).toEqual([])
})
