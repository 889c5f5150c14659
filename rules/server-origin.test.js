import assert from 'node:assert/strict'
import { test } from 'node:test'
import { originOf } from './server-origin.js'

const ORIGINS = [
  ['192.168.1.10:7443', 'https://192.168.1.10:7443'],
  [' Sitewave.Example.com ', 'https://sitewave.example.com'],
  ['HTTPS://example.com/app/sites?q=1', 'https://example.com'],
  ['http://127.0.0.1:7080/', 'http://127.0.0.1:7080'],
  ['[fd00::1]:7443', 'https://[fd00::1]:7443'],
  ['', null],
  ['my server', null],
  ['ftp://example.com', null],
  ['example.com:port', null],
  ['me@example.com', null]
]

test('a typed or pasted server address becomes its origin, or none', () => {
  for (const [typed, origin] of ORIGINS)
    assert.equal(originOf(typed), origin, typed)
})
