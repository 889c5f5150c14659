import { api } from '../resources'
import { useRead, useSave, useWrite } from './base'

const CHANGES = ['portLabels', 'devices']

export const usePortLabels = (siteId) =>
  useRead(['portLabels', siteId], () => api.portLabels.list(siteId))

export const useSavePortLabel = (siteId) =>
  useSave(api.portLabels, siteId, CHANGES)
export const useRemovePortLabel = () => useWrite(api.portLabels.remove, CHANGES)
export const useSavePortSetting = (siteId) =>
  useSave(api.portSettings, siteId, CHANGES)
