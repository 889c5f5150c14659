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

/** Lower case and without accents, so that "cafe" finds "Café". */
export const foldText = (text) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase()

/** Tests whether an item's texts hold every word of `q`, or its MAC holds `q` in any spelling. */
export function matcherFor(q) {
  const words = foldText(q).split(/\s+/)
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

/**
 * `sorts` maps a sort key to an item's value. Items without one go last either
 * way, and ties go by name.
 */
export function sortBy(items, sorts, sort) {
  const direction = sort.startsWith('-') ? -1 : 1
  const valueOf = sorts[sort.replace(/^-/, '')]
  const byValue = (a, b) =>
    a == null || b == null
      ? (a == null) - (b == null)
      : direction * compare(a, b)
  return items
    .map((item) => ({
      item,
      value: valueOf(item),
      name: sorts.name(item) ?? ''
    }))
    .sort((a, b) => byValue(a.value, b.value) || compare(a.name, b.name))
    .map(({ item }) => item)
}

export function pageOf(items, { cursor, limit }) {
  const end = cursor + limit
  return {
    items: items.slice(cursor, end),
    next: end < items.length ? String(end) : null,
    total: items.length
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
