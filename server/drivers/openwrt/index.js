import { installLine as lineFor } from '#agent/bundle.js'

export { routes } from './routes.js'

/** The line that an owner pastes into a device's shell. */
export const installLine = ({ urls, authority }, code) =>
  lineFor({ url: urls.device, code, authorityPem: authority.certificate })
