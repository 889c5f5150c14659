import { findProgram } from '#server/testing/programs.js'

/** A browser on this machine, the lightest first. Without one, Playwright's own download is used. */
export const installedBrowser =
  process.env.CHROMIUM ??
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map(findProgram)
    .find(Boolean)

export const browserLaunchOptions = {
  executablePath: installedBrowser,
  // No name resolves but localhost, so the browser's own services reach nothing.
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'
  ]
}
