/** Downloads a text file. */
export async function saveFile({ name, type, text }) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type }))
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href))
}

/** A download is the person's own to keep. */
export async function eraseSavedFiles() {}
