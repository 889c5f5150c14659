// Turns the outcomes of a plan into site versions, which is how the rest of the server counts.
import { splitToken, storedTry } from './plan.js'

function versionsOf({ isInForce, failure }, version, before, request) {
  if (isInForce) return { appliedVersion: version }
  // A device that was reset has lost whatever it once confirmed.
  const appliedVersion = splitToken(request.applied) ? before.appliedVersion : 0
  if (!failure) {
    const { failedVersion, failure: lastFailure } = before
    return { appliedVersion, failedVersion, failure: lastFailure }
  }
  return {
    appliedVersion: Math.max(Math.min(appliedVersion, version - 1), 0),
    failedVersion: version,
    failure
  }
}

/** A failure that still stands is no news, though it moves on with every version of the site. */
const isNew = ({ failure, failedTry }, before) =>
  failure !== before?.failure || failedTry?.reason !== storedTry(before)?.reason

/** How far the device has got, as the inventory stores it. `features` only while they differ. */
export function progressOf(outcomes, version, request, device) {
  const failed = outcomes.filter(({ failure }) => failure)
  // The device's page shows this one, and is the only screen of its ports.
  const shown = failed.find(({ name }) => name === 'networks') ?? failed[0]
  const whole = {
    isInForce: outcomes.every(({ isInForce }) => isInForce),
    failure: shown?.failure
  }
  const progress = versionsOf(whole, version, device, request)
  if (whole.isInForce && !outcomes.some(({ listGaps }) => listGaps))
    return progress
  const features = outcomes.map((outcome) => {
    const { name, failedTry, listGaps } = outcome
    const before = device.features?.[name] ?? device
    return [
      name,
      {
        ...versionsOf(outcome, version, before, request),
        setback: failedTry,
        listGaps
      }
    ]
  })
  const news = failed.find((one) => isNew(one, device.features?.[one.name]))
  return {
    ...progress,
    features: Object.fromEntries(features),
    newFailure: news?.failure
  }
}
