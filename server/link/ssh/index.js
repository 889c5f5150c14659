import { consoleAnswer } from '../messages/link.js'
import { auditPageRoute } from './audit-copy.js'
import { keyRoutes } from './key-routes.js'

export const routes = [
  ...keyRoutes,
  auditPageRoute,
  {
    method: 'GET',
    path: '/link/ssh-console',
    summary: "Read the state of this controller's SSH console",
    access: 'link',
    answer: consoleAnswer,
    handle: ({ services }) => services.sshConsole.describe()
  }
]
