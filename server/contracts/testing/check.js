// Production trusts its drivers. Tests hold all that a driver gives against the contracts.
import assert from 'node:assert/strict'
import { observationSchema } from '../observation.js'

const faultIn = (schema, value) => {
  const [fault] = schema.validate(value).error?.details ?? []
  return fault && `${fault.message}: ${JSON.stringify(fault.context.value)}`
}

export function assertFits(schema, value) {
  assert.equal(faultIn(schema, value), undefined)
  return value
}

/**
 * Adds to `faults` whatever breaks the contract in the observations that `live` is given.
 * Throwing would not do: a driver's errors are only logged, or answered to its device.
 */
export function checkObservations(live, faults) {
  const { record } = live
  const checked = (read) => (driverState) => {
    const result = read(driverState)
    for (const observation of result.observations) {
      const fault = faultIn(observationSchema, observation)
      if (fault) faults.add(fault)
    }
    return result
  }
  live.record = (device, read, options) =>
    record(device, checked(read), options)
}

/** The same for what the `calls` named in `schemas` resolve with. Null is left alone. */
export function checkAnswers(calls, schemas, faults) {
  const checked = ([name, schema]) => [
    name,
    async (...values) => {
      const answer = await calls[name](...values)
      for (const record of [answer ?? []].flat()) {
        const fault = faultIn(schema, record)
        if (fault) faults.add(`${name}: ${fault}`)
      }
      return answer
    }
  ]
  return {
    ...calls,
    ...Object.fromEntries(Object.entries(schemas).map(checked))
  }
}
