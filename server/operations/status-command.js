import { statfsSync } from 'node:fs'
import { withExistingDatabase } from '#server/platform/db/existing.js'
import { isInUse } from '#server/platform/db/lock.js'
import { databaseName } from '#server/platform/db/open.js'
import { isUpgradeDue } from '#server/platform/db/upgrade.js'
import { openVault } from '#server/platform/db/vault.js'
import { VERSION } from '#server/platform/settings.js'
import { openAuthority } from '#server/platform/tls/authority.js'
import { takeCensus } from './census.js'

// As `systemctl status` exits for a service that is not running.
const NOT_RUNNING = 3

const megabytes = (bytes) => `${Math.ceil(bytes / 1e6).toLocaleString('en')} MB`

function freeSpace({ dataDir, databaseUrl }) {
  if (databaseUrl) return ''
  const { bavail, bsize } = statfsSync(dataDir)
  return `, ${megabytes(bavail * bsize)} free`
}

async function contentsOf(db, settings) {
  if (await isUpgradeDue(db, settings)) {
    return { Upgrade: 'due at the next start' }
  }
  const census = await takeCensus(db, Date.now())
  const vault = await openVault(db, settings)
  const link = await db('links').first()
  return {
    Size: megabytes(census.databaseBytes) + freeSpace(settings),
    Sites: census.sites,
    Devices: `${census.devicesOnline} of ${census.devices} online, ${census.devicesPending} pending`,
    Controllers: `${census.controllers}, ${census.controllersFailing} failing`,
    ...(link && {
      Backend: `${link.name}, last seen ${new Date(link.lastSeenAt).toISOString()}`
    }),
    Authority: (await openAuthority({ db, vault })).fingerprint
  }
}

/** `sitewave status` */
export const status = (settings) =>
  withExistingDatabase(settings, async (db) => {
    const isRunning = await isInUse(db, settings)
    const lines = {
      Server: isRunning ? 'running' : 'not running',
      Version: VERSION,
      Database: databaseName(settings),
      ...(await contentsOf(db, settings))
    }
    for (const [name, value] of Object.entries(lines)) {
      console.log(`${name}:`.padEnd(13) + value)
    }
    if (!isRunning) process.exitCode = NOT_RUNNING
  })
