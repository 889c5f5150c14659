// The station's packets to the device. It is somebody's computer, so it keeps its own routes and
// resolver: the lease becomes a lone address, and a route exists only while a command needs it.
import assert from 'node:assert/strict'

const DHCLIENT_PID = '/run/dhclient-device-check.pid'

// With `true` in the place of their scripts, they only print the lease.
const ASK_FOR_LEASE = {
  udhcpc: (ifname) => `udhcpc -i ${ifname} -f -n -q -t 10 -T 2 -s /bin/true`,
  dhclient: (ifname) =>
    `dhclient -4 -1 -v -sf /bin/true -lf /dev/null -pf ${DHCLIENT_PID} ${ifname} &&
    for turn in $(seq 25); do [ -s ${DHCLIENT_PID} ] || sleep 0.2; done &&
    kill $(cat ${DHCLIENT_PID}) && rm -f ${DHCLIENT_PID}`
}

export function stationTraffic(shell, { ifname, dhcpClient, deviceAddress }) {
  let address

  const withRoute = (script) => {
    const route = `${deviceAddress}/32 dev ${ifname} src ${address}`
    return `ip route add ${route} || exit; trap 'ip route del ${route}' EXIT
      ${script}`
  }

  const pingCommand = ({ count = 3, bytes = 56 } = {}) =>
    `ping -q -c ${count} -i 0.05 -s ${bytes} -W 3 ${deviceAddress}`

  async function dropAddress() {
    if (address) await shell.attempt(`ip addr del ${address}/32 dev ${ifname}`)
    address = undefined
  }

  return {
    dropAddress,

    async takeAddress() {
      await dropAddress()
      const { output, errors } = await shell.attempt(
        ASK_FOR_LEASE[dhcpClient](ifname)
      )
      address = /(?:lease of|bound to) ([\d.]+)/i.exec(output + errors)?.[1]
      assert.ok(address, `The station got no address: ${output}${errors}`)
      await shell.run(`ip addr replace ${address}/32 dev ${ifname}`)
    },

    async ping(pings) {
      const { code, output, errors } = await shell.attempt(
        withRoute(pingCommand(pings))
      )
      assert.equal(code, 0, `The device answers no ping: ${output}${errors}`)
    },

    /** Pings, runs `nextCommand` at once, and resolves with what the interface counted. */
    async countedPing(pings, nextCommand) {
      const counters = `sed -n 's/^ *${ifname}: */counters /p' /proc/net/dev`
      const output = await shell.run(
        withRoute(
          [counters, pingCommand(pings), counters, nextCommand].join(' && ')
        )
      )
      const [before, after] = [...output.matchAll(/^counters (.*)/gm)].map(
        ([, columns]) => columns.split(/ +/).map(Number)
      )
      return { received: after[0] - before[0], sent: after[8] - before[8] }
    },

    /** Asks the device alone. Resolves with "found", "unknown" or "unanswered". */
    async lookUp(domain) {
      const { output } = await shell.attempt(
        withRoute(`nslookup -type=a ${domain}. ${deviceAddress} 2>&1`)
      )
      if (/^Name:.*\nAddress/m.test(output)) return 'found'
      return output.includes('NXDOMAIN') ? 'unknown' : 'unanswered'
    }
  }
}
