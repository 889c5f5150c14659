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
export function createJobs({ db, log }) {
  const jobs = new Map()

  function run(name) {
    const job = jobs.get(name)
    const result = job.idle.then(() => exclusively(db, name, job.work))
    job.idle = result.catch((err) =>
      log.error({ err, job: name }, 'Job failed')
    )
    return result
  }

  let closed = false
  function schedule(name) {
    const job = jobs.get(name)
    const tick = () => {
      run(name)
      job.idle.then(() => closed || schedule(name))
    }
    job.timer = setTimeout(tick, job.intervalMs).unref()
  }

  return {
    every(name, intervalMs, work) {
      jobs.set(name, { intervalMs, work, idle: Promise.resolve() })
      schedule(name)
    },
    run,
    async close() {
      closed = true
      for (const job of jobs.values()) clearTimeout(job.timer)
      await Promise.all([...jobs.values()].map((job) => job.idle))
    }
  }
}
