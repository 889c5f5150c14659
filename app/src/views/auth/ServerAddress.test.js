import { originOf } from './ServerAddress'

test.each([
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
])('%p is the server %p', (typed, origin) => {
  expect(originOf(typed)).toBe(origin)
})
