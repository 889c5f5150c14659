import { api } from 'api'
import { answersOf } from './answers'

test('the fake client has exactly the methods of the real one', () => {
  const real = Object.entries(api).flatMap(([resource, methods]) =>
    Object.keys(methods).map((name) => `${resource}.${name}`)
  )
  expect(Object.keys(answersOf()).sort()).toEqual(real.sort())
})
