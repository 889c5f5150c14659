import { api, ApiError, UnreachableError } from 'api'
import { announce, announceFailure } from 'api/http'
import { fakeResources } from './fakeResources'
import { aUser } from './fixtures'

const MESSAGES = {
  401: 'Sign in to continue',
  403: 'Your role does not allow this',
  422: 'Some fields need correcting'
}

const NO_LISTS = {
  sites: [],
  controllers: [],
  offeredSites: [],
  devices: [],
  clients: [],
  ssids: [],
  portLabels: [],
  portSettings: [],
  firewallGroups: [],
  firewallRules: [],
  vpnTunnels: [],
  schedules: [],
  filters: [],
  categoryLists: [],
  audit: [],
  members: [],
  invites: [],
  sshKeys: [],
  sessions: []
}

// As on the wire, so that no screen shares an object with the fake's own lists.
const copyOf = (value) => value && JSON.parse(JSON.stringify(value))

/**
 * Puts a fake behind every method of `api`, until Jest restores its mocks.
 * `fail('ssids.create', 422, fields)` makes one method throw, and `fail('*', 'timeout')` all.
 */
export function installFakeApi(fixtures) {
  const data = copyOf({
    user: aUser(),
    settings: { signUp: 'local', privateControllers: 'operator' },
    ...NO_LISTS,
    ...fixtures
  })
  const failures = new Map()

  const answering =
    (name, method) =>
    async (...args) => {
      const failure = failures.get(name) ?? failures.get('*')
      if (!(failure instanceof UnreachableError))
        announce('answered', { build: null })
      if (!failure) return copyOf(method(...args))
      announceFailure(failure)
      throw failure
    }

  for (const [resource, methods] of Object.entries(fakeResources(data))) {
    for (const [name, method] of Object.entries(methods)) {
      jest
        .spyOn(api[resource], name)
        .mockImplementation(answering(`${resource}.${name}`, method))
    }
  }

  return {
    data,
    fail: (name, kind, fields) =>
      failures.set(
        name,
        kind === 'timeout'
          ? new UnreachableError(kind)
          : new ApiError(kind, { message: MESSAGES[kind], fields })
      ),
    recover: () => failures.clear()
  }
}
