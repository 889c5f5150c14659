import { readFileSync } from 'node:fs'

/** `fw4` and `nft`. The agent's one table is kept as the text that made it. */
export function createFirewall({ files, faults, readUci, serviceCalls }) {
  let table = ''

  const missingIncludes = () =>
    Object.entries(readUci('firewall'))
      .filter(([, { path }]) => path && !files.exists(path))
      .map(([name]) => `[!] Section ${name} specifies unreachable path\n`)

  const warnings = () =>
    Object.entries(faults.firewallWarnings)
      .filter(([name]) => readUci('firewall')[name])
      .map(([name, text]) => `[!] Section ${name} ${text}\n`)

  function fw4([command]) {
    if (command !== 'check') return void serviceCalls.push(`fw4 ${command}`)
    return { stderr: [...warnings(), ...missingIncludes()].join('') }
  }

  function nft([command, subject]) {
    if (subject === 'flowtables') {
      return { stdout: faults.offloading ? 'flowtable ft {\n' : '' }
    }
    if (command === 'list') return { code: table ? 0 : 1 }
    if (faults.nftError) return { code: 1, stderr: `${faults.nftError}\n` }
    table = command === '-f' ? readFileSync(subject, 'utf8') : ''
  }

  return {
    programs: { fw4, nft },
    powerOff: () => (table = ''),
    mentions: (text) => table.includes(text)
  }
}
