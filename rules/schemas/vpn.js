import Joi from 'joi'
import { parseAddress } from '../controller-address.js'
import { readSubnet } from '../subnets.js'
import { DEFAULT_DH_GROUP, DH_GROUPS } from '../vpn.js'
import { exactText, maxUtf8Bytes } from './common.js'
import { refuse, typedList } from './typed-list.js'

// strongSwan reads each of these as "anyone".
const WILDCARDS = ['any', '0.0.0.0', '::']

function cleanHost(text, helpers) {
  const address = parseAddress(text)
  const isOneHost = address && !/\/\d|@/.test(text.replace('://', ''))
  if (isOneHost && !address.port && !WILDCARDS.includes(address.host)) {
    return address.host
  }
  return refuse(helpers, 'Enter one IP address or host name, with no port')
}

const host = Joi.string().trim().max(253).custom(cleanHost)

function readRemoteSubnet(word) {
  const { value, problem } = readSubnet(word)
  if (problem) return { problem }
  if (!value.includes('/')) {
    return { problem: `"${word}" needs a prefix length, as in 10.20.0.0/24` }
  }
  if (value.endsWith('/0')) {
    return {
      problem: `${value} would send all traffic into the tunnel and cut this site off. List the subnets at the other end, each with a prefix length above 0.`
    }
  }
  return { value }
}

export const vpnTunnelSchema = Joi.object({
  peer: host.required().label('Peer'),
  psk: exactText
    .min(8)
    .custom(maxUtf8Bytes(256))
    .required()
    .label('Pre-shared key'),
  dhGroups: Joi.array()
    .items(Joi.number().valid(...DH_GROUPS))
    .min(1)
    .max(100)
    .custom((groups) => [...new Set(groups)])
    .default([DEFAULT_DH_GROUP])
    .label('DH groups')
    .messages({
      '*': `Choose one or more of DH groups ${DH_GROUPS.join(', ')}`
    }),
  remoteSubnets: typedList(readRemoteSubnet, {
    most: 32,
    whenEmpty: 'Enter at least one subnet, such as 10.20.0.0/24'
  }).label('Remote subnets'),
  ownAddress: host
    .empty('')
    .allow(null)
    .default(null)
    .label("This site's address")
})
