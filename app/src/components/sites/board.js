import { needsAttention } from './health'

const ORDERS = {
  name: (a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }),
  devices: (a, b) => a.deviceCounts.total - b.deviceCounts.total,
  clients: (a, b) => a.clientCount - b.clientCount,
  // The server's own order, worst first.
  health: () => 0
}

/** The board's rows. The site selector already holds every site, so the server is not asked again. */
export function boardRows(sites, { q = '', sort, show }) {
  const text = q.trim().toLowerCase()
  const rows = sites
    .filter(
      (site) =>
        site.name.toLowerCase().includes(text) ||
        (text && site.publicIp?.startsWith(text))
    )
    .filter((site) => !show || needsAttention(site) === (show === 'attention'))
    .sort(ORDERS[sort.replace(/^-/, '')] ?? ORDERS.health)
  return sort.startsWith('-') ? rows.reverse() : rows
}
