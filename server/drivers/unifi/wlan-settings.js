// An SSID's fields as the settings of a UniFi WLAN.
import { refused, unlessRefused } from '#server/controllers/failures.js'
import { idOf, recordsOf } from './parse/values.js'
import { BAND_NAMES } from './parse/wlans.js'

const SECURITY = {
  wpa2: { wpa3_support: false, wpa3_transition: false, pmf_mode: 'disabled' },
  wpa2wpa3: { wpa3_support: true, wpa3_transition: true, pmf_mode: 'optional' },
  wpa3: { wpa3_support: true, wpa3_transition: false, pmf_mode: 'required' }
}

const bandSettings = (bands) => ({
  wlan_bands: bands.map((band) => BAND_NAMES[band]),
  wlan_band: { 2.4: '2g', 5: '5g' }[bands.filter((b) => b !== '6')] ?? 'both'
})

// A tag alone would give clients no addresses, and a subnet is not ours to choose.
function networkSettings(vlanId, networks) {
  const network = networks.find((lan) => lan.vlanId === vlanId)
  if (network) return { networkconf_id: network.id }
  throw refused(
    `UniFi has no network ${vlanId ? `with VLAN ${vlanId}` : 'without a VLAN'}. Add it in UniFi under Settings, Networks, then deploy again.`
  )
}

const SETTINGS = {
  name: (name) => ({ name }),
  password: (text) => ({ x_passphrase: text }),
  security: (mode) => SECURITY[mode],
  bands: bandSettings,
  hidden: (hidden) => ({ hide_ssid: hidden }),
  vlanId: networkSettings
}

export const settingsOf = (fields, networks) =>
  Object.assign(
    {},
    ...Object.keys(fields).map((name) => SETTINGS[name](fields[name], networks))
  )

/** What a new WLAN needs besides our fields: all access points, and no speed limit. */
export async function startingSettings(api) {
  const usual = (rows) =>
    idOf(recordsOf(rows, (row) => (row.attr_no_delete ? [row._id] : null))[0])
  const apGroup = usual(await unlessRefused(api.v2('apgroups')))
  const userGroup = usual(await unlessRefused(api.get('rest/usergroup')))
  return {
    enabled: true,
    security: 'wpapsk',
    wpa_mode: 'wpa2',
    wpa_enc: 'ccmp',
    ...(apGroup && { ap_group_ids: [apGroup] }),
    ...(userGroup && { usergroup_id: userGroup })
  }
}
