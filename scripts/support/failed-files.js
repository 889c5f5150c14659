/** A node:test reporter that prints the file of each failure, one a line. */
export default async function* failedFiles(events) {
  for await (const { type, data } of events) {
    if (type === 'test:fail') yield `${data.file}\n`
  }
}
