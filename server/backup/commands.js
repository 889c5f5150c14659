import { databaseName } from '#server/db/open.js'
import { fileTime, restoreBackup, writeBackup } from './index.js'
import { knownPassphrase, newPassphrase } from './passphrase.js'

const counted = (number) => number.toLocaleString('en')

/** A line for each tenth, which suits a log as well as a terminal. */
function showProgress() {
  let shown = 0
  return (done, total) => {
    const percent = Math.floor((done / total) * 10) * 10
    if (percent === shown) return
    shown = percent
    console.error(`${percent}% of ${counted(total)} rows`)
  }
}

/** `sitewave backup [FILE]` */
export async function backup(settings, given, flags) {
  const file = given ?? `sitewave-${fileTime()}.age`
  const { rows } = await writeBackup(settings, {
    file,
    passphrase: await newPassphrase(flags),
    onProgress: showProgress()
  })
  console.log(`Wrote ${counted(rows)} rows to ${file}.`)
  console.log('Keep the passphrase: nothing else can open this file.')
}

/** `sitewave restore FILE` */
export async function restore(settings, file, flags) {
  const { rows, createdAt, copy } = await restoreBackup(settings, {
    file,
    replace: flags.replace,
    passphrase: await knownPassphrase(flags),
    onProgress: showProgress()
  })
  console.log(
    `Restored ${counted(rows)} rows of ${createdAt} into ${databaseName(settings)}.`
  )
  if (copy) console.log(`What was there before is in ${copy}.`)
}
