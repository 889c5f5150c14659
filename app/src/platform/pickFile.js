import { readFile, unlink } from '@dr.pogodin/react-native-fs'
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker'

import { refuseLargeFile } from './fileSize'

function noneIfCancelled(error) {
  if (error.code === errorCodes.OPERATION_CANCELED) return []
  throw error
}

/** Lets the person choose a file. Resolves with `{ name, text }`, or null if they chose none. */
export async function pickTextFile({ maxBytes }) {
  const [file] = await pick().catch(noneIfCancelled)
  if (!file) return null
  refuseLargeFile(file, maxBytes)
  // Android gives a content address, which only a copy turns into a path.
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: 'picked' }],
    destination: 'cachesDirectory'
  })
  if (copy.status === 'error') throw new Error(copy.copyError)
  const path = decodeURIComponent(copy.localUri.replace('file://', ''))
  try {
    return { name: file.name, text: await readFile(path, 'utf8') }
  } finally {
    await unlink(path)
  }
}

/** Only a browser has files to drop. */
export function useFileDrop() {}
