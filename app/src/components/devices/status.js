import CircleHelp from 'lucide-react-native/icons/circle-question-mark'
import Network from 'lucide-react-native/icons/network'
import Router from 'lucide-react-native/icons/router'
import Wifi from 'lucide-react-native/icons/wifi'

const ICONS = { ap: Wifi, switch: Network, router: Router }

const TONES = {
  online: 'success',
  offline: 'error',
  adopting: 'info',
  updating: 'info',
  pending: 'info',
  reset: 'warning',
  reserved: 'neutral'
}

/** The API's status, with the two kinds of waiting that it flags apart. */
export function stateOf({ status, reserved, awaitingApproval }) {
  if (awaitingApproval) return 'reset'
  return reserved ? 'reserved' : status
}

export const awaitsOwner = (device) =>
  ['pending', 'reset'].includes(stateOf(device))
export const isReporting = ({ status }) =>
  ['online', 'updating'].includes(status)
export const toneOfDevice = (device) => TONES[stateOf(device)]
export const iconOfDevice = (device) => ICONS[device.type] ?? CircleHelp
