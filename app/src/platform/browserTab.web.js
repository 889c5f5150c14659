/** Makes the browser ask before it closes or reloads the tab. Returns the way to stop. */
export function holdBrowserTab() {
  const hold = (event) => event.preventDefault()
  window.addEventListener('beforeunload', hold)
  return () => window.removeEventListener('beforeunload', hold)
}

export function nameBrowserTab(title) {
  document.title = title
}
