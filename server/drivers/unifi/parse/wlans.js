import { BANDS } from '#rules/channels.js'
import {
  idOf,
  isTrue,
  listOf,
  recordsOf,
  textOf,
  uniqueBy,
  wholeOf
} from './values.js'

const MOST_WLANS = 256
const MOST_NETWORKS = 4096
const LAN_PURPOSES = ['corporate', 'guest', 'vlan-only']

export const BAND_NAMES = { 2.4: '2g', 5: '5g', 6: '6g' }

const vlanOf = (row) =>
  row.vlan_enabled === false ? null : wholeOf(row.vlan, 1, 4094)

/** The site's LANs. The untagged one has no `vlanId`. */
export const parseNetworks = (rows) =>
  recordsOf(
    rows,
    (row) =>
      idOf(row._id) && LAN_PURPOSES.includes(row.purpose)
        ? { id: row._id, vlanId: vlanOf(row) }
        : null,
    MOST_NETWORKS
  )

/** An open network may have the WPA3 flags too, so `security` is asked first. */
function securityOf(row) {
  if (row.security === 'open') return 'open'
  if (row.security === 'wep') return 'wep'
  if (row.security !== 'wpapsk') return 'enterprise'
  if (!isTrue(row.wpa3_support)) return 'wpa2'
  return isTrue(row.wpa3_transition) ? 'wpa2wpa3' : 'wpa3'
}

function bandsOf({ wlan_bands: names, wlan_band: onlyName }) {
  const listed = Array.isArray(names) ? listOf(names) : [onlyName]
  const bands = BANDS.filter((band) => listed.includes(BAND_NAMES[band]))
  return bands.length > 0 ? bands : ['2.4', '5']
}

function parseWlan(row, networks) {
  const id = idOf(row._id)
  if (!id) return null
  const security = securityOf(row)
  const network = networks.find((lan) => lan.id === row.networkconf_id)
  return {
    id,
    enabled: row.enabled !== false,
    hasManyPasswords: isTrue(row.private_preshared_keys_enabled),
    fields: {
      name: textOf(row.name) ?? id,
      security,
      password: (security.startsWith('wpa') && textOf(row.x_passphrase)) || '',
      bands: bandsOf(row),
      hidden: isTrue(row.hide_ssid),
      // Before Network 6 the tag was on the WLAN itself.
      vlanId: network ? network.vlanId : vlanOf(row)
    }
  }
}

export const parseWlans = (rows, networks) =>
  uniqueBy(
    recordsOf(rows, (row) => parseWlan(row, networks), MOST_WLANS),
    'id'
  )
