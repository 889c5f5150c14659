// A router's filters in the lab, with real dnsmasq and nft.
export const ANSWER = '192.0.2.1'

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

function startDnsmasq(lab, flags) {
  const common = ['--no-daemon', '--conf-file=/dev/null', '--bind-dynamic']
  const dnsmasq = lab.start(['dnsmasq', ...common, ...flags])
  return new Promise((resolve, reject) => {
    let log = ''
    dnsmasq.stderr.on('data', (text) => {
      log += text
      if (log.includes('started')) resolve()
    })
    dnsmasq.on('close', () => reject(new Error(log)))
  })
}

/** Puts rendered `entries` to work on the lab's router. */
export async function startFilters(lab, entries) {
  const optionsOf = (wanted) =>
    entries.filter(({ type }) => type === wanted).map(({ options }) => options)

  // The main one stands in for the internet too: it knows every name.
  await startDnsmasq(lab, [
    '--no-resolv',
    '--no-hosts',
    `--address=/#/${ANSWER}`
  ])
  for (const options of optionsOf('dnsmasq')) {
    const pieces = entries.filter(({ file }) =>
      options.serversfile.endsWith(`/${file}`)
    )
    const serversfile = `/run/${pieces[0].file}`
    lab.run(['tee', serversfile], pieces.map(({ text }) => text).join(''))
    await startDnsmasq(lab, dnsmasqFlags({ ...options, serversfile }))
  }
  const rules = optionsOf('redirect').flatMap(redirectRules).join('\n')
  lab.run([
    'nft',
    `table inet fw4 { chain dstnat { type nat hook prerouting priority dstnat\n${rules}\n}\n}`
  ])
}
