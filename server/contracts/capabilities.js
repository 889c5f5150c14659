// What a site's controller can do. The server and the app ask this, never for the product.
import Joi from 'joi'

const can = (meaning) => Joi.boolean().default(false).description(meaning)

// prettier-ignore
const FLAGS = {
  filters: can('Applies filter profiles'),
  firewall: can('Applies firewall rules'),
  vpn: can('Applies VPN tunnels'),
  ports: can('Applies port settings'),
  sixGhzChannels: can('Limits the 6 GHz channels for each SSID'),
  createsVlans: can("Creates an SSID's VLAN; otherwise the controller must have it already"),
  blocksAtRouter: can("Needs the site's router to block a wired client"),
  installLine: can('Devices join with an install line; otherwise the controller discovers them'),
  sshKeys: can('Takes SSH keys and has an SSH console'),
  ownHistory: can('Keeps the timeline and the series itself, and this server copies them'),
  startsReadOnly: can('Takes no change until an owner turns on allowChanges'),
  actsAtOnce: can('Blocks, renames, adopts and restarts while the person waits')
}

export const capabilitiesSchema = Joi.object({
  ...FLAGS,
  needsUpgrade: Joi.array()
    .items(Joi.string().valid(...Object.keys(FLAGS)))
    .default([])
    .description('Those that are false only because the controller is older')
})

/** Every capability, from those that a driver names. The rest are false. */
export const declareCapabilities = (declared) =>
  Object.freeze(Joi.attempt(declared, capabilitiesSchema))
