// A router and its clients as network namespaces, with real dnsmasq and nft.
// `askInLab` runs this file again inside namespaces of its own, which end with it.
import { execFile, execFileSync, spawn } from 'node:child_process'
import { Resolver } from 'node:dns/promises'
import { writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { findProgram } from '#server/testing/programs.js'

export const ROUTER = '192.168.1.1'
export const ANSWER = '192.0.2.1'

const SELF = fileURLToPath(import.meta.url)
const ISOLATED = '--map-root-user --net --mount --pid --fork --kill-child'

const ip = (words) => execFileSync(findProgram('ip'), words.split(' '))

/** Each of `questions` is `{ mac, server, name }`. Resolves with an address or an error code for each. */
export async function askInLab(entries, questions) {
  const running = promisify(execFile)(findProgram('unshare'), [
    ...ISOLATED.split(' '),
    ...[process.execPath, SELF, 'router']
  ])
  running.child.stdin.end(JSON.stringify({ entries, questions }))
  return JSON.parse((await running).stdout)
}

/** The flags that OpenWrt's init script makes of a `dnsmasq` section. */
const dnsmasqFlags = (options) => [
  `--port=${options.port}`,
  `--servers-file=${options.serversfile}`,
  `--cache-size=${options.cachesize}`,
  ...options.server.map((server) => `--server=${server}`),
  ...(options.noresolv ? ['--no-resolv'] : []),
  ...(options.nohosts ? ['--no-hosts'] : []),
  ...(options.localservice ? ['--local-service'] : [])
]

/** The rules that fw4 makes of a `redirect` section. */
const redirectRules = ({ proto, src_mac, src_dport, dest_port }) =>
  proto
    .split(' ')
    .map(
      (protocol) =>
        `iifname "br-lan" ether saddr { ${src_mac} } ${protocol} dport ${src_dport} redirect to ${dest_port}`
    )

function startDnsmasq(flags) {
  const common = ['--no-daemon', '--conf-file=/dev/null', '--bind-dynamic']
  const dnsmasq = spawn(findProgram('dnsmasq'), [...common, ...flags])
  return new Promise((resolve, reject) => {
    let log = ''
    dnsmasq.stderr.on('data', (text) => {
      log += text
      if (log.includes('started')) resolve()
    })
    dnsmasq.on('close', () => reject(new Error(log)))
  })
}

function plugIn(mac, index) {
  const client = `client${index}`
  ip(`netns add ${client}`)
  ip(`link add ${client} master br-lan up type veth peer eth0 netns ${client}`)
  ip(`-n ${client} link set eth0 address ${mac} up`)
  ip(`-n ${client} address add 192.168.1.${index + 10}/24 dev eth0`)
  ip(`-n ${client} route add default via ${ROUTER}`)
  return [mac, client]
}

async function startRouter(entries) {
  execFileSync('mount', ['-t', 'tmpfs', 'lab', '/run'])
  ip('link set lo up')
  ip('link add br-lan up type bridge')
  ip(`address add ${ROUTER}/24 dev br-lan`)
  const optionsOf = (wanted) =>
    entries.filter(({ type }) => type === wanted).map(({ options }) => options)

  // The main one stands in for the internet too: it knows every name.
  await startDnsmasq(['--no-resolv', '--no-hosts', `--address=/#/${ANSWER}`])
  for (const options of optionsOf('dnsmasq')) {
    const { file, text } = entries.find(({ file }) =>
      options.serversfile.endsWith(`/${file}`)
    )
    writeFileSync(`/run/${file}`, text)
    await startDnsmasq(
      dnsmasqFlags({ ...options, serversfile: `/run/${file}` })
    )
  }
  const rules = optionsOf('redirect').flatMap(redirectRules).join('\n')
  writeFileSync(
    '/run/rules.nft',
    `table inet fw4 { chain dstnat { type nat hook prerouting priority dstnat\n${rules}\n}\n}`
  )
  execFileSync(findProgram('nft'), ['-f', '/run/rules.nft'])
}

const ROLES = {
  async router({ entries, questions }) {
    await startRouter(entries)
    const answers = []
    const macs = new Set(questions.map(({ mac }) => mac))
    for (const [mac, client] of [...macs].map(plugIn)) {
      const own = questions.filter((question) => question.mac === mac)
      const output = execFileSync(
        findProgram('ip'),
        ['netns', 'exec', client, process.execPath, SELF, 'client'],
        { input: JSON.stringify(own) }
      )
      JSON.parse(output).forEach((answer, index) => {
        answers[questions.indexOf(own[index])] = answer
      })
    }
    return answers
  },

  client: (questions) =>
    Promise.all(
      questions.map(({ server, name }) => {
        const resolver = new Resolver()
        resolver.setServers([server])
        return resolver.resolve4(name).then(String, ({ code }) => code)
      })
    )
}

if (process.argv[1] === SELF) {
  const input = JSON.parse((await process.stdin.toArray()).join(''))
  const result = await ROLES[process.argv[2]](input)
  process.stdout.write(JSON.stringify(result), () => process.exit())
}
