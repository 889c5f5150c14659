// Reads domains from what people paste or upload: names, URLs, hosts files and block lists.
import punycode from 'punycode.js'

const LABEL = '(?!-)[a-z0-9_-]{1,63}'
const DOMAIN = new RegExp(`^(?:${LABEL}\\.)+[a-z][a-z0-9-]{1,62}$`)
const LONGEST_DOMAIN = 253
const KEPT_UNREAD = 5
const URL_HOST =
  /^(?:[a-z][a-z0-9+.-]*:\/\/(?:[^/@]*@)?)?([^/?:]+)(?::\d+)?(?:[/?].*)?$/
const AD_BLOCK_RULE = /^\|\|([^/]+)\^$/
const COMMENT = /^\s*[!;].*|(^|\s)#.*/
const HOSTS_LINE = /^(\d+(?:\.\d+){3}|[0-9a-f]*:[0-9a-f]*:\S*)\s+(.+)/i
// A hosts file blocks a name by sending it nowhere.
const NOWHERE = /^(0\.0\.0\.0|127\..*|::1?)$/
const OWN_NAME = /^([\w-]+|localhost\.localdomain|0\.0\.0\.0)$/i

/** The domain in lower-case ASCII, or null if `text` names none. */
export function domainOf(text) {
  const bare = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^["'<]|["'>]$/g, '')
  const host = (AD_BLOCK_RULE.exec(bare) ?? URL_HOST.exec(bare))?.[1]
  if (!host || host.length > LONGEST_DOMAIN) return null
  const domain = punycode.toASCII(host.replace(/^\*?\.|\.$/g, ''))
  return domain.length <= LONGEST_DOMAIN && DOMAIN.test(domain) ? domain : null
}

/** Commas separate entries, unless they are part of a URL's path. */
function entriesOfWord(word) {
  const pieces = word.split(/[,;]/).filter(Boolean)
  const withPath = pieces.findIndex((piece) => /[^:/]\//.test(piece))
  return pieces.filter(
    (piece, index) => withPath < 0 || index <= withPath || domainOf(piece)
  )
}

function entriesOfLine(line) {
  const text = line.replace(COMMENT, '').trim()
  const [, address, names] = HOSTS_LINE.exec(text) ?? []
  if (!address) return text.split(/\s+/).flatMap(entriesOfWord)
  const others = names.split(/\s+/).filter((name) => !OWN_NAME.test(name))
  return NOWHERE.test(address) || others.length === 0 ? others : [address]
}

/** `domains` in their order, once each, and the first few `unread` entries as `{ line, text }`. */
export function readDomains(text) {
  const domains = new Set()
  const unread = []
  let unreadCount = 0
  text.split(/\r\n|\r|\n/).forEach((line, index) => {
    for (const entry of entriesOfLine(line)) {
      const domain = domainOf(entry)
      if (domain) domains.add(domain)
      else if (unreadCount++ < KEPT_UNREAD) {
        unread.push({ line: index + 1, text: entry.slice(0, 60) })
      }
    }
  })
  return { domains: [...domains], unread, unreadCount }
}

/** A test of whether a domain is one of `domains`, or a subdomain of one. */
export function within(domains) {
  const known = new Set(domains)
  // Cutting out and looking up every ending would be slow for 200,000 domains.
  const lengths = new Set(domains.map(({ length }) => length))
  return (domain) => {
    let start = 0
    do {
      const mayBeOne = lengths.has(domain.length - start)
      if (mayBeOne && known.has(domain.slice(start))) return true
      start = domain.indexOf('.', start) + 1
    } while (start > 0)
    return false
  }
}
