import { formatAddress, TEST_STEPS } from '#rules/controller-address.js'
import { ApiError } from 'api'
import { aController, aSite, FINGERPRINT, idOf, listOf } from './fixtures'

function stopAt(step, state, status, body) {
  const at = TEST_STEPS.indexOf(step)
  const steps = TEST_STEPS.map((name, index) => ({
    step: name,
    state: index === at ? state : index < at ? 'passed' : 'notRun'
  }))
  const found = { product: 'unifi', credentialKinds: ['apiKey', 'password'] }
  return new ApiError(status, {
    steps,
    fingerprint: FINGERPRINT,
    ...found,
    ...body
  })
}

/** One UniFi controller answers, at `data.controllerPort`, with `data.offeredSites`. */
export function fakeControllers(data, { remove }) {
  const find = (id) => data.controllers.find((item) => item.id === id)

  function keep(known, fields) {
    if (known) return Object.assign(known, fields)
    data.controllers.push(aController(fields))
    return data.controllers.at(-1)
  }

  function connect(known, { fingerprint, credentials, ...changes }) {
    const address = { ...known, ...changes }
    if (address.port !== data.controllerPort) {
      const message = `Controller unreachable at ${formatAddress(address)}`
      const problem = { kind: 'unreachable', message, advice: null }
      const product = known?.product ?? null
      const controller = keep(known, {
        ...changes,
        product,
        status: 'offline',
        problem
      })
      throw stopAt('port', 'failed', 502, { message, controller })
    }
    if (!known?.product && !fingerprint) {
      throw stopAt('certificate', 'waiting', 428, { needs: 'fingerprint' })
    }
    if (!known?.product && !credentials) {
      throw stopAt('signIn', 'waiting', 428, { needs: 'credentials' })
    }
    return keep(known, {
      ...changes,
      product: 'unifi',
      status: 'online',
      problem: null
    })
  }

  function importSites(id, keys) {
    const sites = data.offeredSites
      .filter(({ key }) => keys.includes(key))
      .map(({ name }, index) =>
        aSite({ id: idOf(900 + index), name, controllerId: id })
      )
    data.sites.push(...sites)
    find(id).sites.push(...sites)
    return listOf(sites)
  }

  return {
    list: () => listOf(data.controllers),
    get: find,
    add: (values) => ({ controller: connect(null, values) }),
    update: (id, values) => (values.host ? connect : keep)(find(id), values),
    retry: (id, answers) => ({ controller: connect(find(id), answers) }),
    remove: remove('controllers'),
    outages: () => listOf([]),
    sites: () => listOf(data.offeredSites),
    importSites
  }
}
