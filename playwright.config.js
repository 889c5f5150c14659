import { defineConfig } from '@playwright/test'
import { browserLaunchOptions } from './e2e/support/browser.js'

// `npm test` runs these, and `npm run test:full` the other two projects.
const SMOKE = /acceptance \d|@smoke/
const DESKTOP = { viewport: { width: 1440, height: 900 } }

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/device/**',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  // Plain JavaScript, which Playwright need not compile.
  build: { external: ['**/{agent,rules,server,simulator}/**'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: browserLaunchOptions,
    // A worker's requests would pass by page.route().
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000
  },
  projects: [
    { name: 'smoke', grep: SMOKE, use: DESKTOP },
    { name: 'desktop', grepInvert: [SMOKE, /@phoneOnly/], use: DESKTOP },
    {
      name: 'phone',
      grepInvert: /@desktopOnly/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true }
    }
  ]
})
