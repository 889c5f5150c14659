/** VLAN id to the subnet on which one of a site's `devices` routes it. */
export async function vlanSubnets({ db, services }, devices) {
  const subnets = new Map()
  for (const { id } of devices.filter(({ type }) => type === 'router')) {
    const state = await services.live.device(db, id)
    for (const { vlanId, subnet } of state?.vlans ?? [])
      subnets.set(vlanId, subnet)
  }
  return subnets
}
