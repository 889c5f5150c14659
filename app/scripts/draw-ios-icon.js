// Draws the iOS icon from web/icon.svg. Android's is a vector in res/drawable.
const fs = require('node:fs')
const path = require('node:path')
const { chromium } = require('@playwright/test')

const SIZE = 1024
const app = path.join(__dirname, '..')
const icon = 'ios/Sitewave/Images.xcassets/AppIcon.appiconset/icon.png'

async function draw() {
  const svg = fs.readFileSync(path.join(app, 'web/icon.svg'), 'utf8')
  const browser = await chromium.launch({ executablePath: process.argv[2] })
  const page = await browser.newPage({
    viewport: { width: SIZE, height: SIZE }
  })
  // iOS rounds the corners itself, and refuses an icon with transparency.
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } rect { rx: 0 }</style>${svg}`
  )
  await page.screenshot({ path: path.join(app, icon) })
  await browser.close()
}

draw()
