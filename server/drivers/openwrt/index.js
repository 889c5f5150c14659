import { installLine as lineFor } from '#agent/bundle.js'
import { declareCapabilities } from '#server/contracts/capabilities.js'

export { routes } from './routes.js'

const CAPABILITIES = declareCapabilities({
  filters: true,
  firewall: true,
  vpn: true,
  ports: true,
  sixGhzChannels: true,
  createsVlans: true,
  blocksAtRouter: true,
  installLine: true
})

/** The built-in controller's. Its devices call `routes`, so it opens no session. */
export const driver = {
  product: 'openwrt',
  label: 'OpenWrt',
  capabilities: () => CAPABILITIES,
  limits: () => ({})
}

/** The line that an owner pastes into a device's shell. */
export const installLine = ({ urls, authority }, code) =>
  lineFor({ url: urls.device, code, authorityPem: authority.certificate })
