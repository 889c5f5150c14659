import { keyRoutes } from './key-routes.js'

export { createSshConsole } from './console/service.js'

export const routes = [
  ...keyRoutes,
  {
    method: 'GET',
    path: '/link/ssh-console',
    summary: "Read the state of this controller's SSH console",
    access: 'link',
    read: ({ services }) => services.sshConsole.describe()
  }
]
