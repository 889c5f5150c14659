import { gzipSync } from 'node:zlib'
import { expect, test } from './support/fixtures.js'
import { field } from './support/shell.js'

const BUDGET_BYTES = 340_000

test('the sign-in form needs at most 340 kB of gzipped JavaScript, all from this server @smoke', async ({
  page,
  server
}) => {
  await server.signUp()
  const responses = []
  page.on('response', (response) => responses.push(response))
  await page.goto('/app/')
  await expect(field(page, 'Password')).toBeVisible()
  await page.waitForLoadState('networkidle')

  const origins = new Set(
    responses.map((response) => new URL(response.url()).origin)
  )
  expect([...origins]).toEqual([server.url])

  const scripts = responses.filter((response) => response.url().endsWith('.js'))
  const bodies = await Promise.all(scripts.map((script) => script.body()))
  const bytes = bodies.reduce((sum, body) => sum + gzipSync(body).length, 0)
  expect(bytes).toBeGreaterThan(0)
  expect(bytes).toBeLessThanOrEqual(BUDGET_BYTES)
  for (const script of scripts) {
    expect(script.headers()['content-encoding']).toMatch(/^(br|gzip)$/)
  }
})
