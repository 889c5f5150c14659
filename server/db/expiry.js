const EXPIRING_TABLES = [
  'sessions',
  'invites',
  'password_resets',
  'enrolment_codes',
  'attempts',
  'link_journal',
  'forgotten_keys'
]

/** Readers already ignore expired rows; this only frees their space. */
export function scheduleExpiry({ jobs, db, clock }) {
  jobs.every('expiry', 3_600_000, async () => {
    for (const table of EXPIRING_TABLES) {
      await db(table).where('expiresAt', '<=', clock.now()).delete()
    }
  })
}
