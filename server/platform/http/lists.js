import { isIP } from 'node:net'
import ipaddr from 'ipaddr.js'
import Joi from 'joi'
import { macDigits } from '#rules/mac.js'
import { exactText } from '#rules/schemas/common.js'

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' })

export const searchParameter = exactText.trim().max(100).empty('')
export const limitParameter = Joi.number().integer().min(1).max(1000)

/** The parameters of a list that can be sorted by the keys of `sorts`. */
export const listQuery = (sorts = {}) =>
  Joi.object({
    q: searchParameter,
    sort: Joi.string()
      .empty('')
      .valid(...Object.keys(sorts).flatMap((key) => [key, `-${key}`])),
    limit: limitParameter.default(1000),
    cursor: Joi.number().integer().min(0).empty('').default(0)
  })

const withoutAccents = (text) =>
  /\P{ASCII}/u.test(text) ? text.normalize('NFKD').replace(/\p{M}/gu, '') : text

/** Lower case and without accents, so that "cafe" finds "Café". */
export const foldText = (text) => withoutAccents(text).toLowerCase()

export const wordsOf = (q) => foldText(q).split(/\s+/)

/** Tests whether an item's texts hold every word of `q`, or its MAC holds `q` in any spelling. */
export function matcherFor(q) {
  const words = wordsOf(q)
  // Digits with dots are part of an IP address, unless grouped as 0011.2233.
  const looksLikeIp = /^\d{0,3}(\.\d{0,3})+$/.test(q)
  const digits = looksLikeIp ? null : macDigits(q)
  return (texts, mac) => {
    if (digits && mac?.replaceAll(':', '').includes(digits)) return true
    const text = foldText(texts.join('\n'))
    return words.every((word) => text.includes(word))
  }
}

const compare = (a, b) =>
  typeof a === 'string' ? collator.compare(a, b) : a - b

/** The first `count` of a stable sort. Most items are compared just once. */
function leading(items, order, count) {
  let kept = []
  let last
  for (const item of items) {
    if (last && order(item, last) >= 0) continue
    if (kept.push(item) < 2 * count) continue
    kept = kept.sort(order).slice(0, count)
    last = kept.at(-1)
  }
  return kept.sort(order).slice(0, count)
}

/**
 * `sorts` maps a sort key to an item's value. Items without one go last either
 * way, and ties go by name. Only the first `count` are returned.
 */
export function sortBy(items, sorts, sort, count = Infinity) {
  const direction = sort.startsWith('-') ? -1 : 1
  const valueOf = sorts[sort.replace(/^-/, '')]
  const byValue = (a, b) =>
    a == null || b == null
      ? (a == null) - (b == null)
      : direction * compare(a, b)
  const keyed = items.map((item) => ({
    item,
    value: valueOf(item),
    name: sorts.name(item) ?? ''
  }))
  const order = (a, b) => byValue(a.value, b.value) || compare(a.name, b.name)
  return leading(keyed, order, count).map(({ item }) => item)
}

/** With a `total`, `items` need only reach to the end of the page. */
export function pageOf(items, { cursor, limit }, total = items.length) {
  const end = cursor + limit
  return {
    items: items.slice(cursor, end),
    next: end < total ? String(end) : null,
    total
  }
}

export const wholeList = (items) => ({ items, next: null, total: items.length })

/** Orders addresses by value. Other text sorts last. */
export const ipSortKey = (address) =>
  isIP(address ?? '')
    ? ipaddr
        .parse(address)
        .toByteArray()
        .reduce((sum, byte) => sum * 256 + byte)
    : null
