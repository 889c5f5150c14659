import Joi from 'joi'
import { readDomains } from '../domains.js'
import { CATEGORIES, MOST_FILE_BYTES, MOST_TYPED_DOMAINS } from '../filters.js'
import { displayName, exactText, mac } from './common.js'

const LONGEST_PASTE = 200_000

const category = Joi.string()
  .trim()
  .insensitive()
  .valid(...CATEGORIES)
  .label('Category')

// Whoever pastes www.example.com means the site, not that one name.
const withoutWww = (domain) => domain.replace(/^(www\.)+(?=.+\.)/, '')

function typedDomains(texts, helpers) {
  const text = texts.join('\n')
  const tooMany = `{#label} can hold at most ${MOST_TYPED_DOMAINS} domains. Add a longer list to a category instead.`
  if (text.length > LONGEST_PASTE) return helpers.message(tooMany)
  const { domains, unread } = readDomains(text)
  if (unread.length) {
    return helpers.message(
      '"{#text}" is not a domain. Type one such as example.com, or paste a URL.',
      unread[0]
    )
  }
  if (domains.length > MOST_TYPED_DOMAINS) return helpers.message(tooMany)
  return [...new Set(domains.map(withoutWww))]
}

/** A list, or one text. Any entry may be a URL or hold several domains. */
const domainList = Joi.array()
  .items(Joi.string().allow('').label('A domain'))
  .single()
  .custom(typedDomains)
  .default([])

export const filterSchema = Joi.object({
  name: displayName.required(),
  categories: Joi.array()
    .items(category)
    .custom((chosen) => CATEGORIES.filter((one) => chosen.includes(one)))
    .default([])
    .label('Categories'),
  blockedDomains: domainList.label('Blocked domains'),
  allowedDomains: domainList.label('Allowed domains'),
  clientMacs: Joi.array()
    .items(mac.label('Client'))
    .max(5000)
    .custom((macs) => [...new Set(macs)].sort())
    .default([])
    .label('Clients')
})

export const categoryListSchema = Joi.object({
  name: exactText.trim().max(255).required().label('File name'),
  category: category.required()
})

export const categoryFileSchema = categoryListSchema.keys({
  text: Joi.string()
    .max(MOST_FILE_BYTES)
    .required()
    .label('File')
    .messages({
      'string.empty': 'This file is empty',
      'string.max': `A list can be at most ${MOST_FILE_BYTES / 1e6} MB`
    })
})
