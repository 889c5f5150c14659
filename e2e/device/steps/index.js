import { filter, remove, rollBack } from './changes.js'
import { block, join, leave, roam, wrongWpa2, wrongWpa3 } from './clients.js'
import { causes, secrets, uninstall } from './closing.js'
import { schedule, scheduleOthers } from './schedules.js'
import { deploy, install, ownNetwork, prepare } from './setup.js'

export const STEPS = [
  ...[prepare, install, ownNetwork, deploy],
  ...[join, leave, wrongWpa2, wrongWpa3, roam, block],
  ...[scheduleOthers, schedule, filter, remove, rollBack],
  ...[causes, secrets, uninstall]
]
