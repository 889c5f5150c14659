import { LAN_PORTS } from './board.js'

/** A bridge's MAC is often not the one on the label. */
export const bridgeMacOf = (serial) => `06${serial.slice(2)}`

// The kernel's struct __fdb_entry.
function tableEntry({ mac, port }) {
  const entry = Buffer.alloc(16)
  entry.write(mac.replaceAll(':', ''), 'hex')
  entry[6] = LAN_PORTS.indexOf(port) + 1
  return entry
}

const route = (nexthop) => ({ target: '0.0.0.0', mask: 0, nexthop })

/** netifd's wired side, the bridge, and the hosts that are plugged in. */
export function createWired({ files, router, serial, time }) {
  const ports = [...LAN_PORTS, ...(router ? ['wan'] : [])]
  const uplinkPort = router ? 'wan' : 'lan1'
  const hosts = []
  let uplinkBytes

  for (const [index, port] of LAN_PORTS.entries()) {
    files.write(
      `/sys/class/net/br-lan/brif/${port}/port_no`,
      `0x${index + 1}\n`
    )
  }

  function describePort(name) {
    const { down, up } = name === uplinkPort ? uplinkBytes : { down: 0, up: 0 }
    return {
      present: true,
      type: 'Network device',
      up: true,
      carrier: true,
      'link-supported': ['100baseT-F', '1000baseT-F'],
      speed: '1000F',
      devtype: 'dsa',
      macaddr: name === 'br-lan' ? bridgeMacOf(serial) : serial,
      statistics: { rx_bytes: down, rx_errors: 0, tx_bytes: up, tx_errors: 0 }
    }
  }

  const describeInterface = (name, device, address, gateway) => ({
    interface: name,
    up: true,
    uptime: Math.floor(time.uptimeMs() / 1000),
    l3_device: device,
    proto: gateway ? 'dhcp' : 'static',
    device,
    'ipv4-address': [{ address, mask: 24 }],
    route: gateway ? [route(gateway)] : [],
    'dns-server': gateway ? [gateway] : []
  })

  const interfaces = () =>
    router
      ? [
          describeInterface('lan', 'br-lan', '192.168.1.1'),
          describeInterface('wan', 'wan', '10.0.0.2', '10.0.0.1')
        ]
      : [describeInterface('lan', 'br-lan', '192.168.1.2', '192.168.1.1')]

  const eachHost = (describe) => hosts.map(describe).join('')

  return {
    powerOn: () => (uplinkBytes = { down: 0, up: 0 }),
    uplinkCounters: () => uplinkBytes,
    plugIn(host) {
      hosts.push(host)
      files.write(
        '/sys/class/net/br-lan/brforward',
        Buffer.concat(hosts.map(tableEntry))
      )
      files.write(
        '/tmp/dhcp.leases',
        eachHost(({ mac, ip, name }) => `0 ${mac} ${ip} ${name} *\n`)
      )
    },
    objects: () => ({
      'network.interface': { dump: () => ({ interface: interfaces() }) },
      'network.device': {
        status: () =>
          Object.fromEntries(
            ['br-lan', ...ports].map((name) => [name, describePort(name)])
          )
      }
    }),
    programs: {
      ip: (args) => ({
        stdout: args.includes('route')
          ? ''
          : eachHost(
              ({ mac, ip }) =>
                `${ip} dev br-lan lladdr ${mac} ref 1 used 0/0/0 probes 1 REACHABLE\n`
            )
      }),
      // For the agents of earlier releases.
      brctl: () => ({
        stdout: `port no\tmac addr\t\tis local?\tageing timer\n${eachHost(
          ({ mac, port }) =>
            `  ${LAN_PORTS.indexOf(port) + 1}\t${mac}\tno\t\t   1.50\n`
        )}`
      })
    }
  }
}
