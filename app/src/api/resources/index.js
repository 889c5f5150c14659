import { audit } from './audit'
import { auth } from './auth'
import { clients } from './clients'
import { controllers } from './controllers'
import { devices } from './devices'
import { history } from './history'
import { invites } from './invites'
import { me } from './me'
import { members } from './members'
import { filters, schedules } from './profiles'
import { search } from './search'
import { server } from './server'
import { siteResource } from './siteResource'
import { sites } from './sites'
import { sshKeys } from './sshKeys'
import { ssids } from './ssids'

export const api = {
  audit,
  auth,
  clients,
  controllers,
  devices,
  filters,
  firewallGroups: siteResource('firewall-groups'),
  firewallRules: siteResource('firewall-rules'),
  history,
  invites,
  me,
  members,
  portLabels: siteResource('port-labels'),
  portSettings: siteResource('port-settings'),
  schedules,
  search,
  server,
  sites,
  sshKeys,
  ssids,
  vpnTunnels: siteResource('vpn-tunnels')
}
