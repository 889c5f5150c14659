import { api, ApiError, UnreachableError } from 'api'
import { announce, announceFailure } from 'api/http'
import { answersOf } from './answers'

const MESSAGES = {
  401: 'Sign in to continue',
  403: 'Your role does not allow this',
  422: 'Some fields need correcting'
}

// As on the wire, so that no screen shares an object with a fixture.
const copyOf = (value) => value && JSON.parse(JSON.stringify(value))

/**
 * Makes every method of `api` return a fixture, until Jest restores its mocks.
 * The fake ignores arguments and remembers no write: a test checks what the app
 * sent with Jest's matchers, and says itself what the server answers next.
 */
export function installFakeApi(fixtures) {
  const answers = answersOf(fixtures)
  const failures = new Map()

  async function reply(name) {
    const failure = failures.get(name) ?? failures.get('*')
    if (!(failure instanceof UnreachableError))
      announce('answered', { build: null })
    if (!failure) return copyOf(answers[name])
    announceFailure(failure)
    throw failure
  }

  for (const name of Object.keys(answers)) {
    const [resource, method] = name.split('.')
    jest.spyOn(api[resource], method).mockImplementation(() => reply(name))
  }

  return {
    /** From now on: `answer('ssids.list', listOf([anSsid()]))`. */
    answer(name, fixture) {
      answers[name] = fixture
      failures.delete(name)
    },
    /** `fail('ssids.create', 422, { fields })` makes one method throw, and `fail('*', 'timeout')` all. */
    fail: (name, kind, body) =>
      failures.set(
        name,
        kind === 'timeout'
          ? new UnreachableError(kind)
          : new ApiError(kind, { message: MESSAGES[kind], ...body })
      ),
    recover: () => failures.clear()
  }
}
