import { defineConfig } from '@playwright/test'
import { browserLaunchOptions } from './e2e/support/browser.js'

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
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
    {
      name: 'desktop',
      grepInvert: /@phoneOnly/,
      use: { viewport: { width: 1440, height: 900 } }
    },
    {
      name: 'phone',
      grepInvert: /@desktopOnly/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true }
    }
  ]
})
