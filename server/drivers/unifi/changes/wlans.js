import { isDeepStrictEqual } from 'node:util'
import { defaultSixGhzChannels } from '#rules/channels.js'
import { refused, unlessRefused } from '../errors.js'
import { idOf, recordsOf } from '../parse/values.js'
import { BAND_NAMES, parseNetworks, parseWlans } from '../parse/wlans.js'

const SECURITY = {
  wpa2: { wpa3_support: false, wpa3_transition: false, pmf_mode: 'disabled' },
  wpa2wpa3: { wpa3_support: true, wpa3_transition: true, pmf_mode: 'optional' },
  wpa3: { wpa3_support: true, wpa3_transition: false, pmf_mode: 'required' }
}

const bandSettings = (bands) => ({
  wlan_bands: bands.map((band) => BAND_NAMES[band]),
  wlan_band: { 2.4: '2g', 5: '5g' }[bands.filter((b) => b !== '6')] ?? 'both'
})

/** For each field that UniFi can apply: what people call it, and UniFi's settings for a value. */
const FIELDS = {
  name: { label: 'name', settings: (name) => ({ name }) },
  password: { label: 'password', settings: (text) => ({ x_passphrase: text }) },
  security: { label: 'security', settings: (mode) => SECURITY[mode] },
  bands: { label: 'bands', settings: bandSettings },
  hidden: { label: 'hiding', settings: (hidden) => ({ hide_ssid: hidden }) },
  vlanId: { label: 'VLAN', settings: networkSettings }
}

export const readNetworks = async (api) =>
  parseNetworks(await api.get('rest/networkconf'))

export const readWlans = async (api, networks) =>
  parseWlans(await api.get('rest/wlanconf'), networks)

// A tag alone would give clients no addresses, and a subnet is not ours to choose.
function networkSettings(vlanId, networks) {
  const network = networks.find((lan) => lan.vlanId === vlanId)
  if (network) return { networkconf_id: network.id }
  throw refused(
    `UniFi has no network ${vlanId ? `with VLAN ${vlanId}` : 'without a VLAN'}. Add it in UniFi under Settings, Networks, then deploy again.`
  )
}

function refuseChannels({ bands, sixGhzAllowedChannels }, { country }) {
  const isChosen =
    bands.includes('6') &&
    !isDeepStrictEqual(sixGhzAllowedChannels, defaultSixGhzChannels(country))
  if (!isChosen) return
  throw refused(
    'UniFi sets 6 GHz channels for each access point, not for a network. Leave them at their default here, and choose them in UniFi.'
  )
}

const differing = (ssid, wlan) =>
  Object.keys(FIELDS).filter(
    (field) => !isDeepStrictEqual(ssid[field], wlan?.fields[field])
  )

/** What a new WLAN needs besides our fields: all access points, and no speed limit. */
async function startingSettings(api) {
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

/**
 * Sends the fields in which `ssid` differs from `wlan`, which was just read, or
 * creates it. Resolves with the WLAN as UniFi then has it.
 */
export async function sendSsid({ api, site }, ssid, wlan, networks) {
  refuseChannels(ssid, site)
  const parts = differing(ssid, wlan).map((field) =>
    FIELDS[field].settings(ssid[field], networks)
  )
  if (parts.length === 0) return wlan
  const settings = Object.assign({}, ...parts)
  const [created] = wlan
    ? await api.put(`rest/wlanconf/${wlan.id}`, settings)
    : await api.post('rest/wlanconf', {
        ...(await startingSettings(api)),
        ...settings
      })
  const id = wlan?.id ?? created?._id
  const stored = (await readWlans(api, networks)).find((one) => one.id === id)
  if (stored) return stored
  throw refused('UniFi accepted the network, but does not list it.')
}

/** UniFi can answer "ok" and still drop a field. */
export function confirmSsid(ssid, wlan) {
  const dropped = differing(ssid, wlan).map((field) => FIELDS[field].label)
  if (dropped.length === 0) return
  throw refused(
    `UniFi accepted the change, but did not keep the ${dropped.join(' and ')}.`
  )
}

export async function deleteWlan(api, id) {
  await api.delete(`rest/wlanconf/${id}`)
  if ((await readWlans(api, [])).some((wlan) => wlan.id === id)) {
    throw refused('UniFi accepted the deletion, but still lists the network.')
  }
}
