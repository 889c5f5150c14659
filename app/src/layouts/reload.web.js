import { onlineManager } from '@tanstack/react-query'

import { api } from 'api'

const KEY = 'sitewave.reloadedAt'
const LOOP_WINDOW_MS = 15_000

export const isServedByServer = true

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
