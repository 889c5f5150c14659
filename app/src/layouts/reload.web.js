import { onlineManager } from '@tanstack/react-query'

import { api } from 'api'

const KEY = 'sitewave.reloadedAt'
const LOOP_WINDOW_MS = 15_000

export const isServedByServer = true

/** A failed `import()`, as Chrome, Firefox and Safari word it: the server is away, or was upgraded. */
export const isMissingCode = (error) =>
  /dynamically imported module|module script failed/.test(error.message)

export const reloadApp = () => window.location.reload()

/** Reloads if the server is there to answer, and never twice in a row. */
export async function reloadOnce() {
  if (Date.now() - Number(sessionStorage.getItem(KEY)) < LOOP_WINDOW_MS) return
  try {
    await api.server.describe()
  } catch {
    return onlineManager.setOnline(false)
  }
  sessionStorage.setItem(KEY, String(Date.now()))
  reloadApp()
}
