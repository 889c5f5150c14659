import { isoTime } from '#server/platform/http/range.js'

/** Only people are told of an update: to the rest of the server, the device is online. */
const shownStatus = ({ status, updating }) =>
  status === 'online' && updating ? 'updating' : status

export const presentDevice = ({ state, ...device }) => ({
  id: device.id,
  siteId: device.siteId,
  serial: device.serial,
  name: device.name,
  model: device.model,
  type: device.type,
  status: shownStatus(device),
  reserved: device.adoption === 'reserved',
  awaitingApproval: device.claimKeyHash !== null,
  firmware: device.firmware,
  ip: device.ip,
  abilities: device.abilities,
  since: isoTime(
    state?.since ?? device.silentSince ?? device.adoptedAt ?? device.createdAt
  ),
  lastContactAt: isoTime(
    state?.lastContactAt ?? device.silentSince ?? device.waitingSeenAt
  ),
  clientCount: state?.clientCount ?? null,
  uptimeS: state?.uptimeS ?? null,
  poeBudgetW: state?.poe?.budgetW ?? null,
  poeUsedW: state?.poe?.usedW ?? null,
  configFailure:
    device.failedVersion > device.appliedVersion ? device.failure : null,
  revision: device.revision
})
