import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ms, useWorld } from '#server/history/live/testing/site.js'
import { countRows } from '#server/platform/db/schema.js'

const world = useWorld()

test("a removed site's events are out of reach at once, and cleared afterwards", async () => {
  const { db, jobs, timeline } = world.services
  const [removed, kept] = [await world.addSite(), await world.addSite()]
  const countOf = ({ id }) => countRows(db('events').where({ siteId: id }))
  for (const { id: siteId } of [removed, kept]) {
    const occurrence = (_, seconds) => ({
      siteId,
      at: ms(seconds),
      kind: 'change'
    })
    await timeline.record(db, Array.from({ length: 1200 }, occurrence))
  }

  await world.owner.delete(removed.path)
  const { status } = await world.owner.request('GET', `${removed.path}/events`)
  assert.deepEqual([status, await countOf(removed)], [404, 1200])
  await jobs.run('timeline.clear')
  assert.deepEqual([await countOf(removed), await countOf(kept)], [0, 1200])
})
