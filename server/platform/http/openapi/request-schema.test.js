import assert from 'node:assert/strict'
import { test } from 'node:test'
import Joi from 'joi'
import { faultsOf } from '#server/testing/traffic-faults.js'

const text = Joi.string()
const whole = Joi.number().integer().min(1).max(9)

/** A schema, values that joi takes, and values that both must refuse. */
const CASES = {
  'an inverted pattern': [
    text.pattern(/\p{Cc}/u, { invert: true }),
    ['Staff'],
    ['a\nb']
  ],
  'two patterns': [text.pattern(/a/).pattern(/b/), ['ba'], ['a', 'b']],
  'a pattern that ignores case': [text.pattern(/^utc$/i), ['UTC'], [1]],
  'a pattern that counts UTF-16 units': [text.pattern(/^..$/), ['😀'], [1]],
  'a pattern after a custom rule': [
    text.custom(() => 'a').pattern(/^a$/),
    ['b'],
    ['']
  ],
  'a replacement': [text.replace('x', 'a').pattern(/^a$/), ['x'], [1]],
  'a change of case': [text.lowercase().pattern(/^a$/).max(1), ['A'], ['aa']],
  'a shortest length': [text.min(8), ['😀😀😀😀', '12345678'], ['1234567']],
  trimming: [text.trim().max(2).pattern(/^\w+$/), [' ab\n'], ['abc', '!']],
  'a choice in any case': [text.valid('wpa3').insensitive(), ['WPA3'], ['wep']],
  'a choice in upper case': [
    text.trim().uppercase().valid('DE'),
    ['de', ' DE'],
    ['XX']
  ],
  'a choice or null': [text.valid('a').allow(null), ['a', null], ['b']],
  'an empty text': [whole.empty(''), ['', 1], [0, null]],
  'a number as text': [whole, ['5', ' +5.0 ', '5e0'], ['five', 10, 1.5]],
  rounding: [Joi.number().min(0).precision(0), [-0.2], [true]],
  'a failover': [whole.failover(1), ['five', {}], []],
  'a text that is cut': [text.max(1).truncate(), ['ab'], [1]],
  'a boolean as text': [Joi.boolean(), [true, 'FALSE'], ['yes', 1]],
  'formats that are stricter than joi': [
    Joi.array().items(text.guid(), text.email(), text.hostname()),
    [['{69593D62-71EA-4548-85E4-04FC71357423}', 'zoë@example.com', '::1']],
    [[true]]
  ],
  'one item for a list': [
    Joi.array().items(whole).single(),
    [1, [1]],
    [0, [0]]
  ],
  'a limit after a custom rule': [
    Joi.array()
      .custom((all) => all.slice(0, 1))
      .max(1),
    [[1, 2]],
    [1]
  ],
  'a condition': [
    Joi.object({
      wide: Joi.boolean(),
      size: whole.when('wide', {
        is: true,
        then: Joi.number().max(99).required()
      })
    }),
    [{}, { wide: true, size: 99 }],
    [{ size: 100 }]
  ],
  'unknown fields': [
    Joi.object({ a: whole.required() }),
    [{ a: 1 }],
    [{}, { a: 1, b: 1 }]
  ],
  'unknown fields that are dropped at any depth': [
    Joi.object({ a: Joi.object({ b: whole }) }).prefs({ stripUnknown: true }),
    [{ a: { c: 1 }, d: 1 }],
    [{ a: { b: 0 } }]
  ],
  'a map': [Joi.object().pattern(/./, text.allow('')), [{ a: '' }], [{ a: 1 }]]
}

for (const [name, [field, accepted, refused]] of Object.entries(CASES)) {
  test(`the description agrees with joi on ${name}`, () => {
    const body = Joi.object({ field })
    const route = {
      method: 'POST',
      path: `/${name}`,
      access: 'public',
      body,
      answer: null
    }
    const verdicts = (value) => ({
      value,
      joi: !body.validate({ field: value }).error,
      description:
        faultsOf(route, { status: 204, body: { field: value } }).length === 0
    })
    for (const value of accepted) {
      assert.deepEqual(verdicts(value), { value, joi: true, description: true })
    }
    for (const value of refused) {
      assert.deepEqual(verdicts(value), {
        value,
        joi: false,
        description: false
      })
    }
  })
}
