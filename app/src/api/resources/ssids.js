import { http, route } from '../http'
import { siteResource } from './siteResource'

const importPath = (siteId) => route`/sites/${siteId}/ssids/import`

export const ssids = {
  ...siteResource('ssids'),
  deploy: (id) => http.post(route`/ssids/${id}/deploy`),
  exportPasswords: (siteId) => http.get(route`/sites/${siteId}/ssids/export`),
  previewImport: (siteId, file) =>
    http.post(importPath(siteId), file, { query: { preview: true } }),
  importPasswords: (siteId, file) => http.post(importPath(siteId), file)
}
