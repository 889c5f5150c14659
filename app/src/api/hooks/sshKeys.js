import { api } from '../resources'
import { POLL_MS, useRead, useWrite } from './base'

const SOON_MS = 1500

export const useSshKeys = (controllerId) =>
  useRead(['sshKeys', controllerId], () => api.sshKeys.list(controllerId), {
    live: true
  })

const fingerprintsOf = (keys) =>
  keys
    .map(({ fingerprint }) => fingerprint)
    .sort()
    .join()

/** Asks the controller itself, and again soon for as long as it lacks a change to `keys`. */
export const useSshConsole = ({ id, status }, keys) =>
  useRead(['sshConsole', id], () => api.sshKeys.console(id), {
    query: fingerprintsOf(keys),
    enabled: status === 'online' && keys.length > 0,
    retry: false,
    refetchInterval: ({ state: { data } }) =>
      data && fingerprintsOf(data.keys) !== fingerprintsOf(keys)
        ? SOON_MS
        : POLL_MS
  })

export const useAddSshKey = (controllerId) =>
  useWrite((values) => api.sshKeys.create(controllerId, values), ['sshKeys'])

export const useRemoveSshKey = () => useWrite(api.sshKeys.remove, ['sshKeys'])
