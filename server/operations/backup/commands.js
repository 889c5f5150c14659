import { databaseName } from '#server/platform/db/open.js'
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

/** Lets an interrupted backup take its unfinished file away. */
function interruption() {
  const controller = new AbortController()
  for (const name of ['SIGINT', 'SIGTERM']) {
    process.once(name, () => controller.abort())
  }
  return controller.signal
}

/** `sitewave backup [FILE]` */
export async function backup(settings, given, flags) {
  const file = given ?? `sitewave-${fileTime()}.age`
  const { rows } = await writeBackup(settings, {
    file,
    passphrase: await newPassphrase(flags),
    signal: interruption(),
    onProgress: showProgress()
  })
  console.log(`Wrote ${counted(rows)} rows to ${file}.`)
  console.log('Keep the passphrase: nothing else can open this file.')
}

/** `sitewave restore FILE` */
export async function restore(settings, file, flags) {
  const { rows, createdAt, copy, leftOut } = await restoreBackup(settings, {
    file,
    replace: flags.replace,
    passphrase: await knownPassphrase(flags),
    onProgress: showProgress()
  })
  console.log(
    `Restored ${counted(rows)} rows of ${createdAt} into ${databaseName(settings)}.`
  )
  if (leftOut.length > 0) {
    console.log(`Left out another program's tables: ${leftOut.join(', ')}.`)
  }
  if (copy) console.log(`What was there before is in ${copy}.`)
}
