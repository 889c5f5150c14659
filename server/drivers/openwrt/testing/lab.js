// A router, the internet and clients as network namespaces, which reach nothing else.
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { findProgram } from '#server/testing/programs.js'

export const LAB_PROGRAMS = ['nft', 'ip', 'unshare', 'nsenter']

/** Each has an IPv4 and an IPv6 address. */
export const ROUTER = ['192.168.1.1', 'fd00:1::1']
export const INTERNET = ['203.0.113.2', '2001:db8::2']
const WAN = ['203.0.113.1', '2001:db8::1']

const HOST = fileURLToPath(new URL('lab-host.js', import.meta.url))
const ISOLATED = '--map-root-user --net --mount --pid --fork --kill-child'

// Without the check for duplicates, a new IPv6 address can be used at once.
const NO_WAITING = 'echo 0 >/proc/sys/net/ipv6/conf/default/accept_dad'

/** The lab begins as a router with a LAN bridge, and ends with the test `t`. */
export async function startLab(t) {
  const holder = spawn(findProgram('unshare'), [
    ...ISOLATED.split(' '),
    ...['sh', '-c', 'mount -t tmpfs lab /run && echo ready && cat']
  ])
  t.after(() => holder.kill('SIGKILL'))
  await once(holder.stdout, 'data')
  const inside = (words) => [
    findProgram('nsenter'),
    [
      ...['--target', holder.pid, '--user', '--net', '--mount'],
      `--pid=/proc/${holder.pid}/ns/pid_for_children`,
      ...['--preserve-credentials', ...words]
    ]
  ]
  const env = { PATH: `${process.env.PATH}:/usr/sbin:/sbin` }

  /** Runs a command on the router, and returns its output. */
  const run = (words, input) =>
    execFileSync(...inside(words), { env, input, encoding: 'utf8' })
  const shell = (...lines) => run(['sh', '-ec', lines.join('\n')])
  const start = (words, stdio) => spawn(...inside(words), { env, stdio })

  const assign = ([ipv4, ipv6], device, ip = 'ip') => [
    `${ip} address add ${ipv4}/24 dev ${device}`,
    `${ip} address add ${ipv6}/64 dev ${device}`
  ]

  /** `call` runs one of the functions of lab-host.js on it. */
  async function addHost(name, mac, addresses, gateways) {
    const ip = `ip -n ${name}`
    shell(
      `ip netns add ${name}`,
      `ip netns exec ${name} sh -c '${NO_WAITING}'`,
      `ip link add ${name} up type veth peer eth0 netns ${name}`,
      `${ip} link set eth0 address ${mac} up`,
      ...assign(addresses, 'eth0', ip),
      ...gateways.map((gateway) => `${ip} route add default via ${gateway}`)
    )
    const host = start(
      ['ip', 'netns', 'exec', name, process.execPath, HOST],
      ['ignore', 'inherit', 'inherit', 'ipc']
    )
    await once(host, 'message')
    async function call(...message) {
      host.send(message)
      return (await once(host, 'message'))[0]
    }
    return { mac, addresses, call }
  }

  shell(
    NO_WAITING,
    'echo 1 >/proc/sys/net/ipv4/ip_forward',
    'echo 1 >/proc/sys/net/ipv6/conf/all/forwarding',
    'ip link set lo up',
    'ip link add br-lan address 02:00:00:00:ff:01 up type bridge',
    ...assign(ROUTER, 'br-lan')
  )
  let lastNumber = 9

  return {
    run,
    start,
    async plugIn(mac) {
      const number = ++lastNumber
      const addresses = [`192.168.1.${number}`, `fd00:1::${number}`]
      const client = await addHost(`lan${number}`, mac, addresses, ROUTER)
      shell(`ip link set lan${number} master br-lan`)
      return client
    },
    async connectInternet() {
      const internet = await addHost('wan', '02:00:00:00:ff:02', INTERNET, WAN)
      shell(...assign(WAN, 'wan'))
      return internet
    }
  }
}
