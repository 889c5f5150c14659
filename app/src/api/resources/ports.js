import { siteResource } from './siteResource'

export const portLabels = siteResource('port-labels')
export const portSettings = siteResource('port-settings')
