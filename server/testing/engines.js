// The suite runs once on each database. These tests belong to one of the two runs.
import { test } from 'node:test'

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL)

const testIf = (isThisRun) => (isThisRun ? test : () => {})

export const testOnPostgres = testIf(onPostgres)
export const testOnSqlite = testIf(!onPostgres)
