import { isPostgres } from './open.js'

/** Runs `work` unless another process is at it. The lock dies with its process. */
function exclusively(db, name, work) {
  if (!isPostgres(db)) return work()
  return db.transaction(async (trx) => {
    const { rows } = await trx.raw(
      'select pg_try_advisory_xact_lock(hashtext(?)) as locked',
      [name]
    )
    if (rows[0].locked) await work()
  })
}

/** Repeated background work. A job never overlaps itself, in any process. */
export function createJobs({ db, log, clockWatch, noteJob }) {
  const jobs = new Map()

  async function measured(name, work) {
    const startedAt = performance.now()
    let outcome = 'failed'
    try {
      await work()
      outcome = 'done'
    } finally {
      noteJob?.({ task: name, outcome }, performance.now() - startedAt)
    }
  }

  function run(name) {
    const job = jobs.get(name)
    const result = job.idle.then(() =>
      exclusively(db, name, () => measured(name, job.work))
    )
    job.idle = result.catch((err) =>
      log.error({ err, job: name }, 'Job failed')
    )
    return result
  }

  let closed = false
  function schedule(name) {
    const job = jobs.get(name)
    const tick = () => {
      if (!(clockWatch.isInDoubt() && job.deletesByAge)) run(name)
      job.idle.then(() => closed || schedule(name))
    }
    job.timer = setTimeout(tick, job.intervalMs).unref()
  }

  return {
    /** A job that `deletesByAge` rests while the clock is in doubt. */
    every(name, intervalMs, work, { deletesByAge } = {}) {
      jobs.set(name, {
        intervalMs,
        work,
        deletesByAge,
        idle: Promise.resolve()
      })
      schedule(name)
    },
    names: () => [...jobs.keys()],
    run,
    async close() {
      closed = true
      for (const job of jobs.values()) clearTimeout(job.timer)
      await Promise.all([...jobs.values()].map((job) => job.idle))
    }
  }
}
