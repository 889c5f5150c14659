import { entryOf } from '#server/platform/collections.js'
import { decodeChunk, encodeChunk } from './format/chunk.js'
import { decodeTable, emptyTable, encodeTable } from './format/table.js'
import { shardOf } from './tiers.js'

/** Some of a site's chunks in one tier, edited in memory during a fold. */
export class ChunkSet {
  /** window start -> shard -> `{ entries, changed }` */
  windows = new Map()

  constructor(site, tier) {
    this.site = site
    this.tier = tier
  }

  async load(db, starts, keys) {
    const shards = new Set(keys.map((key) => shardOf(this.tier, key)))
    const rows = await db('series_chunks')
      .select('start', 'shard', 'data')
      .where({ siteKey: this.site.key, level: this.tier.level })
      .whereIn('start', starts)
      .whereIn('shard', [...shards])
    for (const { start, shard, data } of rows) {
      this.chunk(start, shard).entries = decodeChunk(data)
    }
    return this
  }

  chunk(start, shard) {
    const shards = entryOf(this.windows, start, () => new Map())
    return entryOf(shards, shard, () => ({
      entries: new Map(),
      changed: false
    }))
  }

  read(start, key, layout) {
    const bytes = this.chunk(start, shardOf(this.tier, key)).entries.get(key)
    if (!bytes) return emptyTable()
    return decodeTable(bytes, 0, layout, { start, step: this.tier.step })
  }

  write(start, key, layout, table) {
    const chunk = this.chunk(start, shardOf(this.tier, key))
    const grid = { start, step: this.tier.step }
    chunk.entries.set(key, encodeTable(table, layout, grid))
    chunk.changed = true
  }

  /** The changed chunks, for `writeFolded`. */
  changedRows() {
    const rows = []
    for (const [start, shards] of this.windows) {
      for (const [shard, { entries, changed }] of shards) {
        if (!changed) continue
        const { level } = this.tier
        rows.push({ level, start, shard, data: encodeChunk(entries) })
      }
    }
    return rows
  }
}
