import assert from 'node:assert/strict'
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'

const ROOT = path.join(import.meta.dirname, '..')

const pages = [
  ...readdirSync(ROOT),
  ...readdirSync(import.meta.dirname, { recursive: true }).map((name) =>
    path.join('docs', name)
  )
]
  .filter((name) => name.endsWith('.md'))
  .map((name) => path.join(ROOT, name))

const proseOf = (file) =>
  readFileSync(file, 'utf8').replace(/^ *```[^]*?^ *```/gm, '')

/** The anchors that GitHub makes of a page's headings. */
const anchorsOf = (file) =>
  [...proseOf(file).matchAll(/^#+ (.+)/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-')
  )

const linksOf = (file) =>
  [...proseOf(file).matchAll(/\]\((?!\w+:)([^)#]*)(?:#([^)]*))?\)/g)].map(
    ([written, to, anchor]) => ({
      name: `${path.relative(ROOT, file)}: ${written.slice(2, -1)}`,
      target: to ? path.resolve(path.dirname(file), to) : file,
      anchor
    })
  )

test('every relative link and anchor in the Markdown files resolves', () => {
  const broken = pages
    .flatMap(linksOf)
    .filter(
      ({ target, anchor }) =>
        !existsSync(target) || (anchor && !anchorsOf(target).includes(anchor))
    )
  assert.deepEqual(
    broken.map(({ name }) => name),
    []
  )
})

test('the README links to every page of the docs', () => {
  const linked = linksOf(path.join(ROOT, 'README.md')).map(
    ({ target }) => target
  )
  const unlisted = pages.filter(
    (page) => page.startsWith(import.meta.dirname) && !linked.includes(page)
  )
  assert.deepEqual(unlisted, [])
})
