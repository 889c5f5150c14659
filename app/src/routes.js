import Building from 'lucide-react-native/icons/building-2'
import Funnel from 'lucide-react-native/icons/funnel'
import Gauge from 'lucide-react-native/icons/gauge'
import Laptop from 'lucide-react-native/icons/laptop'
import Moon from 'lucide-react-native/icons/moon'
import Lock from 'lucide-react-native/icons/lock'
import Router from 'lucide-react-native/icons/router'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Server from 'lucide-react-native/icons/server'
import Settings from 'lucide-react-native/icons/settings'
import Shield from 'lucide-react-native/icons/shield'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Users from 'lucide-react-native/icons/users'
import Wifi from 'lucide-react-native/icons/wifi'

const TIMELINE_PARAMS = ['range', 'from', 'to', 'at', 'event', 'show']

/*
 * Every screen. The router, sidebar, phone tabs, search and titles all read
 * this table; a screen's label is `routes.<name>` in i18n/en/shell.json.
 *
 * group    the part of the sidebar that lists it; 'site' rows are also the tabs
 * parent   the list that an item's screen leads back to
 * owns     the URL parameters that are dropped on the way back to that list
 * pane     on a wide screen it opens beside its parent
 * needs    a permission from rules/roles.js
 * edits    the permission that its changes need; a site's `limits` on it are explained
 * capability  what the site's controller must be able to do for it to have anything to show
 * access   'guest' (signed out only) or 'anyone'; by default, signed in only
 */
export const routes = [
  {
    name: 'Sites',
    path: 'sites',
    group: 'general',
    icon: Building,
    load: () => import('views/Sites')
  },
  {
    name: 'Controllers',
    path: 'controllers',
    group: 'general',
    icon: Server,
    needs: 'account.manage',
    load: () => import('views/Controllers')
  },
  {
    name: 'Controller',
    path: 'controllers/:controllerId',
    parent: 'Controllers',
    owns: ['controllerId'],
    needs: 'account.manage',
    load: () => import('views/Controller')
  },
  {
    name: 'Dashboard',
    path: 'sites/:siteId',
    group: 'site',
    icon: Gauge,
    edits: 'site.manage',
    load: () => import('views/Dashboard')
  },
  {
    name: 'Devices',
    path: 'sites/:siteId/devices',
    group: 'site',
    icon: Router,
    edits: 'devices.manage',
    load: () => import('views/Devices')
  },
  {
    name: 'Device',
    path: 'sites/:siteId/devices/:deviceId',
    parent: 'Devices',
    owns: ['deviceId', ...TIMELINE_PARAMS],
    load: () => import('views/Device')
  },
  {
    name: 'Clients',
    path: 'sites/:siteId/clients',
    group: 'site',
    icon: Laptop,
    edits: 'clients.edit',
    load: () => import('views/Clients')
  },
  {
    name: 'Client',
    path: 'sites/:siteId/clients/:mac',
    parent: 'Clients',
    owns: ['mac', ...TIMELINE_PARAMS],
    pane: true,
    load: () => import('views/Client')
  },
  {
    name: 'Wifi',
    path: 'sites/:siteId/wifi',
    group: 'site',
    icon: Wifi,
    edits: 'wifi.edit',
    load: () => import('views/Wifi')
  },
  {
    name: 'Filters',
    path: 'sites/:siteId/filters',
    group: 'site',
    icon: Funnel,
    edits: 'filters.edit',
    capability: 'filters',
    load: () => import('views/Filters')
  },
  {
    name: 'Schedules',
    path: 'sites/:siteId/schedules',
    group: 'site',
    icon: Moon,
    edits: 'schedules.edit',
    load: () => import('views/Schedules')
  },
  {
    name: 'Firewall',
    path: 'sites/:siteId/firewall',
    group: 'site',
    icon: Shield,
    edits: 'firewall.edit',
    capability: 'firewall',
    load: () => import('views/Firewall')
  },
  {
    name: 'Vpn',
    path: 'sites/:siteId/vpn',
    group: 'site',
    icon: Lock,
    edits: 'vpn.edit',
    capability: 'vpn',
    load: () => import('views/Vpn')
  },
  {
    name: 'SiteAudit',
    path: 'sites/:siteId/audit',
    group: 'site',
    icon: ScrollText,
    load: () => import('views/Audit')
  },
  {
    name: 'Audit',
    path: 'audit',
    group: 'account',
    icon: ScrollText,
    load: () => import('views/Audit')
  },
  {
    name: 'Members',
    path: 'settings/members',
    group: 'account',
    icon: Users,
    needs: 'account.manage',
    load: () => import('views/Members')
  },
  {
    name: 'ConnectPhone',
    path: 'connect-phone',
    group: 'account',
    icon: Smartphone,
    load: () => import('views/ConnectPhone')
  },
  {
    name: 'Settings',
    path: 'settings',
    group: 'account',
    icon: Settings,
    load: () => import('views/Settings')
  },
  {
    name: 'SignIn',
    path: 'sign-in',
    access: 'guest',
    load: () => import('views/auth/SignIn')
  },
  {
    name: 'SignUp',
    path: 'sign-up',
    access: 'guest',
    load: () => import('views/auth/SignUp')
  },
  {
    name: 'Invite',
    path: 'invite',
    access: 'anyone',
    load: () => import('views/auth/Invite')
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    access: 'anyone',
    load: () => import('views/auth/ResetPassword')
  },
  {
    name: 'GoogleReturn',
    path: 'google',
    access: 'anyone',
    load: () => import('views/auth/GoogleReturn')
  },
  { name: 'NotFound', path: '*', load: () => import('views/NotFound') }
]

export const routeNamed = (name) => routes.find((route) => route.name === name)

/** The permission that a screen's changes need. An item's screen goes by its list. */
export const editsOf = (route) => route.edits ?? routeNamed(route.parent)?.edits
