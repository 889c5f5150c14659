import { createHash } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'

const read = (name) => readFileSync(new URL(name, import.meta.url), 'utf8')

const withChecksum = (text) => ({
  text,
  sha256: createHash('sha256').update(text).digest('hex')
})

/** One word for a POSIX shell, whatever it contains. */
export const shellQuote = (text) => `'${text.replaceAll("'", "'\\''")}'`

const ucodeWriters = readdirSync(new URL('ucode', import.meta.url))
  .filter((name) => name.endsWith('.uc'))
  .sort()
  .map(
    (name) =>
      `cat >"$RAM/ucode/${name}" <<'END_OF_UCODE'\n${read(`ucode/${name}`)}END_OF_UCODE`
  )

// One file can be replaced in one step, so an update is never half done.
const bundled = withChecksum(
  read('main.sh')
    .replace(/^\. \.\/([\w-]+\.sh)$/gm, (line, name) => read(name))
    .replace(/^ +cp \.\/ucode\/.*$/m, () => ucodeWriters.join('\n'))
)
const installScript = read('install.sh')

export const program = () => bundled

export const installer = (authorityPem) =>
  withChecksum(
    `AUTHORITY_PEM=${shellQuote(authorityPem.trim())}\n${installScript}`
  )

/**
 * The device cannot trust the server yet, so the checksum vouches for the
 * download, and the code goes only to a script that has passed it.
 */
export function installLine({ url, code, authorityPem }) {
  const { origin } = new URL(url)
  const { sha256 } = installer(authorityPem)
  return [
    'f=$(mktemp)',
    `uclient-fetch --no-check-certificate -O "$f" ${shellQuote(`${origin}/agent/install`)}`,
    `echo "${sha256}  $f" | sha256sum -c`,
    `sh "$f" ${shellQuote(origin)} ${shellQuote(code)}`
  ].join(' && ')
}
