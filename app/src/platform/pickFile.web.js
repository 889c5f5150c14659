import { useEffect, useEffectEvent } from 'react'

import { refuseLargeFile } from './fileSize'

async function read(file, maxBytes) {
  refuseLargeFile(file, maxBytes)
  return { name: file.name, text: await file.text() }
}

/** Lets the person choose a file. Resolves with `{ name, text }`, or null if they chose none. */
export const pickTextFile = ({ maxBytes }) =>
  new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.onchange = () => resolve(read(input.files[0], maxBytes))
    input.oncancel = () => resolve(null)
    input.click()
  })

/** Takes a file dropped anywhere on the page. `onFile` gets a promise, as from `pickTextFile`. */
export function useFileDrop({ maxBytes, enabled }, onFile) {
  const take = useEffectEvent((file) => onFile(read(file, maxBytes)))
  useEffect(() => {
    if (!enabled) return
    function listener(event) {
      if (!event.dataTransfer.types.includes('Files')) return
      // Or the browser would leave the app to show the file.
      event.preventDefault()
      if (event.type === 'drop') take(event.dataTransfer.files[0])
    }
    const listening = new AbortController()
    for (const type of ['dragover', 'drop']) {
      document.addEventListener(type, listener, { signal: listening.signal })
    }
    return () => listening.abort()
  }, [enabled])
}
