import { api } from 'api'
import { fakeResources } from './fakeResources'

const methodsOf = (client) =>
  Object.entries(client)
    .flatMap(([resource, methods]) =>
      Object.keys(methods).map((name) => `${resource}.${name}`)
    )
    .sort()

test('the fake client has exactly the methods of the real one', () => {
  expect(methodsOf(fakeResources({}))).toEqual(methodsOf(api))
})
