import { KeyObject, X509Certificate, randomBytes } from 'node:crypto'
import { isIP } from 'node:net'
import * as x509 from '@peculiar/x509'
import { DAY } from '#rules/time.js'
import { valueOnce } from '#server/platform/db/values.js'

const { subtle } = globalThis.crypto
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const YEAR_MS = 365 * DAY

// A router without a clock starts in the past. Apple's 825-day limit spares
// certificates that begin before July 2019.
const NOT_BEFORE = new Date('2019-06-01')

const newKeys = () => subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])
const yearsAhead = (years) => new Date(Date.now() + years * YEAR_MS)

export async function createAuthority() {
  const keys = await newKeys()
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: `CN=Sitewave authority ${randomBytes(4).toString('hex')}`,
    notBefore: NOT_BEFORE,
    notAfter: yearsAhead(30),
    signingAlgorithm: ALGORITHM,
    keys,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey)
    ]
  })
  return {
    certificate: `${certificate.toString('pem')}\n`,
    key: await subtle.exportKey('jwk', keys.privateKey)
  }
}

// OpenWrt's TLS client matches an address only against DNS entries.
const alternativeNames = (hosts) => [
  ...hosts.map((value) => ({ type: 'dns', value })),
  ...hosts.filter(isIP).map((value) => ({ type: 'ip', value }))
]

export async function issueCertificate(authority, hosts) {
  const issuer = new x509.X509Certificate(authority.certificate)
  const keys = await newKeys()
  const certificate = await x509.X509CertificateGenerator.create({
    subject: 'CN=Sitewave',
    issuer: issuer.subject,
    notBefore: NOT_BEFORE,
    notAfter: yearsAhead(5),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: await subtle.importKey('jwk', authority.key, ALGORITHM, false, [
      'sign'
    ]),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(alternativeNames(hosts)),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey)
    ]
  })
  return {
    cert: `${certificate.toString('pem')}\n${authority.certificate}`,
    key: KeyObject.from(keys.privateKey).export({
      type: 'pkcs8',
      format: 'pem'
    })
  }
}

/** The installation's own certificate authority, which devices pin. */
export async function openAuthority({ db, vault }) {
  const sealed = await valueOnce(db, 'authority', async () =>
    vault.seal(JSON.stringify(await createAuthority()))
  )
  const authority = JSON.parse(vault.open(sealed))
  return {
    certificate: authority.certificate,
    fingerprint: new X509Certificate(authority.certificate).fingerprint256,
    /** A fresh `{ cert, key }` for a TLS server that answers to `hosts`. */
    issue: (hosts) => issueCertificate(authority, hosts)
  }
}
