// Keeps a tunnel's traffic from crossing the router unencrypted. strongSwan sees to that only
// while it runs, and fw4's rules cannot ask about IPsec, so this is a chain in nft's own words.
import { familyOf } from '#rules/subnets.js'
import { distinct } from '#server/platform/collections.js'
import { filePath } from '../names.js'

const FILE = 'tunnels.nft'
// Clear of the bits that mwan3, pbr and Tailscale use.
const BIT = '0x20000000'
const PROTOCOLS = { 4: 'ip', 6: 'ip6' }

/** For the `mark` of a rule that accepts tunnel traffic. Without the chain, it matches nothing. */
export const ENCRYPTED = `${BIT}/${BIT}`

function rulesFor(family, ends) {
  const [local, remote] = ['local', 'remote'].map((end) =>
    distinct(ends.flatMap((subnets) => subnets[end])).filter(
      (subnet) => familyOf(subnet) === Number(family)
    )
  )
  if (remote.length === 0) return []
  const ip = PROTOCOLS[family]
  const between = (from, to) => `${ip} saddr { ${from} } ${ip} daddr { ${to} }`
  // Dropped, not refused, so that connections outlive a restart of strongSwan.
  return [
    `${between(remote, local)} meta ipsec missing drop`,
    `${between(local, remote)} rt ipsec missing drop`
  ]
}

/** `ends` has `{ local, remote }` subnets for each tunnel. */
export function guardEntries(ends) {
  const lines = [
    'chain sitewave_tunnels {',
    // Ahead of fw4's chain, which lets open connections through before any rule.
    'type filter hook forward priority filter - 1; policy accept;',
    ...Object.keys(PROTOCOLS).flatMap((family) => rulesFor(family, ends)),
    `meta ipsec exists meta mark set meta mark or ${BIT}`,
    `rt ipsec exists meta mark set meta mark or ${BIT}`,
    '}'
  ]
  return [
    { file: FILE, text: `${lines.join('\n')}\n`, service: 'firewall' },
    {
      config: 'firewall',
      section: 'sitewave_tunnels',
      type: 'include',
      options: { type: 'nftables', path: filePath(FILE) }
    }
  ]
}
