import { X509Certificate } from 'node:crypto'

/** Anyone can send along an authority's certificate, so check that it signed. */
function authorityOf(peer) {
  if (!peer.issuerCertificate) return null
  const issuer = new X509Certificate(peer.issuerCertificate.raw)
  const signed = new X509Certificate(peer.raw).verify(issuer.publicKey)
  return signed ? issuer.fingerprint256 : null
}

/** What a TLS peer has proved: the fingerprints that a driver's `pins` can name. */
export function certificateOf(socket) {
  const peer = socket.getPeerCertificate(true)
  return {
    publiclyTrusted: socket.authorized,
    fingerprints: {
      certificate: peer.fingerprint256,
      authority: authorityOf(peer)
    }
  }
}

/** A pin outranks public trust, since whoever takes over an address can get a public certificate. */
export const isTrusted = (certificate, { pins, fingerprint }) =>
  fingerprint
    ? certificate.fingerprints[pins] === fingerprint
    : certificate.publiclyTrusted
