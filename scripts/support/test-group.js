// Runs the files in TEST_FILES one after another in this process, since loading
// and warming up the server costs more than most files' tests.
import { describe } from 'node:test'
import { pathToFileURL } from 'node:url'

for (const file of JSON.parse(process.env.TEST_FILES)) {
  await describe(file, () => import(pathToFileURL(file)))
}
