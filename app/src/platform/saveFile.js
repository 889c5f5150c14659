import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile
} from '@dr.pogodin/react-native-fs'
import Share from 'react-native-share'

const FOLDER = `${CachesDirectoryPath}/exports`

/** Hands a text file to the share sheet. */
export async function saveFile({ name, type, text }) {
  // A site's name is part of the file's, and may hold a slash or a "#".
  const path = `${FOLDER}/${name.replace(/[\\/:*?"<>|#%\s]+/g, '-')}`
  await mkdir(FOLDER)
  await writeFile(path, text, 'utf8')
  await Share.open({ url: `file://${path}`, type, failOnCancel: false })
}

/** An export may hold passwords. The app that it was shared with reads it late, so it cannot go at once. */
export async function eraseSavedFiles() {
  if (await exists(FOLDER)) await unlink(FOLDER)
}
