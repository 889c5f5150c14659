import { api } from '../resources'
import { LIVE_AND_KEPT, usePages, useRead, useWrite } from './base'

const CHANGES = ['devices', 'sites', 'ssids', 'clients']

export const useDevices = (siteId, query, options) =>
  usePages(
    ['devices', 'list', siteId],
    (...page) => api.devices.list(siteId, ...page),
    { query, ...LIVE_AND_KEPT, ...options }
  )

export const useDevice = (id, options) =>
  useRead(['devices', 'one', id], () => api.devices.get(id), {
    ...LIVE_AND_KEPT,
    ...options
  })

/** Asking makes a new enrolment code, so it happens once for each opening of the dialog. */
export const useEnrolment = (siteId) =>
  useRead(['enrolment', siteId], () => api.devices.enrolment(siteId), {
    staleTime: Infinity,
    gcTime: 0
  })

export const useAddDeviceBySerial = (siteId) =>
  useWrite((values) => api.devices.addBySerial(siteId, values), CHANGES)

export const useUpdateDevice = () =>
  useWrite(({ id, ...values }) => api.devices.update(id, values), CHANGES)

export const useAdoptDevice = () => useWrite(api.devices.adopt, CHANGES)
export const useDismissKey = () => useWrite(api.devices.dismiss, CHANGES)
export const useRestartDevice = () => useWrite(api.devices.restart, CHANGES)
export const useForgetDevice = () =>
  useWrite(api.devices.forget, CHANGES, { removes: true })
