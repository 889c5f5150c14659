import { deploymentOf } from '../deployment.js'
import { routersOf } from '../routers.js'

// Best first: with two routers, a tunnel is as good as on the better one.
const STATES = ['up', 'connecting', 'down', 'unavailable', 'pending', 'unknown']

function stateOn(router, { row, fields }) {
  const { vpn } = router
  if (router.status !== 'online' || !vpn) return { state: 'unknown' }
  if (!fields.dhGroups.every((group) => vpn.dhGroups.includes(group))) {
    return { state: 'unavailable', problem: vpn.advice }
  }
  const needed = { feature: 'vpn', version: row.savedVersion }
  if (deploymentOf([router], needed).applied === 0) return { state: 'pending' }
  const seen = vpn.tunnels.find(({ tunnelId }) => tunnelId === row.id)
  return { state: seen?.state ?? 'down' }
}

/** `{ state, problem }` for each tunnel, as the site's routers last reported. */
export async function tunnelStates(call, entries) {
  const routers = []
  for (const router of await routersOf(call)) {
    const live = await call.services.live.device(call.db, router.id)
    routers.push({ ...router, vpn: live?.vpn })
  }
  return entries.map((entry) => {
    const [best = { state: 'pending' }] = routers
      .map((router) => stateOn(router, entry))
      .sort((a, b) => STATES.indexOf(a.state) - STATES.indexOf(b.state))
    return { problem: null, ...best }
  })
}
